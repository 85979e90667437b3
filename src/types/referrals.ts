import type { Referral } from './api';

/** What a thank-you form shows of the referral that its note links. */
export type LinkedReferral = Pick<Referral, 'id' | 'giverId' | 'contactName' | 'status'>;
