import { defineRoute } from '../../http/defineRoute.js';
import { chapterQuerySchema } from '../../http/schemas.js';
import { adminOverviewSchema } from './schemas.js';
import { getAdminOverview } from './service.js';

export const adminOverviewRoutes = [
  defineRoute({
    operationId: 'getAdminOverview',
    summary: 'Get all that the Admin tab shows for a chapter',
    method: 'get',
    path: '/admin/overview',
    access: 'leader',
    query: chapterQuerySchema,
    response: adminOverviewSchema,
    handler: ({ context, query }) => getAdminOverview(context, query.chapterId),
  }),
];
