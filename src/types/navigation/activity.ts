import type { CreateReferral, MemberSummary, Referral } from '@/types/api';

/** A form takes a `draft` to prefill it. A draft with an `id` replaces the failed outbox entry that has that id. */
export type ActivityParamList = {
  ReferralForm: { receiver?: MemberSummary; draft?: Partial<CreateReferral> } | undefined;
  EditReferral: { referral: Referral };
  ReferralDetail: { id: string };
  ThankYouNoteForm: { toMember?: MemberSummary; draft?: { amountInr?: string; note?: string } } | undefined;
  ThankYouNoteDetail: { id: string };
  OneToOneForm:
    | { withMember?: MemberSummary; draft?: { date?: string; mode?: 'inPerson' | 'virtual'; topics?: string } }
    | undefined;
  OneToOneDetail: { id: string };
};
