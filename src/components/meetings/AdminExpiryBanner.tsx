import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { MEMBERSHIP_EXPIRED_MESSAGE } from '@/constants/messages';
import { useCurrentMember, useIsMembershipExpired } from '@/hooks/useCurrentMember';

/** Tells an expired leader why a screen is read-only. A Super Admin's admin rights do not expire. */
export function AdminExpiryBanner(): ReactNode {
  const { role } = useCurrentMember();
  const isExpired = useIsMembershipExpired();
  if (!isExpired || role === 'superAdmin') return null;
  return <Banner tone="danger" icon="alert-circle" message={MEMBERSHIP_EXPIRED_MESSAGE} />;
}
