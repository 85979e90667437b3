import { sql } from 'kysely';

import type { Database } from '../../database/connection.js';
import { runPipelined } from '../../database/pipeline.js';
import type { AttendanceMark } from '../../database/schema.generated.js';
import type { RequestContext } from '../../database/transactions.js';
import { isListedMember } from '../members/expressions.js';
import type { Attendee, MarksByMember } from './summary.js';

export interface MemberMark {
  memberId: string;
  mark: AttendanceMark;
}

function selectAttendees(transaction: Database, chapterId: string) {
  return transaction
    .selectFrom('members')
    .select(['id', 'fullName', 'photoUrl', 'joinedOn', 'membershipExpiry'])
    .select(sql<boolean>`chapter_id = ${chapterId} and ${isListedMember}`.as('isOnRoster'));
}

/** The chapter's approved members and those in `otherMemberIds`, by name. */
export function listAttendees(
  transaction: Database,
  chapterId: string,
  otherMemberIds: string[] = [],
): Promise<Attendee[]> {
  return selectAttendees(transaction, chapterId)
    .where(sql<boolean>`(chapter_id = ${chapterId} and not is_pending_approval or id = any(${otherMemberIds}))`)
    .orderBy(sql`lower(full_name), id`)
    .execute();
}

/** The chapter's approved members, or only those in `memberIds`, each with their mark at the meeting. */
export function listMeetingAttendees(
  transaction: Database,
  { id, chapterId }: { id: string; chapterId: string },
  memberIds?: string[],
): Promise<(Attendee & { mark: AttendanceMark | null })[]> {
  const mark = sql<AttendanceMark | null>`(select mark from attendance where meeting_id = ${id} and member_id = members.id)`;
  let query = selectAttendees(transaction, chapterId)
    .select(mark.as('mark'))
    .where(sql<boolean>`chapter_id = ${chapterId} and not is_pending_approval`);
  if (memberIds) query = query.where('id', '=', sql<string>`any(${memberIds})`);
  return query.execute();
}

export function getAttendee(transaction: Database, chapterId: string, memberId: string): Promise<Attendee> {
  return selectAttendees(transaction, chapterId).where('id', '=', memberId).executeTakeFirstOrThrow();
}

/** Reads the marks of `meetings`, for every member or for `onlyMemberId`. */
export async function getMarksByMember(
  transaction: Database,
  meetings: { id: string }[],
  onlyMemberId?: string,
): Promise<MarksByMember> {
  // Ten years of a chapter are 50,000 marks, so they are sent as a few hundred arrays of indexes in one JSON value.
  const markGroups = sql<[memberId: string, mark: AttendanceMark, meetingIndexes: number[]][]>`to_json(array(
    select json_build_array(member_id, mark, array_agg(ordinality - 1))
    from unnest(${meetings.map(({ id }) => id)}::uuid[]) with ordinality as meeting (id)
    join attendance on meeting_id = meeting.id ${onlyMemberId ? sql`and member_id = ${onlyMemberId}` : sql``}
    group by member_id, mark))`;
  const { groups } = await transaction.selectNoFrom(markGroups.as('groups')).executeTakeFirstOrThrow();

  const marksByMember: MarksByMember = new Map();
  for (const [memberId, mark, meetingIndexes] of groups) {
    const marks = marksByMember.get(memberId) ?? new Array<AttendanceMark | undefined>(meetings.length);
    for (const index of meetingIndexes) marks[index] = mark;
    marksByMember.set(memberId, marks);
  }
  return marksByMember;
}

/** Stores the ids of the caller's latest changes at `meetingId`, and returns those that were stored before. */
export async function replaceReceipt(
  { transaction, caller }: RequestContext,
  meetingId: string,
  changeIds: string[],
): Promise<string[]> {
  if (changeIds.length === 0) return [];
  const key = { meetingId, leaderId: caller.id };
  const [previousReceipt] = await runPipelined([
    transaction
      .selectFrom('attendanceReceipts')
      .select('changeIds')
      .where((where) => where.and(key))
      .executeTakeFirst(),
    transaction
      .insertInto('attendanceReceipts')
      .values({ ...key, changeIds })
      .onConflict((conflict) => conflict.columns(['meetingId', 'leaderId']).doUpdateSet({ changeIds }))
      .execute(),
  ]);
  return previousReceipt?.changeIds ?? [];
}

export async function upsertMarks(transaction: Database, meetingId: string, marks: MemberMark[]): Promise<void> {
  if (marks.length === 0) return;
  await sql`
    insert into attendance (meeting_id, member_id, mark)
    select ${meetingId}, "memberId", mark
    from json_to_recordset(${JSON.stringify(marks)}) as marks ("memberId" uuid, mark attendance_mark)
    on conflict (meeting_id, member_id) do update set mark = excluded.mark`.execute(transaction);
}

export async function deleteMarks(transaction: Database, meetingId: string, memberIds: string[]): Promise<void> {
  if (memberIds.length === 0) return;
  await transaction
    .deleteFrom('attendance')
    .where('meetingId', '=', meetingId)
    .where('memberId', '=', sql<string>`any(${memberIds})`)
    .execute();
}
