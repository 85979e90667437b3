import type { ReactNode } from 'react';

import { useIsOnline } from '@/hooks/useConnection';

import { Banner } from './Banner';

/** Shows while the phone is offline. `consequence` says what that means for the form on screen. */
export function OfflineBanner({
  consequence = 'Saving this needs a connection.',
}: {
  consequence?: string;
}): ReactNode {
  if (useIsOnline()) return null;
  return <Banner tone="warning" icon="cloud-offline-outline" message={`You’re offline. ${consequence}`} />;
}
