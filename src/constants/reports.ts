import type { AttendanceReportRow, ChapterReportRow } from '@/types/api';
import type { FixedRangePreset, RangePreset, SortOrder } from '@/types/reports';

export const FIXED_RANGE_LABELS: Record<FixedRangePreset, string> = {
  '30d': '30 days',
  '3m': '3 months',
  '6m': '6 months',
  '12m': '12 months',
};

export const RANGE_LABELS: Record<RangePreset, string> = {
  sinceLastMeeting: 'Since the last meeting',
  ...FIXED_RANGE_LABELS,
};

const BY_NAME: SortOrder<unknown> = { label: 'Name', compare: () => 0 };
/** Sorts a row without a percentage after every other. */
const MISSING_VALUE = Number.MIN_SAFE_INTEGER;

function createDescendingOrder<Row>(label: string, getValue: (row: Row) => number | null): SortOrder<Row> {
  return {
    label,
    compare: (first, second) => (getValue(second) ?? MISSING_VALUE) - (getValue(first) ?? MISSING_VALUE),
  };
}

export const ATTENDANCE_SORT_ORDERS: SortOrder<AttendanceReportRow>[] = [
  BY_NAME,
  createDescendingOrder('Lowest first', ({ percentage }) => (percentage === null ? null : -percentage)),
  createDescendingOrder('Highest first', (row) => row.percentage),
  createDescendingOrder('Most absences', (row) => row.absentCount),
];

export const CHAPTER_SORT_ORDERS: SortOrder<ChapterReportRow>[] = [
  createDescendingOrder('Points', (row) => row.points),
  createDescendingOrder('Referrals given', (row) => row.referralsGivenCount),
  createDescendingOrder('1-to-1s', (row) => row.oneToOneCount),
  createDescendingOrder('Business', (row) => Number(row.businessGeneratedInr)),
  BY_NAME,
];
