import { format, parseISO } from 'date-fns';

import { formatMeetingDate, formatMeetingTime } from '../../meetings/announcements.js';
import type { ChapterMeeting } from '../../meetings/schemas.js';
import { findLatestMeeting, listComingMeetings, listMeetings } from '../../meetings/service.js';
import { createLinkCard, createListReply, type Answer, type HandlerInput } from './answer.js';
import { resolvePeriods } from './resolvePeriods.js';
import { formatCount, formatDaysUntil } from './wording.js';

const MAX_LISTED_MEETINGS = 6;

function formatStart({ date, time }: ChapterMeeting): string {
  return `${format(parseISO(date), 'EEEE, d MMM yyyy')} at ${formatMeetingTime(time)}`;
}

/** A sentence about a cancelled or moved meeting, and nothing for a regular one. */
function describeChange({ kind, date, originalDate, reason }: ChapterMeeting): string[] {
  const cause = reason ? ` (${reason})` : '';
  if (kind === 'cancelled') return [`The meeting on ${formatMeetingDate(date)} is cancelled${cause}.`];
  if (!originalDate) return [];
  if (originalDate === date) return [`The time on ${formatMeetingDate(date)} was changed${cause}.`];
  return [`The meeting of ${formatMeetingDate(originalDate)} was moved to ${formatMeetingDate(date)}${cause}.`];
}

const isHeld = ({ kind }: ChapterMeeting): boolean => kind !== 'cancelled';

function describeNextMeeting(comingMeetings: ChapterMeeting[], today: string, skipsOne: boolean): string[] {
  const meeting = comingMeetings.filter(isHeld)[skipsOne ? 1 : 0];
  if (!meeting) return ['Your chapter has no coming meeting on its schedule.'];
  const venue = meeting.venue ? ` The venue is ${meeting.venue}.` : '';
  return [
    `${skipsOne ? 'The meeting after next' : 'Your next chapter meeting'} is ${formatDaysUntil(meeting.date, today)}: ${formatStart(meeting)}.${venue}`,
    ...comingMeetings.slice(0, comingMeetings.indexOf(meeting) + 1).flatMap(describeChange),
  ];
}

export async function answerNextMeeting(input: HandlerInput): Promise<Answer> {
  const { transaction, caller } = input.context;
  const { words } = input.message;
  const [period] = resolvePeriods(input, 'future');
  const comingMeetings = await listComingMeetings(transaction, caller.chapterId);
  const nextMeetingLines = describeNextMeeting(comingMeetings, caller.today, words.includes('after'));
  const cards = [createLinkCard('meetingSchedule')];
  const range = period?.range;
  if (!range) {
    const calendarLines = words.includes('calendar')
      ? ['Open the schedule to add a meeting to your phone’s calendar.']
      : [];
    const asksForLast = words.includes('last') || words.includes('previous');
    const lastMeeting =
      asksForLast && (await findLatestMeeting(transaction, caller.chapterId, { includeToday: false }));
    const lastMeetingLines = lastMeeting ? [`The last meeting was on ${formatStart(lastMeeting)}.`] : [];
    return { reply: [...lastMeetingLines, ...nextMeetingLines, ...calendarLines].join('\n'), cards };
  }

  const isInRange = (date: string | null): boolean => date !== null && date >= range.from && date <= range.to;
  const pastMeetings =
    range.from < caller.today
      ? (await listMeetings(input.context, { chapterId: caller.chapterId, ...range, order: 'asc' })).items
      : [];
  const meetings = [...pastMeetings.filter(({ date }) => date < caller.today), ...comingMeetings];
  const heldMeetings = meetings.filter((meeting) => isHeld(meeting) && isInRange(meeting.date));
  const changes = meetings
    .filter(({ date, originalDate }) => isInRange(date) || isInRange(originalDate))
    .flatMap(describeChange);
  const starts = heldMeetings
    .slice(0, MAX_LISTED_MEETINGS)
    .map((meeting) => [formatStart(meeting), meeting.venue].filter(Boolean).join(', '));
  const ending = heldMeetings.length > starts.length ? ', starting with:' : ':';
  const lines =
    heldMeetings.length > 0
      ? [
          createListReply(
            `The schedule has ${formatCount(heldMeetings.length, 'meeting')} ${period.label}${ending}`,
            starts,
          ).reply,
          ...changes,
        ]
      : [`The schedule has no meeting ${period.label}.`, ...changes, ...nextMeetingLines];
  return { reply: [...new Set(lines)].join('\n'), cards, period: range };
}
