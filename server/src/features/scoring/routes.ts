import { defineRoute } from '../../http/defineRoute.js';
import { scoringTableSchema } from './schemas.js';
import { getScoringTable } from './service.js';

export const scoringRoutes = [
  defineRoute({
    operationId: 'getScoringTable',
    summary: 'Get the current scoring rules and tiers',
    method: 'get',
    path: '/scoring',
    access: 'member',
    response: scoringTableSchema,
    handler: ({ context }) => getScoringTable(context),
  }),
];
