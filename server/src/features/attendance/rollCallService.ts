import { lockMembers } from '../../database/locks.js';
import { runPipelined } from '../../database/pipeline.js';
import type { AttendanceMark } from '../../database/schema.generated.js';
import { getSystemTransaction, type RequestContext } from '../../database/transactions.js';
import { assertChapterAccess } from '../../http/access.js';
import { createConflictError, createFieldError, createNotFoundError } from '../../http/errors.js';
import type { ChapterMeeting } from '../meetings/schemas.js';
import * as meetingService from '../meetings/service.js';
import { reversePoints } from '../scoring/service.js';
import * as repository from './repository.js';
import type { MarkAttendance, RollCall, RollCallQuery } from './schemas.js';
import { isExpectedOn, type MarksByMember } from './summary.js';

type MarkChange = MarkAttendance['marks'][number];

/** Without `meetingId` it includes the coming meetings, so that a cached copy serves on a later meeting day. */
export async function getRollCall(context: RequestContext, query: RollCallQuery): Promise<RollCall> {
  assertChapterAccess(context.caller, query.chapterId);
  const [meetings, attendees] = await runPipelined([
    listRollCallMeetings(context, query),
    repository.listAttendees(context.transaction, query.chapterId),
  ]);
  const heldMeetings = meetings.filter(({ hasAttendance }) => hasAttendance);
  const marksByMember = await repository.getMarksByMember(context.transaction, heldMeetings);
  return {
    members: attendees
      .filter(({ isOnRoster }) => isOnRoster)
      .map(({ id, fullName, joinedOn, membershipExpiry }) => ({ id, fullName, joinedOn, membershipExpiry })),
    meetings: meetings.map((meeting) => ({
      marks: meeting.hasAttendance ? getMarksAtIndex(marksByMember, heldMeetings.indexOf(meeting)) : {},
      ...meeting,
    })),
  };
}

export async function markAttendance(context: RequestContext, meetingId: string, input: MarkAttendance): Promise<void> {
  // The meeting's lock orders two leaders' requests, so the marks read below stay current.
  const { meeting, today } = await meetingService.getMeetingForUpdate(context, meetingId);
  if (meeting.kind === 'cancelled') {
    throw createConflictError('meetingCancelled', 'This meeting was cancelled, so attendance can’t be marked');
  }
  if (meeting.date > today) {
    throw createConflictError('meetingInFuture', 'Attendance can’t be marked before the day of the meeting');
  }

  const changes = await listMarkChanges(context, meeting, input);
  if (changes.length === 0) return;
  const getMemberIds = (predicate: (mark: MarkChange['mark']) => boolean) =>
    changes.filter(({ mark }) => predicate(mark)).map(({ memberId }) => memberId);
  const clearedIds = getMemberIds((mark) => mark === null);
  const presentIds = getMemberIds((mark) => mark === 'present');
  const otherIds = getMemberIds((mark) => mark !== 'present');
  const newMarks = changes.filter((change): change is repository.MemberMark => change.mark !== null);

  const system = getSystemTransaction(context);
  await runPipelined([
    repository.deleteMarks(context.transaction, meetingId, clearedIds),
    repository.upsertMarks(context.transaction, meetingId, newMarks),
    lockMembers(system, [...presentIds, ...otherIds]),
    reversePoints(system, { kind: 'attendance', sourceId: meetingId }, otherIds),
    meetingService.awardAttendancePoints(system, meeting, presentIds),
  ]);
}

async function omitReplayedMarks(
  context: RequestContext,
  meetingId: string,
  marks: MarkChange[],
): Promise<MarkChange[]> {
  const changeIds = marks.flatMap(({ id }) => id ?? []);
  const appliedIds = await repository.replaceReceipt(context, meetingId, changeIds);
  return marks.filter(({ id }) => id === undefined || !appliedIds.includes(id));
}

/** The marks that `input` asks for, that are not replays and that differ from the stored ones. */
async function listMarkChanges(
  context: RequestContext,
  meeting: ChapterMeeting,
  input: MarkAttendance,
): Promise<MarkChange[]> {
  const affectedIds = input.markRestPresent ? undefined : input.marks.map(({ memberId }) => memberId);
  const [marks, attendees] = await runPipelined([
    omitReplayedMarks(context, meeting.id, input.marks),
    repository.listMeetingAttendees(context.transaction, meeting, affectedIds),
  ]);
  const attendeeIds = new Set(attendees.map(({ id }) => id));
  if (marks.some(({ memberId }) => !attendeeIds.has(memberId))) {
    throw createFieldError('marks', 'Someone in this roll call is not a member of this chapter');
  }

  const requestedMarks = new Map(marks.map(({ memberId, mark }) => [memberId, mark]));
  return attendees.flatMap((attendee) => {
    const chosenMark = requestedMarks.has(attendee.id) ? requestedMarks.get(attendee.id) : attendee.mark;
    const defaultMark = input.markRestPresent && isExpectedOn(attendee, meeting.date) ? 'present' : null;
    const mark = chosenMark ?? defaultMark;
    return mark === attendee.mark ? [] : { memberId: attendee.id, mark };
  });
}

async function listRollCallMeetings(
  { transaction }: RequestContext,
  { chapterId, meetingId }: RollCallQuery,
): Promise<ChapterMeeting[]> {
  if (meetingId) {
    const meeting = await meetingService.getMeeting(transaction, meetingId);
    if (meeting.chapterId !== chapterId) throw createNotFoundError('meeting');
    return [meeting];
  }
  const [lastMeeting, comingMeetings] = await runPipelined([
    meetingService.findLatestMeeting(transaction, chapterId, { includeToday: false }),
    meetingService.listComingMeetings(transaction, chapterId),
  ]);
  return lastMeeting ? [lastMeeting, ...comingMeetings] : comingMeetings;
}

function getMarksAtIndex(marksByMember: MarksByMember, meetingIndex: number): Record<string, AttendanceMark> {
  const meetingMarks: Record<string, AttendanceMark> = {};
  for (const [memberId, marks] of marksByMember) {
    const mark = marks[meetingIndex];
    if (mark) meetingMarks[memberId] = mark;
  }
  return meetingMarks;
}
