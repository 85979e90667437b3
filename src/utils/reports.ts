import type { AttendanceReport, ChapterReport } from '@/types/api';
import type { DateRange, FixedRangePreset } from '@/types/reports';

import { addToDate, formatDate, formatShortYear } from './dates';
import { formatRupees } from './money';
import { formatNumber } from './text';

const PRESET_DURATIONS = { '30d': { days: -30 }, '3m': { months: -3 }, '6m': { months: -6 }, '12m': { months: -12 } };
/** With more meetings than this, the trend has one point for each month. */
const MAX_MEETING_POINTS = 14;

export function resolveDateRange(selection: FixedRangePreset | DateRange, today: string): DateRange {
  return typeof selection === 'string' ? { from: addToDate(today, PRESET_DURATIONS[selection]), to: today } : selection;
}

/** "7 Jan – 9 Jan 2027", with both years when they differ. */
export function formatDateRange({ from, to }: DateRange): string {
  const isOneYear = formatDate(from, 'yyyy') === formatDate(to, 'yyyy');
  return `${formatDate(from, isOneYear ? 'd MMM' : undefined)} – ${formatDate(to)}`;
}

/** "75%", or a dash when there was nothing to count. */
export function formatPercentage(percentage: number | null): string {
  return percentage === null ? '–' : `${percentage}%`;
}

export function getAttendanceTrend(
  heldMeetings: AttendanceReport['heldMeetings'],
): { period: string; label: string; year: string; percentage: number }[] {
  const [periodPattern, labelPattern] =
    heldMeetings.length > MAX_MEETING_POINTS ? ['MMMM yyyy', 'MMM'] : ['d MMMM yyyy', 'd MMM'];
  const totalsByPeriod = new Map<
    string,
    { label: string; year: string; presentCount: number; expectedCount: number }
  >();
  for (const { date, presentCount, expectedCount } of heldMeetings) {
    const period = formatDate(date, periodPattern);
    const totals = totalsByPeriod.get(period);
    totalsByPeriod.set(period, {
      label: formatDate(date, labelPattern),
      year: formatShortYear(date),
      presentCount: presentCount + (totals?.presentCount ?? 0),
      expectedCount: expectedCount + (totals?.expectedCount ?? 0),
    });
  }
  return [...totalsByPeriod].map(([period, { label, year, presentCount, expectedCount }]) => ({
    period,
    label,
    year,
    percentage: Math.round((100 * presentCount) / expectedCount),
  }));
}

/** A message for the chapter's WhatsApp group, where asterisks make text bold. It has totals only, and no names. */
export function formatChapterSummary(chapterName: string, report: ChapterReport): string {
  const { totals } = report;
  const wonShare = totals.referralsWonPercentage ? ` (${totals.referralsWonPercentage}% won)` : '';
  return [
    `*${chapterName}*`,
    formatDateRange(report),
    '',
    `Referrals given: ${formatNumber(totals.referralsGivenCount)}${wonShare}`,
    `1-to-1s: ${formatNumber(totals.oneToOneCount)}`,
    `Business generated: ${formatRupees(totals.businessGeneratedInr)}`,
    `Inductions: ${formatNumber(totals.inductionCount)}`,
    ...(totals.attendancePercentage === null ? [] : [`Attendance: ${totals.attendancePercentage}%`]),
  ].join('\n');
}
