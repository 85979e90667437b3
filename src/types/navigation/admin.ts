import type { ActivityRecord, Chapter, ScoringRule, Tier } from '@/types/api';

export type AdminParamList = {
  ActivityReview: undefined;
  ActivityRecord: { record: ActivityRecord };
  Chapters: undefined;
  ChapterForm: { chapter: Chapter } | undefined;
  ChapterPicker: { title: string; currentChapterId: string; callbackId: string };
  ScoringSettings: undefined;
  EditScoringRule: { rule: ScoringRule };
  EditTiers: { tiers: Tier[] };
};
