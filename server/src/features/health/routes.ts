import { z } from 'zod';

import { definePublicRoute } from '../../http/defineRoute.js';

export const healthRoutes = [
  definePublicRoute({
    operationId: 'getHealth',
    summary: 'Answer 200 when the database answers',
    method: 'get',
    path: '/health',
    response: z.object({ status: z.literal('ok') }),
    handler: async ({ dependencies }) => {
      await dependencies.pool.query('select 1');
      return { status: 'ok' as const };
    },
  }),
];
