import { z } from 'zod';

import { createCursorSchema } from '../../http/pagination.js';
import {
  chapterQuerySchema,
  createTextSchema,
  dateOrderCheck,
  dateSchema,
  hasVisibleText,
  idSchema,
  timeSchema,
  timestampSchema,
} from '../../http/schemas.js';

const meetingKindSchema = z.enum(['regular', 'override', 'emergency', 'cancelled']).meta({ id: 'ChapterMeetingKind' });

export const meetingListQuerySchema = chapterQuerySchema
  .extend({
    from: dateSchema.optional(),
    to: dateSchema.optional(),
    order: z.enum(['asc', 'desc']).default('asc'),
    cursor: createCursorSchema(z.object({ date: dateSchema, time: timeSchema, id: idSchema })),
  })
  .check(dateOrderCheck);

export const createMeetingSchema = z
  .object({ id: idSchema, chapterId: idSchema, date: dateSchema, time: timeSchema })
  .meta({ id: 'CreateChapterMeeting' });

export const updateMeetingSchema = z
  .object({
    kind: meetingKindSchema,
    date: dateSchema.optional(),
    time: timeSchema.optional(),
    reason: createTextSchema(300).nullish(),
  })
  .refine(({ kind, reason }) => kind !== 'emergency' || hasVisibleText(reason ?? ''), {
    path: ['reason'],
    error: 'Give members a reason for the change',
  })
  .meta({ id: 'UpdateChapterMeeting', description: 'The kind `regular` restores a moved or cancelled meeting.' });

export const meetingDefaultsSchema = z
  .object({
    defaultWeekday: z.int().min(0, 'Choose a day').max(6, 'Choose a day').describe('0 is Sunday.'),
    defaultTime: timeSchema,
    venue: createTextSchema(200),
  })
  .meta({ id: 'MeetingDefaults' });

export const chapterMeetingSchema = z
  .object({
    id: idSchema,
    chapterId: idSchema,
    scheduledFor: timestampSchema,
    date: dateSchema.describe('In the chapter’s time zone, as `time` is.'),
    time: timeSchema,
    originalDate: dateSchema.nullable().describe('The date before the first move.'),
    originalTime: timeSchema.nullable(),
    kind: meetingKindSchema,
    reason: z.string().nullable(),
    venue: z.string().describe('Empty when the chapter has not set one.'),
    hasAttendance: z.boolean().describe('Whether at least one member is marked.'),
  })
  .meta({ id: 'ChapterMeeting' });

export const meetingScheduleSchema = z
  .object({
    ...meetingDefaultsSchema.shape,
    recipientCount: z.int().describe('How many members a change by the caller would notify.'),
    meetings: z.array(chapterMeetingSchema).describe('From today on, including cancelled ones.'),
  })
  .meta({ id: 'MeetingSchedule' });

/** Both dates are inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

export type ChapterMeeting = z.output<typeof chapterMeetingSchema>;
export type MeetingListQuery = z.output<typeof meetingListQuerySchema>;
export type CreateMeeting = z.output<typeof createMeetingSchema>;
export type UpdateMeeting = z.output<typeof updateMeetingSchema>;
export type MeetingDefaults = z.output<typeof meetingDefaultsSchema>;
export type MeetingSchedule = z.output<typeof meetingScheduleSchema>;
