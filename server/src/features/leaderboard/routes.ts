import { defineRoute } from '../../http/defineRoute.js';
import { leaderboardQuerySchema, leaderboardSchema } from './schemas.js';
import { getLeaderboard } from './service.js';

export const leaderboardRoutes = [
  defineRoute({
    operationId: 'getLeaderboard',
    summary: 'Rank the active members of the caller’s chapter',
    method: 'get',
    path: '/leaderboard',
    access: 'member',
    query: leaderboardQuerySchema,
    response: leaderboardSchema,
    handler: ({ context, query }) => getLeaderboard(context, query),
  }),
];
