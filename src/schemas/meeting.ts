import { object, string, type InferType } from 'yup';

import type { ChapterMeetingKind } from '@/types/api';

import { createTextSchema } from './fields';

export const MAX_REASON_LENGTH = 300;
export const MAX_VENUE_LENGTH = 200;

export const meetingStartSchema = object({ date: string().required(), time: string().required() });

export const meetingChangeSchema = meetingStartSchema.shape({
  kind: string<ChapterMeetingKind>().required(),
  reason: createTextSchema(MAX_REASON_LENGTH).when('kind', {
    is: 'emergency',
    then: (schema) => schema.required('Give members a reason for the change'),
  }),
});

export const meetingDefaultsSchema = object({
  defaultWeekday: string().required(),
  defaultTime: string().required(),
  venue: createTextSchema(MAX_VENUE_LENGTH),
});

export type MeetingStartValues = InferType<typeof meetingStartSchema>;
export type MeetingChangeValues = InferType<typeof meetingChangeSchema>;
export type MeetingDefaultsValues = InferType<typeof meetingDefaultsSchema>;
