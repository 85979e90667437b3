import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { activityListQuerySchema } from '../activity/schemas.js';
import {
  replaceTiersSchema,
  scoreEventSchema,
  scoreKindParamsSchema,
  scoringTableSchema,
  updateScoringRuleSchema,
} from './schemas.js';
import * as service from './service.js';

export const scoringRoutes = [
  defineRoute({
    operationId: 'getScoringTable',
    summary: 'Get the current scoring rules and tiers',
    method: 'get',
    path: '/scoring',
    access: 'member',
    response: scoringTableSchema,
    handler: ({ context }) => service.getScoringTable(context),
  }),
  defineRoute({
    operationId: 'updateScoringRule',
    summary: 'Change a scoring rule for new activity',
    method: 'patch',
    path: '/scoring/rules/{kind}',
    access: 'superAdmin',
    params: scoreKindParamsSchema,
    body: updateScoringRuleSchema,
    response: scoringTableSchema,
    handler: ({ context, params, body }) => service.updateRule(context, params.kind, body),
  }),
  defineRoute({
    operationId: 'replaceTiers',
    summary: 'Replace all the tiers',
    method: 'put',
    path: '/scoring/tiers',
    access: 'superAdmin',
    body: replaceTiersSchema,
    response: scoringTableSchema,
    handler: ({ context, body }) => service.replaceTiers(context, body.tiers),
  }),
  defineRoute({
    operationId: 'listScoreEvents',
    summary: 'List the caller’s score events, newest first',
    method: 'get',
    path: '/score-events',
    access: 'member',
    query: activityListQuerySchema,
    response: createPageSchema(scoreEventSchema),
    handler: ({ context, query }) => service.listScoreEvents(context, query),
  }),
];
