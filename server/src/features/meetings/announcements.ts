import { format, parse, parseISO, setDay } from 'date-fns';

import type { ChapterMeeting, MeetingDefaults } from './schemas.js';

/** What members are told about a change, in the inbox, by push and by email. */
export interface Announcement {
  title: string;
  body: string;
}

/** Such as "Thu 14 Jan". */
export function formatMeetingDate(date: string): string {
  return format(parseISO(date), 'EEE d MMM');
}

/** Such as "7:30 am". */
export function formatMeetingTime(time: string): string {
  return format(parse(time, 'HH:mm', 0), 'h:mm aaa');
}

export function describeMeeting(meeting: ChapterMeeting): Announcement {
  return { title: getMeetingTitle(meeting), body: meeting.reason ?? '' };
}

export function describeDefaults({ defaultWeekday, defaultTime, venue }: MeetingDefaults): Announcement {
  const weekday = format(setDay(0, defaultWeekday), 'EEEE');
  return {
    title: `New chapter meeting details: every ${weekday}, ${formatMeetingTime(defaultTime)}`,
    body: venue && `Venue: ${venue}`,
  };
}

function getMeetingTitle({ kind, date, time, originalDate }: ChapterMeeting): string {
  const start = `${formatMeetingDate(date)}, ${formatMeetingTime(time)}`;
  if (kind === 'regular') return `The chapter meets on ${start}`;
  if (kind === 'cancelled') return `The chapter meeting on ${formatMeetingDate(date)} is cancelled`;

  const newStart = originalDate === date ? formatMeetingTime(time) : start;
  const move = `chapter meeting on ${formatMeetingDate(originalDate ?? date)} has moved to ${newStart}`;
  return kind === 'emergency' ? `Urgent: the ${move}` : `The ${move}`;
}
