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

import type { RecordFormParams } from './core';

/** A form takes a `draft` to prefill it. A draft with an `id` replaces the failed outbox entry that has that id. */
export type ActivityParamList = {
  ReferralForm: (RecordFormParams & { receiver?: MemberSummary; draft?: Partial<CreateReferral> }) | undefined;
  EditReferral: { referral: Referral };
  ReferralDetail: { id: string };
  /** With `giver`, it lists that member's referrals alone. */
  ReferralPicker: { giver?: MemberSummary; callbackId: string };
  ThankYouNoteForm:
    | (RecordFormParams & {
        toMember?: MemberSummary;
        referral?: LinkedReferral | null;
        draft?: Partial<CreateThankYouNote>;
      })
    | undefined;
  EditThankYouNote: { note: ThankYouNote };
  ThankYouNoteDetail: { id: string };
  OneToOneForm: (RecordFormParams & { withMember?: MemberSummary; draft?: Partial<CreateOneToOne> }) | undefined;
  EditOneToOne: { oneToOne: OneToOne };
  OneToOneDetail: { id: string };
  InductionForm: (RecordFormParams & { inductedBy?: MemberSummary; draft?: Partial<CreateInduction> }) | undefined;
  EditInduction: { induction: Induction };
  InductionDetail: { id: string };
};
