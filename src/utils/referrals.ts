import type { Referral } from '@/types/api';

export function isReferralOpen({ status }: Pick<Referral, 'status'>): boolean {
  return status !== 'closedWon' && status !== 'closedLost';
}
