import type {
  Leaderboard,
  Metrics,
  Page,
  Period,
  QueryOf,
  ScoreEvent,
  ScoreKind,
  ScoringTable,
  Tier,
  UpdateScoringRule,
} from '@/types/api';

import { sendRequest } from './client';

export function getScoringTable(): Promise<ScoringTable> {
  return sendRequest({ url: '/scoring' });
}

export function updateScoringRule(kind: ScoreKind, changes: UpdateScoringRule): Promise<ScoringTable> {
  return sendRequest({ method: 'patch', url: `/scoring/rules/${kind}`, data: changes });
}

export function replaceTiers(tiers: Tier[]): Promise<ScoringTable> {
  return sendRequest({ method: 'put', url: '/scoring/tiers', data: { tiers } });
}

export function getLeaderboard(params: QueryOf<'getLeaderboard'>): Promise<Leaderboard> {
  return sendRequest({ url: '/leaderboard', params });
}

export function getMetrics(period: Period): Promise<Metrics> {
  return sendRequest({ url: '/metrics', params: { period } });
}

export function listScoreEvents(params: QueryOf<'listScoreEvents'>): Promise<Page<ScoreEvent>> {
  return sendRequest({ url: '/score-events', params });
}
