import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { PERSISTED } from '@/config/queryPersister';
import { getLeaderboard, getScoringTable } from '@/services/api/scoring';
import type { Leaderboard, ScoreKind, ScoringRule, ScoringTable } from '@/types/api';

import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type LeaderboardPeriod = 'lifetime' | 'month';

const scoringKeys = {
  table: ['scoring', 'table'] as const,
  leaderboard: (period: LeaderboardPeriod) => ['scoring', 'leaderboard', period] as const,
};

export function useScoringTable(): UseQueryResult<ScoringTable> {
  return useQuery({ queryKey: scoringKeys.table, queryFn: getScoringTable, meta: PERSISTED });
}

/** The server's current rule for `kind`, or undefined until the rules have loaded once. */
export function useScoringRule(kind: ScoreKind): ScoringRule | undefined {
  return useScoringTable().data?.rules.find((rule) => rule.kind === kind);
}

export function useLeaderboard(period: LeaderboardPeriod): PagedQuery<Leaderboard> {
  return usePagedQuery({
    queryKey: scoringKeys.leaderboard(period),
    fetchPage: (cursor) => getLeaderboard({ period, cursor }),
    meta: PERSISTED,
  });
}
