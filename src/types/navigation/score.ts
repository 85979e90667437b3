export type ScoreParamList = {
  HowPointsWork: undefined;
};
