import { z } from 'zod';

import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { idParamsSchema, idSchema } from '../../http/schemas.js';
import { deletionQueueQuerySchema, deletionRequestSchema } from './schemas.js';
import * as service from './service.js';

export const deletionRoutes = [
  defineRoute({
    operationId: 'createDeletionRequest',
    summary: 'Request the deletion of the caller’s data',
    method: 'post',
    path: '/deletion-requests',
    access: 'member',
    body: z.object({ id: idSchema }),
    status: 201,
    response: deletionRequestSchema,
    handler: ({ context, body }) => service.createDeletionRequest(context, body.id),
  }),
  defineRoute({
    operationId: 'getOwnDeletionRequest',
    summary: 'Get the caller’s open deletion request',
    method: 'get',
    path: '/deletion-requests/me',
    access: 'member',
    response: z.object({ request: z.union([deletionRequestSchema, z.null()]) }),
    handler: async ({ context }) => ({ request: await service.findOwnDeletionRequest(context) }),
  }),
  defineRoute({
    operationId: 'cancelDeletionRequest',
    summary: 'Cancel the caller’s own deletion request',
    method: 'delete',
    path: '/deletion-requests/{id}',
    access: 'member',
    params: idParamsSchema,
    handler: ({ context, params }) => service.cancelDeletionRequest(context, params.id),
  }),
  defineRoute({
    operationId: 'listDeletionRequests',
    summary: 'List a chapter’s open deletion requests, the earliest due first',
    method: 'get',
    path: '/deletion-requests',
    access: 'leader',
    query: deletionQueueQuerySchema,
    response: createPageSchema(deletionRequestSchema),
    handler: ({ context, query }) => service.listDeletionRequests(context, query),
  }),
  defineRoute({
    operationId: 'completeDeletionRequest',
    summary: 'Anonymise the member who made the request',
    method: 'post',
    path: '/deletion-requests/{id}/complete',
    access: 'activeLeader',
    params: idParamsSchema,
    response: deletionRequestSchema,
    handler: ({ context, params }) => service.completeDeletionRequest(context, params.id),
  }),
];
