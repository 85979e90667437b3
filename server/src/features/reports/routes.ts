import { defineRoute } from '../../http/defineRoute.js';
import { fileResponseSchema } from '../../http/schemas.js';
import { chapterReportQuerySchema, chapterReportSchema } from './schemas.js';
import { exportChapterReport, getChapterReport } from './service.js';

export const reportRoutes = [
  defineRoute({
    operationId: 'getChapterReport',
    summary: 'Get each member’s activity, attendance and points for a date range',
    method: 'get',
    path: '/reports/chapter',
    access: 'leader',
    query: chapterReportQuerySchema,
    response: chapterReportSchema,
    handler: ({ context, query }) => getChapterReport(context, query),
  }),
  defineRoute({
    operationId: 'exportChapterReport',
    summary: 'Download the chapter report as CSV',
    method: 'get',
    path: '/reports/chapter/export',
    access: 'leader',
    query: chapterReportQuerySchema,
    response: fileResponseSchema,
    responseContentType: 'text/csv',
    handler: ({ context, query }) => exportChapterReport(context, query),
  }),
];
