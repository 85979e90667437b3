import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useIsApiReachable, useIsOnline } from '@/hooks/useConnection';
import { useFilteredOutboxEntries } from '@/hooks/useOutbox';
import { formatCount } from '@/utils/text';

import { Banner } from './Banner';

/** Says that the screen shows saved data, and leads to the outbox when entries are waiting. */
export function ConnectionBanner(): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isApiReachable = useIsApiReachable();
  const pendingCount = useFilteredOutboxEntries(({ status }) => status === 'pending').length;
  if (isOnline && isApiReachable) return null;

  const cause = isOnline ? 'Can’t reach Mandali.' : 'You’re offline.';
  const effect = pendingCount > 0 ? `${formatCount(pendingCount, 'item')} will send later.` : 'Updates are paused.';
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={`${cause} ${effect}`}
      onPress={pendingCount > 0 ? () => navigation.navigate('Outbox') : undefined}
    />
  );
}
