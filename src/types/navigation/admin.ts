export type AdminParamList = {
  ActivityReview: undefined;
  Chapters: undefined;
  ChapterPicker: { title: string; callbackId: string };
  ScoringSettings: undefined;
};
