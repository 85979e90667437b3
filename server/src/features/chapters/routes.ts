import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { chapterListQuerySchema, chapterSchema, createChapterSchema, updateChapterSchema } from './schemas.js';
import * as service from './service.js';

export const chapterRoutes = [
  defineRoute({
    operationId: 'listChapters',
    summary: 'List or search the chapters, by name',
    method: 'get',
    path: '/chapters',
    access: 'superAdmin',
    query: chapterListQuerySchema,
    response: createPageSchema(chapterSchema),
    handler: ({ context, query }) => service.listChapters(context, query),
  }),
  defineRoute({
    operationId: 'createChapter',
    summary: 'Create a chapter and its regular meetings',
    method: 'post',
    path: '/chapters',
    access: 'superAdmin',
    body: createChapterSchema,
    status: 201,
    response: chapterSchema,
    handler: ({ context, body }) => service.createChapter(context, body),
  }),
  defineRoute({
    operationId: 'updateChapter',
    summary: 'Change a chapter’s name, city or time zone',
    method: 'patch',
    path: '/chapters/{id}',
    access: 'superAdmin',
    params: idParamsSchema,
    body: updateChapterSchema,
    response: chapterSchema,
    handler: ({ context, params, body }) => service.updateChapter(context, params.id, body),
  }),
];
