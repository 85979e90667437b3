import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { activityRecordListQuerySchema, activityRecordSchema, voidRecordSchema } from './schemas.js';
import { listActivityRecords, voidActivityRecord } from './service.js';

export const activityReviewRoutes = [
  defineRoute({
    operationId: 'listActivityRecords',
    summary: 'List the records of a chapter’s members without their private text, newest first',
    method: 'get',
    path: '/activity-records',
    access: 'leader',
    query: activityRecordListQuerySchema,
    response: createPageSchema(activityRecordSchema),
    handler: ({ context, query }) => listActivityRecords(context, query),
  }),
  defineRoute({
    operationId: 'voidActivityRecord',
    summary: 'Void a record, reverse its points and notify its parties',
    method: 'post',
    path: '/activity-records/{id}/void',
    access: 'activeLeader',
    params: idParamsSchema,
    body: voidRecordSchema,
    response: activityRecordSchema,
    handler: ({ context, params, body }) => voidActivityRecord(context, params.id, body.reason),
  }),
];
