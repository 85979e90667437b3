import { defineRoute } from '../../http/defineRoute.js';
import { homeSchema } from './schemas.js';
import { getHome } from './service.js';

export const homeRoutes = [
  defineRoute({
    operationId: 'getHome',
    summary: 'Get everything that the Home screen shows',
    method: 'get',
    path: '/home',
    access: 'member',
    response: homeSchema,
    handler: ({ context }) => getHome(context),
  }),
];
