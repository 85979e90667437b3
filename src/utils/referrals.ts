import type { Referral } from '@/types/api';

export function isReferralOpen({ status }: Pick<Referral, 'status'>): boolean {
  return status !== 'closedWon' && status !== 'closedLost';
}

/** Whether a new thank-you note can link the referral. */
export function isReferralThankable({ status, thankYouNote }: Referral): boolean {
  return status !== 'closedLost' && thankYouNote === null;
}
