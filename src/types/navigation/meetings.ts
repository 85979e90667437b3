import type { ChapterMeeting, ChapterMeetingKind, MeetingDefaults } from '@/types/api';
import type { DateRange } from '@/types/reports';

export type MeetingParamList = {
  MeetingSchedule: { section?: 'schedule' | 'attendance' } | undefined;
  MeetingSettings: undefined;
  MeetingDefaults: { defaults: MeetingDefaults; recipientCount: number };
  /** `recipientCount` is left out for a past meeting, about which no one is notified. */
  ChangeMeeting: { meeting: ChapterMeeting; kind: ChapterMeetingKind; recipientCount?: number };
  AddPastMeeting: undefined;
  MeetingPicker: undefined;
  RollCall: { meetingId?: string } | undefined;
  AttendanceReport: undefined;
  ChapterReport: undefined;
  DateRangePicker: { range: DateRange; callbackId: string };
};
