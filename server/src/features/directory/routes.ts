import { defineRoute } from '../../http/defineRoute.js';
import { memberOptionsSchema } from './schemas.js';
import * as service from './service.js';

export const directoryRoutes = [
  defineRoute({
    operationId: 'getMemberOptions',
    summary: 'Get, unpaged, everyone that a member picker needs offline',
    method: 'get',
    path: '/members/options',
    access: 'member',
    response: memberOptionsSchema,
    handler: ({ context }) => service.getMemberOptions(context),
  }),
];
