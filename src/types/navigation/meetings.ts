export type MeetingParamList = {
  MeetingSchedule: undefined;
  MeetingSettings: undefined;
  RollCall: { meetingId?: string } | undefined;
  AttendanceReport: undefined;
  ChapterReport: undefined;
};
