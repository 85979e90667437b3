import { defineRoute } from '../../http/defineRoute.js';
import { metricsQuerySchema, metricsSchema } from './schemas.js';
import { getMetrics } from './service.js';

export const metricsRoutes = [
  defineRoute({
    operationId: 'getMetrics',
    summary: 'Get the caller’s activity totals and points for a period, by default their lifetime',
    method: 'get',
    path: '/metrics',
    access: 'member',
    query: metricsQuerySchema,
    response: metricsSchema,
    handler: ({ context, query }) => getMetrics(context, query.period),
  }),
];
