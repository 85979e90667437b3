import type { ReactNode } from 'react';

import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { useDependencies } from '@/context/DependenciesContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { usePushPermission } from '@/hooks/usePush';
import type { PushPermission } from '@/types/push';

const SUBTITLES: Record<PushPermission, string> = {
  granted: 'On · change in your phone’s Settings',
  denied: 'Off · allow in your phone’s Settings',
  undetermined: 'Off · tap to turn on',
};

export function NotificationPermissionRow(): ReactNode {
  const { links } = useDependencies();
  const { permission, requestPermission } = usePushPermission();
  const changePermission = useAsyncAction(() =>
    permission === 'undetermined' ? requestPermission() : links.openSettings(),
  );
  return (
    <ListRow
      title="Notifications"
      subtitle={permission && SUBTITLES[permission]}
      leading={<IconDisc icon="notifications" tone="warning" />}
      onPress={changePermission.run}
    />
  );
}
