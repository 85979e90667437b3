import { defineRoute } from '../../http/defineRoute.js';
import { chapterQuerySchema, fileResponseSchema, uploadedFileSchema } from '../../http/schemas.js';
import { rosterImportQuerySchema, rosterImportSchema } from './schemas.js';
import { exportRoster, importRoster } from './service.js';

export const rosterRoutes = [
  defineRoute({
    operationId: 'importRoster',
    summary: 'Preview or save a chapter’s roster from a .csv, .xlsx or .xls file',
    method: 'post',
    path: '/members/import',
    access: 'activeLeader',
    query: rosterImportQuerySchema,
    upload: {
      maxBytes: 5 * 1024 * 1024,
      tooLargeMessage: 'This file is larger than 5 MB. Keep only the roster sheet, or save it as .csv.',
    },
    body: uploadedFileSchema,
    response: rosterImportSchema,
    handler: ({ context, query, body }) => importRoster(context, query, body),
  }),
  defineRoute({
    operationId: 'exportRoster',
    summary: 'Export a chapter’s roster as CSV',
    method: 'get',
    path: '/members/export',
    access: 'leader',
    query: chapterQuerySchema,
    responseContentType: 'text/csv',
    response: fileResponseSchema,
    handler: ({ context, query }) => exportRoster(context, query.chapterId),
  }),
];
