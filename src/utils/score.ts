import type { Standing } from '@/types/api';

import { formatNumber } from './text';

/** "20 to Silver" or "Top tier". */
export function formatTierGap({ nextTier, pointsToNextTier }: Pick<Standing, 'nextTier' | 'pointsToNextTier'>): string {
  return pointsToNextTier === null ? 'Top tier' : `${formatNumber(pointsToNextTier)} to ${nextTier}`;
}
