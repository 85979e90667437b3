export type HighlightParamList = {
  Highlights: undefined;
};
