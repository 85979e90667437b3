import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { PERSISTED } from '@/config/queryPersister';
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
import type { ListQuery } from '@/types/query';

import { useApiMutation, type ApiMutation } from './useApiMutation';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type LeaderboardPeriod = 'lifetime' | 'month';

const scoringKeys = {
  table: ['scoring', 'table'] as const,
  leaderboard: (period: LeaderboardPeriod) => ['scoring', 'leaderboard', period] as const,
  metrics: (period: Period) => ['scoring', 'metrics', period] as const,
  events: (period: Period) => ['scoring', 'events', period] as const,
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

export function useMetrics(period: Period): UseQueryResult<Metrics> {
  return useQuery({ queryKey: scoringKeys.metrics(period), queryFn: () => getMetrics(period), meta: PERSISTED });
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
