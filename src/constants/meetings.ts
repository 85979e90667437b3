import type { AttendanceMark } from '@/types/api';
import type { Tone } from '@/types/ui';

/** Indexed by the API's weekday. */
export const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
export const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((label, weekday) => ({ value: String(weekday), label }));

export const ATTENDANCE_MARKS = {
  present: { label: 'Present', tone: 'success' },
  absent: { label: 'Absent', tone: 'danger' },
  substitute: { label: 'Substitute', tone: 'info' },
  excused: { label: 'Excused', tone: 'warning' },
} as const satisfies Record<AttendanceMark, { label: string; tone: Tone }>;

export const MARK_VALUES = Object.keys(ATTENDANCE_MARKS) as AttendanceMark[];
