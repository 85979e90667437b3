import type { Standing } from '@/types/api';

export type ScoreParamList = {
  HowPointsWork: undefined;
  TierCelebration: { standing: Standing };
};
