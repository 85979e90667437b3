import { runPipelined } from '../../database/pipeline.js';
import type { RequestContext } from '../../database/transactions.js';
import { assertAccess, assertChapterAccess } from '../../http/access.js';
import type { FileResponse } from '../../http/defineRoute.js';
import { toCsv } from '../../utils/csv.js';
import type { DateRange } from '../meetings/schemas.js';
import { findLatestMeeting, listPastMeetings } from '../meetings/service.js';
import * as repository from './repository.js';
import type { AttendanceReport, OwnAttendance, ReportQuery } from './schemas.js';
import { isExpectedOn, listCountedMeetings, summarizeAttendance, summarizeMarks } from './summary.js';

export async function getAttendanceReport(
  { transaction, caller }: RequestContext,
  { chapterId, ...range }: ReportQuery,
): Promise<AttendanceReport> {
  assertAccess(caller, 'leader');
  assertChapterAccess(caller, chapterId);
  const [meetings, chapterMembers] = await runPipelined([
    listPastMeetings(transaction, chapterId, range),
    repository.listAttendees(transaction, chapterId),
  ]);
  const heldMeetings = meetings.filter(({ hasAttendance }) => hasAttendance);
  const marksByMember = await repository.getMarksByMember(transaction, heldMeetings);
  const chapterMemberIds = new Set(chapterMembers.map(({ id }) => id));
  const movedMemberIds = [...marksByMember.keys()].filter((id) => !chapterMemberIds.has(id));
  const attendees =
    movedMemberIds.length === 0
      ? chapterMembers
      : await repository.listAttendees(transaction, chapterId, movedMemberIds);
  const reportedAttendees = attendees.filter(
    ({ id, isOnRoster, membershipExpiry }) => marksByMember.has(id) || (isOnRoster && membershipExpiry >= range.from),
  );
  return {
    ...range,
    ...summarizeAttendance(reportedAttendees, heldMeetings, marksByMember),
    unmarkedMeetings: meetings.filter(({ hasAttendance }) => !hasAttendance).map(({ id, date }) => ({ id, date })),
  };
}

export async function exportAttendanceReport(context: RequestContext, query: ReportQuery): Promise<FileResponse> {
  const { rows } = await getAttendanceReport(context, query);
  return {
    fileName: `attendance-${query.from}-to-${query.to}.csv`,
    content: toCsv([
      ['Member', 'Attendance %', 'Meetings held', 'Present', 'Absent', 'Substitute', 'Excused', 'Not marked'],
      ...rows.map((row) => [
        row.fullName,
        row.percentage,
        row.heldMeetingCount,
        row.presentCount,
        row.absentCount,
        row.substituteCount,
        row.excusedCount,
        row.unmarkedCount,
      ]),
    ]),
  };
}

/** The caller's attendance in their current chapter. */
export async function getOwnAttendance(
  { transaction, caller }: RequestContext,
  range: DateRange,
): Promise<OwnAttendance> {
  const [meetings, attendee] = await runPipelined([
    listPastMeetings(transaction, caller.chapterId, range),
    repository.getAttendee(transaction, caller.chapterId, caller.id),
  ]);
  const heldMeetings = meetings.filter(({ hasAttendance }) => hasAttendance).reverse();
  const marksByMember = await repository.getMarksByMember(transaction, heldMeetings, caller.id);
  const countedMeetings = listCountedMeetings(attendee, heldMeetings, marksByMember);
  return {
    ...summarizeMarks(countedMeetings),
    meetings: countedMeetings.map(({ meeting: { id, date }, mark }) => ({ id, date, mark })),
  };
}

/** The latest meeting of a chapter that the caller leads, today's included, if an expected member has no mark there. */
export async function findUnmarkedMeeting(
  { transaction }: RequestContext,
  chapterId: string,
): Promise<{ id: string; date: string; hasAttendance: boolean; unmarkedCount: number } | undefined> {
  const meeting = await findLatestMeeting(transaction, chapterId, { includeToday: true });
  if (!meeting) return undefined;

  const { id, date, hasAttendance } = meeting;
  const attendees = await repository.listMeetingAttendees(transaction, meeting);
  const unmarked = attendees.filter((attendee) => isExpectedOn(attendee, date) && attendee.mark === null);
  return unmarked.length > 0 ? { id, date, hasAttendance, unmarkedCount: unmarked.length } : undefined;
}
