import type { ReactNode } from 'react';

import { NotificationRow } from '@/components/notifications/NotificationRow';
import { IconButton } from '@/components/ui/IconButton';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useMarkAsRead, useNotifications } from '@/hooks/useNotifications';
import { useOpenNotification } from '@/hooks/useOpenNotification';
import type { InboxNotification } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactNode {
  const query = useNotifications();
  const openNotification = useOpenNotification();
  const markAsRead = useMarkAsRead();
  const markAllAsRead = useAsyncAction(() => markAsRead.mutateAsync(undefined));
  const hasUnread = query.data?.some(({ isRead }) => !isRead);

  function openRow(notification: InboxNotification): void {
    openNotification(notification);
    if (!notification.isRead) markAsRead.mutate(notification.id);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Notifications"
          trailing={
            hasUnread && <IconButton icon="checkmark-done" label="Mark all as read" onPress={markAllAsRead.run} />
          }
        />
      }
    >
      <QueryList
        isGrouped
        query={query}
        getKey={({ id }) => id}
        renderItem={(notification) => (
          <NotificationRow notification={notification} onPress={() => openRow(notification)} />
        )}
        empty={{
          icon: 'notifications',
          title: 'Nothing new yet',
          message: 'Referrals, thank-yous and meeting changes will show up here.',
          action: { label: 'Back to Home', onPress: navigation.goBack },
        }}
      />
    </Screen>
  );
}
