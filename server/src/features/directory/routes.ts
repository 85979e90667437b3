import { defineRoute } from '../../http/defineRoute.js';
import { idParamsSchema } from '../../http/schemas.js';
import { memberOptionsSchema, memberPageSchema, memberProfileSchema, memberSearchQuerySchema } from './schemas.js';
import * as service from './service.js';

export const directoryRoutes = [
  defineRoute({
    operationId: 'searchMembers',
    summary: 'List or search the directory, in name order',
    method: 'get',
    path: '/members',
    access: 'member',
    query: memberSearchQuerySchema,
    response: memberPageSchema,
    handler: ({ context, query }) => service.searchMembers(context, query),
  }),
  defineRoute({
    operationId: 'getMemberProfile',
    summary: 'Get a member with everything that their profile shows',
    method: 'get',
    path: '/members/{id}',
    access: 'member',
    params: idParamsSchema,
    response: memberProfileSchema,
    handler: ({ context, params }) => service.getMemberProfile(context, params.id),
  }),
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
