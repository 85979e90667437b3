import type { LeaderboardEntry, Standing } from '@/types/api';

import { formatCount, formatNumber } from './text';

/** "20 to Silver" or "Top tier". */
export function formatTierGap({ nextTier, pointsToNextTier }: Pick<Standing, 'nextTier' | 'pointsToNextTier'>): string {
  return pointsToNextTier === null ? 'Top tier' : `${formatNumber(pointsToNextTier)} to ${nextTier}`;
}

type RankedScore = Pick<Standing, 'rank' | 'points'>;

/** Also false until someone scores, when the API ranks everyone first. */
export function hasRank({ rank, points }: RankedScore): boolean {
  return rank !== null && (points > 0 || rank > 1);
}

/** "Rank 7", "No rank yet" until someone scores, or "Not ranked" for an expired member. */
export function formatRank(score: RankedScore): string {
  if (score.rank === null) return 'Not ranked';
  return hasRank(score) ? `Rank ${score.rank}` : 'No rank yet';
}

/** What a screen reader says for a leaderboard entry. */
export function describeLeaderboardEntry(entry: LeaderboardEntry): string {
  return `${formatRank(entry)}, ${entry.fullName}, ${formatCount(entry.points, 'point')}, ${entry.tier}`;
}
