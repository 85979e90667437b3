import { createConflictError, createFieldError } from '../../http/errors.js';
import type { ChapterMeeting, UpdateMeeting } from './schemas.js';

type MeetingChanges = Pick<ChapterMeeting, 'kind' | 'date' | 'time' | 'originalDate' | 'originalTime' | 'reason'>;

/** The column values that `input` gives `meeting`. Throws a 4xx for a change that the rules refuse. */
export function resolveChanges(meeting: ChapterMeeting, input: UpdateMeeting, today: string): MeetingChanges {
  const changes = applyInput(meeting, input);
  if (meeting.hasAttendance && changes.date > today) {
    const message = 'Attendance is already marked, so this meeting can’t move to a future date';
    throw createConflictError('meetingHasAttendance', message, 'date');
  }
  return changes;
}

function applyInput(meeting: ChapterMeeting, input: UpdateMeeting): MeetingChanges {
  const { kind } = input;
  const reason = input.reason || null;
  if (kind === 'cancelled') {
    const { date, time, originalDate, originalTime } = meeting;
    return { kind, date, time, originalDate, originalTime, reason };
  }

  const originalDate = meeting.originalDate ?? meeting.date;
  const originalTime = meeting.originalTime ?? meeting.time;
  if (kind === 'regular') {
    return { kind, date: originalDate, time: originalTime, originalDate: null, originalTime: null, reason: null };
  }

  const { date = meeting.date, time = meeting.time } = input;
  if (date === originalDate && time === originalTime) {
    const isRegular = meeting.kind === 'regular';
    throw createFieldError(
      'date',
      isRegular ? 'Choose a new date or time' : 'That is its usual time. Restore it instead.',
    );
  }
  return { kind, date, time, originalDate, originalTime, reason };
}
