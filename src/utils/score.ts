import type { LeaderboardEntry, Standing } from '@/types/api';

import { formatCount, formatNumber } from './text';

/** "20 to Silver" or "Top tier". */
export function formatTierGap({ nextTier, pointsToNextTier }: Pick<Standing, 'nextTier' | 'pointsToNextTier'>): string {
  return pointsToNextTier === null ? 'Top tier' : `${formatNumber(pointsToNextTier)} to ${nextTier}`;
}

/** What a screen reader says for a leaderboard entry. */
export function describeLeaderboardEntry({ rank, fullName, points, tier }: LeaderboardEntry): string {
  return `Rank ${rank}, ${fullName}, ${formatCount(points, 'point')}, ${tier}`;
}
