import type { Referral } from '@/types/api';
import type { LinkedReferral } from '@/types/referrals';

export function isReferralOpen({ status }: Pick<Referral, 'status'>): boolean {
  return status !== 'closedWon' && status !== 'closedLost';
}

/** Whether a new thank-you note can link the referral. */
export function isReferralThankable({ status, thankYouNote }: Referral): boolean {
  return status !== 'closedLost' && thankYouNote === null;
}

/** Leaves out the contact's phone and need, because the outbox outlives sign-out. */
export function toLinkedReferral({ id, giverId, contactName, status }: Referral): LinkedReferral {
  return { id, giverId, contactName, status };
}
