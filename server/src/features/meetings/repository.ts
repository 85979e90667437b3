import { sql, type Updateable } from 'kysely';

import type { Database } from '../../database/connection.js';
import type { ChapterMeetings } from '../../database/schema.generated.js';
import { PAGE_QUERY_LIMIT } from '../../http/pagination.js';
import type { ChapterMeeting, CreateMeeting, DateRange, MeetingListQuery } from './schemas.js';

const MAX_COMING_MEETINGS = 60;

const chapterToday = sql<string>`get_local_date(chapters.time_zone)`;

/** A subquery, not a joined column, so that a comparison with it bounds the index scan. */
function selectToday(chapterId: string) {
  return sql<string>`(select ${chapterToday} from chapters where id = ${chapterId})`;
}

function selectMeetings(transaction: Database, order: 'asc' | 'desc' = 'asc') {
  return transaction
    .selectFrom('chapterMeetings as meeting')
    .innerJoin('chapters', 'chapters.id', 'meeting.chapterId')
    .select(['meeting.id', 'chapterId', 'date', 'time', 'originalDate', 'originalTime', 'kind', 'reason', 'venue'])
    .select([
      sql<string>`(meeting.date + meeting.time::time) at time zone time_zone`.as('scheduledFor'),
      sql<boolean>`has_attendance(meeting.id)`.as('hasAttendance'),
    ])
    .orderBy('date', order)
    .orderBy('time', order)
    .orderBy('meeting.id', order);
}

export function findMeeting(transaction: Database, id: string): Promise<ChapterMeeting | undefined> {
  return selectMeetings(transaction).where('meeting.id', '=', id).executeTakeFirst();
}

export function listMeetings(
  transaction: Database,
  { chapterId, from, to, order, cursor }: MeetingListQuery,
): Promise<ChapterMeeting[]> {
  let query = selectMeetings(transaction, order).where('chapterId', '=', chapterId);
  if (from) query = query.where('date', '>=', from);
  if (to) query = query.where('date', '<=', to);
  if (cursor) {
    const sortKey = sql`(${cursor.date}, ${cursor.time}, ${cursor.id})`;
    query = query.where(sql`(meeting.date, meeting.time, meeting.id)`, order === 'asc' ? '>' : '<', sortKey);
  }
  return query.limit(sql.lit(PAGE_QUERY_LIMIT)).execute();
}

function selectComingMeetings(transaction: Database, chapterId: string) {
  return selectMeetings(transaction).where('chapterId', '=', chapterId).where('date', '>=', selectToday(chapterId));
}

/** The meetings from today on, in order, including cancelled ones. */
export function listComingMeetings(transaction: Database, chapterId: string): Promise<ChapterMeeting[]> {
  return selectComingMeetings(transaction, chapterId).limit(sql.lit(MAX_COMING_MEETINGS)).execute();
}

/** The earliest meeting that is not cancelled. Today's counts until midnight. */
export function findNextMeeting(transaction: Database, chapterId: string): Promise<ChapterMeeting | undefined> {
  return selectComingMeetings(transaction, chapterId)
    .where('kind', '<>', 'cancelled')
    .limit(sql.lit(1))
    .executeTakeFirst();
}

/** The most recent meeting that is not cancelled. */
export function findLatestMeeting(
  transaction: Database,
  chapterId: string,
  { includeToday }: { includeToday: boolean },
): Promise<ChapterMeeting | undefined> {
  return selectMeetings(transaction, 'desc')
    .where('chapterId', '=', chapterId)
    .where('date', includeToday ? '<=' : '<', selectToday(chapterId))
    .where('kind', '<>', 'cancelled')
    .limit(sql.lit(1))
    .executeTakeFirst();
}

/** The meetings in `range` that are neither cancelled nor in the future, in order. */
export function listPastMeetings(
  transaction: Database,
  chapterId: string,
  { from, to }: DateRange,
): Promise<Pick<ChapterMeeting, 'id' | 'date' | 'hasAttendance'>[]> {
  return transaction
    .selectFrom('chapterMeetings')
    .select(['id', 'date', sql<boolean>`has_attendance(id)`.as('hasAttendance')])
    .where('chapterId', '=', chapterId)
    .where('date', '>=', from)
    .where('date', '<=', sql<string>`least(${to}, ${selectToday(chapterId)})`)
    .where('kind', '<>', 'cancelled')
    .orderBy('date')
    .orderBy('time')
    .execute();
}

/** Locks a meeting that the caller may change, and returns today's date in its chapter. */
export function lockMeeting(transaction: Database, id: string): Promise<{ today: string } | undefined> {
  return transaction
    .selectFrom('chapterMeetings as meeting')
    .innerJoin('chapters', 'chapters.id', 'meeting.chapterId')
    .select(chapterToday.as('today'))
    .where('meeting.id', '=', id)
    .forNoKeyUpdate('meeting')
    .executeTakeFirst();
}

/** A past meeting in a week that has no regular meeting becomes that week's, so that none is generated beside it. */
export async function insertMeeting(transaction: Database, meeting: CreateMeeting): Promise<void> {
  const { chapterId, date } = meeting;
  const seriesWeek = sql<string | null>`(
    select week from get_week_start(${date}) as week
    where ${date} <= ${selectToday(chapterId)}
      and not exists (select from chapter_meetings where chapter_id = ${chapterId} and series_week = week))`;
  await transaction
    .insertInto('chapterMeetings')
    .values({ ...meeting, seriesWeek })
    .execute();
}

export async function updateMeeting(
  transaction: Database,
  id: string,
  changes: Updateable<ChapterMeetings>,
): Promise<void> {
  await transaction
    .updateTable('chapterMeetings')
    .set(changes)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function listPresentMemberIds(transaction: Database, meetingId: string): Promise<string[]> {
  const marks = await transaction
    .selectFrom('attendance')
    .select('memberId')
    .where((where) => where.and({ meetingId, mark: 'present' }))
    .execute();
  return marks.map(({ memberId }) => memberId);
}
