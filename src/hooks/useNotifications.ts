import { useQueryClient, type InfiniteData } from '@tanstack/react-query';

import { PERSISTED } from '@/config/queryPersister';
import { listNotifications, markAllNotificationsAsRead, markNotificationAsRead } from '@/services/api/notifications';
import type { InboxNotification, Page } from '@/types/api';
import type { ListQuery } from '@/types/query';

import { useApiMutation, type ApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

/** How often the inbox and the bell's count refresh while the app is open, so that neither depends on push. */
export const INBOX_REFRESH_INTERVAL_MS = 60_000;

const notificationsKey = ['notifications'] as const;

export function useNotifications(): ListQuery<InboxNotification> {
  return usePagedQuery({
    queryKey: notificationsKey,
    fetchPage: listNotifications,
    meta: PERSISTED,
    staleTime: 0,
    refetchInterval: INBOX_REFRESH_INTERVAL_MS,
  });
}

/** Marks the notification with the given id as read, or all of them without an id. */
export function useMarkAsRead(): ApiMutation<void, string | undefined> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (id: string | undefined) => (id ? markNotificationAsRead(id) : markAllNotificationsAsRead()),
    updateCache: (_result, id) => {
      const markItem = (item: InboxNotification) => (!id || item.id === id ? { ...item, isRead: true } : item);
      queryClient.setQueryData<InfiniteData<Page<InboxNotification>>>(
        notificationsKey,
        (data) => data && { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.map(markItem) })) },
      );
    },
  });
}
