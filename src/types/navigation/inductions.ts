export type InductionParamList = {
  InductionForm: undefined;
  InductionDetail: { id: string };
};
