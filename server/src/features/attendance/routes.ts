import { defineRoute } from '../../http/defineRoute.js';
import { fileResponseSchema } from '../../http/schemas.js';
import { getRollCall, markAttendance } from './rollCallService.js';
import {
  attendanceReportSchema,
  dateRangeQuerySchema,
  markAttendanceSchema,
  meetingIdParamsSchema,
  ownAttendanceSchema,
  reportQuerySchema,
  rollCallQuerySchema,
  rollCallSchema,
} from './schemas.js';
import { exportAttendanceReport, getAttendanceReport, getOwnAttendance } from './service.js';

export const attendanceRoutes = [
  defineRoute({
    operationId: 'getRollCall',
    summary: 'Get a chapter’s roster with the meetings to mark',
    method: 'get',
    path: '/attendance/roll-call',
    access: 'leader',
    query: rollCallQuerySchema,
    response: rollCallSchema,
    handler: ({ context, query }) => getRollCall(context, query),
  }),
  defineRoute({
    operationId: 'markAttendance',
    summary: 'Set or correct marks at a meeting',
    method: 'patch',
    path: '/attendance/{meetingId}',
    access: 'activeLeader',
    params: meetingIdParamsSchema,
    body: markAttendanceSchema,
    handler: ({ context, params, body }) => markAttendance(context, params.meetingId, body),
  }),
  defineRoute({
    operationId: 'getOwnAttendance',
    summary: 'Get the caller’s attendance for a date range',
    method: 'get',
    path: '/attendance/me',
    access: 'member',
    query: dateRangeQuerySchema,
    response: ownAttendanceSchema,
    handler: ({ context, query }) => getOwnAttendance(context, query),
  }),
  defineRoute({
    operationId: 'getAttendanceReport',
    summary: 'Get each member’s attendance for a date range',
    method: 'get',
    path: '/attendance/report',
    access: 'leader',
    query: reportQuerySchema,
    response: attendanceReportSchema,
    handler: ({ context, query }) => getAttendanceReport(context, query),
  }),
  defineRoute({
    operationId: 'exportAttendanceReport',
    summary: 'Download the attendance report as CSV',
    method: 'get',
    path: '/attendance/report/export',
    access: 'leader',
    query: reportQuerySchema,
    response: fileResponseSchema,
    responseContentType: 'text/csv',
    handler: ({ context, query }) => exportAttendanceReport(context, query),
  }),
];
