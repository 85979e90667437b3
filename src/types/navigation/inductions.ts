import type { CreateInduction, Induction, MemberSummary } from '@/types/api';

export type InductionParamList = {
  InductionForm: { inductedBy?: MemberSummary; draft?: Partial<CreateInduction> } | undefined;
  EditInduction: { induction: Induction };
  InductionDetail: { id: string };
};
