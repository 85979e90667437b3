import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { MEMBERSHIP_EXPIRED_MESSAGE } from '@/constants/messages';
import { useIsWriteBlocked } from '@/hooks/useCurrentMember';

/** Tells an expired leader why a screen is read-only. */
export function AdminExpiryBanner(): ReactNode {
  if (!useIsWriteBlocked('admin')) return null;
  return <Banner tone="danger" icon="alert-circle" message={MEMBERSHIP_EXPIRED_MESSAGE} />;
}
