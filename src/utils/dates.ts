import { add } from 'date-fns/add';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatCount } from './text';

// A date is a `YYYY-MM-DD` string and a time is `HH:mm`, as in the API.

/** The phone-local date of `date`. `toISOString` would give yesterday before 05:30 in India. */
export function toDateString(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function toTimeString(date: Date): string {
  return format(date, 'HH:mm');
}

export function parseTime(time: string): Date {
  return parseISO(`2000-01-01T${time}`);
}

export function getDateAtOffset(timestampMs: number, utcOffsetMinutes: number): string {
  return new Date(timestampMs + utcOffsetMinutes * 60_000).toISOString().slice(0, 10);
}

export function addToDate(date: string, duration: Parameters<typeof add>[1]): string {
  return toDateString(add(parseISO(date), duration));
}

/** Negative when `date` is before `today`. */
export function countDaysUntil(date: string, today: string): number {
  return differenceInCalendarDays(parseISO(date), parseISO(today));
}

/** "14 Jan 2027", or another date-fns `pattern`. */
export function formatDate(date: string, pattern = 'd MMM yyyy'): string {
  return format(parseISO(date), pattern);
}

/** "Today", "Yesterday", "12 Nov", or with the year when the date is more than six months away. */
export function formatDay(date: string, today: string): string {
  const dayCount = countDaysUntil(date, today);
  if (dayCount === 0) return 'Today';
  if (dayCount === -1) return 'Yesterday';
  if (dayCount === 1) return 'Tomorrow';
  return formatDate(date, Math.abs(dayCount) <= 183 ? 'd MMM' : undefined);
}

/** "today", "tomorrow", "in 5 days" or "4 days ago". */
export function formatDayDistance(date: string, today: string): string {
  const dayCount = countDaysUntil(date, today);
  if (Math.abs(dayCount) <= 1) return formatDay(date, today).toLowerCase();
  return dayCount > 0 ? `in ${formatCount(dayCount, 'day')}` : `${formatCount(-dayCount, 'day')} ago`;
}

/** "7:30 am" */
export function formatTime(time: string): string {
  return format(parseTime(time), 'h:mm aaa');
}

/** "24 Dec, 8:10 am", in the phone's time zone. */
export function formatTimestamp(timestamp: string, today: string): string {
  const date = parseISO(timestamp);
  return `${formatDay(toDateString(date), today)}, ${formatTime(toTimeString(date))}`;
}

/** "’27" */
export function formatShortYear(date: string): string {
  return `’${formatDate(date, 'yy')}`;
}
