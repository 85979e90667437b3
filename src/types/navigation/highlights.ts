import type { Highlight, HighlightState } from '@/types/api';

export type HighlightParamList = {
  Highlights: { state?: HighlightState } | undefined;
  /** With `original`, the form starts as its duplicate. */
  NewHighlight: { chapterId: string; original?: Highlight };
  EditHighlight: { highlight: Highlight };
  HighlightDetail: { highlight: Highlight };
};
