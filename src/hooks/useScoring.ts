import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { ESSENTIAL, PERSISTED } from '@/config/queryPersister';
import {
  getLeaderboard,
  getMetrics,
  getScoringTable,
  listScoreEvents,
  replaceTiers,
  updateScoringRule,
} from '@/services/api/scoring';
import type {
  Leaderboard,
  Metrics,
  Period,
  ScoreEvent,
  ScoreKind,
  ScoringRule,
  ScoringTable,
  Tier,
  UpdateScoringRule,
} from '@/types/api';
import type { ListQuery, PagedQueryDefinition, QueryDefinition } from '@/types/query';

import { useApiMutation, type ApiMutation } from './useApiMutation';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type LeaderboardPeriod = 'lifetime' | 'month';

const scoringKeys = {
  table: ['scoring', 'table'] as const,
  leaderboard: (period: LeaderboardPeriod) => ['scoring', 'leaderboard', period] as const,
  metrics: (period: Period) => ['scoring', 'metrics', period] as const,
  events: (period: Period) => ['scoring', 'events', period] as const,
};

export const scoringTableQuery = { queryKey: scoringKeys.table, queryFn: getScoringTable, meta: ESSENTIAL };

export function useScoringTable(): UseQueryResult<ScoringTable> {
  return useQuery(scoringTableQuery);
}

/** The server's current rule for `kind`, or undefined until the rules have loaded once. */
export function useScoringRule(kind: ScoreKind): ScoringRule | undefined {
  return useScoringTable().data?.rules.find((rule) => rule.kind === kind);
}

export function getLeaderboardQuery(period: LeaderboardPeriod): PagedQueryDefinition<Leaderboard> {
  return {
    queryKey: scoringKeys.leaderboard(period),
    fetchPage: (cursor) => getLeaderboard({ period, cursor }),
    meta: PERSISTED,
  };
}

export function useLeaderboard(period: LeaderboardPeriod): PagedQuery<Leaderboard> {
  return usePagedQuery(getLeaderboardQuery(period));
}

export function getMetricsQuery(period: Period): QueryDefinition<Metrics> {
  return { queryKey: scoringKeys.metrics(period), queryFn: () => getMetrics(period), meta: PERSISTED };
}

export function useMetrics(period: Period): UseQueryResult<Metrics> {
  return useQuery(getMetricsQuery(period));
}

export function useScoreEvents(period: Period): ListQuery<ScoreEvent> {
  return usePagedQuery({
    queryKey: scoringKeys.events(period),
    fetchPage: (cursor) => listScoreEvents({ period, cursor }),
    meta: PERSISTED,
  });
}

export function useUpdateScoringRule(kind: ScoreKind): ApiMutation<ScoringTable, UpdateScoringRule> {
  return useScoringTableMutation((changes) => updateScoringRule(kind, changes), 'Points updated for new activity');
}

export function useReplaceTiers(): ApiMutation<ScoringTable, Tier[]> {
  return useScoringTableMutation(replaceTiers, 'Tiers updated for every chapter');
}

function useScoringTableMutation<Input>(
  mutationFn: (input: Input) => Promise<ScoringTable>,
  successMessage: string,
): ApiMutation<ScoringTable, Input> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    successMessage,
    updateCache: (table) => queryClient.setQueryData(scoringKeys.table, table),
  });
}
