export type AdminParamList = {
  ActivityReview: undefined;
  Chapters: undefined;
  ScoringSettings: undefined;
};
