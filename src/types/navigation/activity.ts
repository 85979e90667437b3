import type {
  CreateInduction,
  CreateOneToOne,
  CreateReferral,
  CreateThankYouNote,
  Induction,
  MemberSummary,
  OneToOne,
  Referral,
  ThankYouNote,
} from '@/types/api';
import type { LinkedReferral } from '@/types/referrals';

/** A form takes a `draft` to prefill it. A draft with an `id` replaces the failed outbox entry that has that id. */
export type ActivityParamList = {
  ReferralForm: { receiver?: MemberSummary; draft?: Partial<CreateReferral> } | undefined;
  EditReferral: { referral: Referral };
  ReferralDetail: { id: string };
  /** With `giver`, it lists that member's referrals alone. */
  ReferralPicker: { giver?: MemberSummary; callbackId: string };
  ThankYouNoteForm:
    { toMember?: MemberSummary; referral?: LinkedReferral | null; draft?: Partial<CreateThankYouNote> } | undefined;
  EditThankYouNote: { note: ThankYouNote };
  ThankYouNoteDetail: { id: string };
  OneToOneForm: { withMember?: MemberSummary; draft?: Partial<CreateOneToOne> } | undefined;
  EditOneToOne: { oneToOne: OneToOne };
  OneToOneDetail: { id: string };
  InductionForm: { inductedBy?: MemberSummary; draft?: Partial<CreateInduction> } | undefined;
  EditInduction: { induction: Induction };
  InductionDetail: { id: string };
};
