import type { Leaderboard, QueryOf, ScoringTable } from '@/types/api';

import { sendRequest } from './client';

export function getScoringTable(): Promise<ScoringTable> {
  return sendRequest({ url: '/scoring' });
}

export function getLeaderboard(params: QueryOf<'getLeaderboard'>): Promise<Leaderboard> {
  return sendRequest({ url: '/leaderboard', params });
}
