import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { createHighlightSchema, highlightListQuerySchema, highlightSchema, updateHighlightSchema } from './schemas.js';
import * as service from './service.js';

export const highlightRoutes = [
  defineRoute({
    operationId: 'listHighlights',
    summary: 'List a chapter’s live highlights or, for a leader, those in another state',
    method: 'get',
    path: '/highlights',
    access: 'member',
    query: highlightListQuerySchema,
    response: createPageSchema(highlightSchema),
    handler: ({ context, query }) => service.listHighlights(context, query),
  }),
  defineRoute({
    operationId: 'createHighlight',
    summary: 'Add a highlight to a chapter',
    method: 'post',
    path: '/highlights',
    access: 'activeLeader',
    body: createHighlightSchema,
    status: 201,
    response: highlightSchema,
    handler: ({ context, body }) => service.createHighlight(context, body),
  }),
  defineRoute({
    operationId: 'updateHighlight',
    summary: 'Edit a highlight. A null `imageUrl` removes its image',
    method: 'patch',
    path: '/highlights/{id}',
    access: 'activeLeader',
    params: idParamsSchema,
    body: updateHighlightSchema,
    response: highlightSchema,
    handler: ({ context, params, body }) => service.updateHighlight(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteHighlight',
    summary: 'Delete a highlight',
    method: 'delete',
    path: '/highlights/{id}',
    access: 'activeLeader',
    params: idParamsSchema,
    handler: ({ context, params }) => service.deleteHighlight(context, params.id),
  }),
];
