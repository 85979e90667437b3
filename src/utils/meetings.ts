import type { ChapterMeeting } from '@/types/api';

import { formatDate, formatTime } from './dates';
import { formatCount, joinDetails } from './text';

/** "Thursday, 7:30 am" or "Today, 7:30 am". */
export function formatMeetingStart({ date, time }: ChapterMeeting, today: string): string {
  return `${date === today ? 'Today' : formatDate(date, 'EEEE')}, ${formatTime(time)}`;
}

/** What changed and why, such as "Was Thu 21 Jan · The hall is booked". Empty for a regular meeting. */
export function describeMeetingChange({ kind, date, originalDate, originalTime, reason }: ChapterMeeting): string {
  if (kind === 'cancelled') return reason ?? 'No meeting';
  if (!originalDate) return reason ?? '';
  const isSameDay = originalDate === date && originalTime !== null;
  return joinDetails(`Was ${isSameDay ? formatTime(originalTime) : formatDate(originalDate, 'EEE d MMM')}`, reason);
}

export function describeRecipients(recipientCount: number | undefined): string | undefined {
  return recipientCount ? `${formatCount(recipientCount, 'member')} will be notified` : undefined;
}

/** The year of `date` when it is not this year, for a row whose date badge has none. */
export function formatOtherYear(date: string, today: string): string | undefined {
  const year = formatDate(date, 'yyyy');
  return today.startsWith(year) ? undefined : year;
}
