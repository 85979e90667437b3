import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { chapterQuerySchema, idParamsSchema } from '../../http/schemas.js';
import {
  chapterMeetingSchema,
  createMeetingSchema,
  meetingDefaultsSchema,
  meetingListQuerySchema,
  meetingScheduleSchema,
  updateMeetingSchema,
} from './schemas.js';
import * as service from './service.js';

export const meetingRoutes = [
  defineRoute({
    operationId: 'listMeetings',
    summary: 'List a chapter’s meetings by date',
    method: 'get',
    path: '/meetings',
    access: 'member',
    query: meetingListQuerySchema,
    response: createPageSchema(chapterMeetingSchema),
    handler: ({ context, query }) => service.listMeetings(context, query),
  }),
  defineRoute({
    operationId: 'getMeetingSchedule',
    summary: 'Get a chapter’s meeting defaults and coming meetings',
    method: 'get',
    path: '/meetings/schedule',
    access: 'member',
    query: chapterQuerySchema,
    response: meetingScheduleSchema,
    handler: ({ context, query }) => service.getSchedule(context, query.chapterId),
  }),
  defineRoute({
    operationId: 'updateMeetingDefaults',
    summary: 'Set a chapter’s default weekday, time and venue',
    method: 'put',
    path: '/chapters/{id}/meeting-defaults',
    access: 'activeLeader',
    params: idParamsSchema,
    body: meetingDefaultsSchema,
    handler: ({ context, params, body }) => service.updateMeetingDefaults(context, params.id, body),
  }),
  defineRoute({
    operationId: 'createMeeting',
    summary: 'Add a past meeting, or an extra one',
    method: 'post',
    path: '/meetings',
    access: 'activeLeader',
    body: createMeetingSchema,
    status: 201,
    response: chapterMeetingSchema,
    handler: ({ context, body }) => service.createMeeting(context, body),
  }),
  defineRoute({
    operationId: 'updateMeeting',
    summary: 'Move, cancel or restore a meeting',
    method: 'patch',
    path: '/meetings/{id}',
    access: 'activeLeader',
    params: idParamsSchema,
    body: updateMeetingSchema,
    response: chapterMeetingSchema,
    handler: ({ context, params, body }) => service.updateMeeting(context, params.id, body),
  }),
];
