import { z } from 'zod';

import { chapterQuerySchema, dateOrderCheck, dateSchema, idSchema } from '../../http/schemas.js';
import { chapterMeetingSchema } from '../meetings/schemas.js';
import { memberSummarySchema } from '../members/schemas.js';

const MAX_MARK_COUNT = 1000;

const markSchema = z.enum(['present', 'absent', 'substitute', 'excused']).meta({ id: 'AttendanceMark' });
const optionalMarkSchema = z.union([markSchema, z.null()]);

const dateRangeShape = { from: dateSchema, to: dateSchema };
export const dateRangeQuerySchema = z.object(dateRangeShape).check(dateOrderCheck);
export const reportQuerySchema = chapterQuerySchema.extend(dateRangeShape).check(dateOrderCheck);

export const meetingIdParamsSchema = z.object({ meetingId: idSchema });
export const rollCallQuerySchema = chapterQuerySchema.extend({ meetingId: idSchema.optional() });

const markChangeSchema = z.object({
  id: idSchema.optional().describe('Identifies the tap, so that a retry does not apply it twice.'),
  memberId: idSchema,
  mark: optionalMarkSchema,
});

export const markAttendanceSchema = z
  .object({
    marks: z
      .array(markChangeSchema)
      .max(MAX_MARK_COUNT, 'Mark at most 1,000 members at a time')
      .refine((marks) => new Set(marks.map(({ memberId }) => memberId)).size === marks.length, 'Mark each member once')
      .describe('Only the marks that changed. A null mark clears one.'),
    markRestPresent: z.boolean().optional().describe('Also marks present each expected member who has no mark.'),
  })
  .meta({ id: 'MarkAttendance' });

const rollCallMemberSchema = z
  .object({ id: idSchema, fullName: z.string(), joinedOn: dateSchema, membershipExpiry: dateSchema })
  .meta({ id: 'RollCallMember' });

const rollCallMeetingSchema = z
  .object({
    ...chapterMeetingSchema.shape,
    marks: z.record(z.string(), markSchema).describe('By member id.'),
  })
  .meta({ id: 'RollCallMeeting' });

export const rollCallSchema = z
  .object({
    members: z.array(rollCallMemberSchema),
    meetings: z.array(rollCallMeetingSchema).describe('The one asked for, or the last one and those from today on.'),
  })
  .meta({ id: 'RollCall' });

const markCountsShape = {
  presentCount: z.int(),
  absentCount: z.int(),
  substituteCount: z.int(),
  excusedCount: z.int(),
  unmarkedCount: z.int(),
};

export const percentageSchema = z.int().nullable().describe('From 0 to 100, or null when there is nothing to count.');

const attendanceSummarySchema = z.object({
  ...markCountsShape,
  heldMeetingCount: z.int(),
  percentage: percentageSchema,
});

/** The columns that name the member in a report's row. */
export const reportMemberShape = {
  memberId: idSchema,
  ...memberSummarySchema.pick({ fullName: true, photoUrl: true }).shape,
};

const attendanceReportRowSchema = z
  .object({ ...reportMemberShape, ...attendanceSummarySchema.shape, hasFrequentAbsences: z.boolean() })
  .meta({ id: 'AttendanceReportRow' });

export const attendanceReportSchema = z
  .object({
    ...dateRangeShape,
    averagePercentage: percentageSchema,
    rows: z.array(attendanceReportRowSchema).describe('By name.'),
    heldMeetings: z.array(z.object({ id: idSchema, date: dateSchema, presentCount: z.int(), expectedCount: z.int() })),
    unmarkedMeetings: z.array(z.object({ id: idSchema, date: dateSchema })).describe('Attendance was not taken.'),
  })
  .meta({ id: 'AttendanceReport' });

export const ownAttendanceSchema = z
  .object({
    ...attendanceSummarySchema.shape,
    meetings: z.array(z.object({ id: idSchema, date: dateSchema, mark: optionalMarkSchema })).describe('Newest first.'),
  })
  .meta({ id: 'OwnAttendance' });

export type ReportQuery = z.output<typeof reportQuerySchema>;
export type RollCallQuery = z.output<typeof rollCallQuerySchema>;
export type MarkAttendance = z.output<typeof markAttendanceSchema>;
export type RollCall = z.output<typeof rollCallSchema>;
export type AttendanceSummary = z.output<typeof attendanceSummarySchema>;
export type AttendanceReport = z.output<typeof attendanceReportSchema>;
export type OwnAttendance = z.output<typeof ownAttendanceSchema>;
