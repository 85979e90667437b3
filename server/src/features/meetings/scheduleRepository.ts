import { sql } from 'kysely';

import type { Database } from '../../database/connection.js';
import type { SystemTransaction } from '../../database/transactions.js';
import { isListedMember } from '../members/expressions.js';
import type { MeetingDefaults } from './schemas.js';

const SCHEDULED_WEEK_COUNT = 26;

function selectDefaults(transaction: Database, chapterId: string) {
  return transaction
    .selectFrom('chapters')
    .select(['defaultWeekday', 'defaultTime', 'venue'])
    .where('id', '=', chapterId);
}

export function findDefaults(transaction: Database, chapterId: string): Promise<MeetingDefaults | undefined> {
  return selectDefaults(transaction, chapterId).executeTakeFirst();
}

/** Locks the chapter's row, which serialises the writes that assign `series_week`. */
export function lockSchedule(
  transaction: Database,
  chapterId: string,
): Promise<(MeetingDefaults & { today: string }) | undefined> {
  return selectDefaults(transaction, chapterId)
    .select(sql<string>`get_local_date(time_zone)`.as('today'))
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function updateDefaults(
  transaction: Database,
  chapterId: string,
  defaults: MeetingDefaults,
): Promise<void> {
  await transaction
    .updateTable('chapters')
    .set(defaults)
    .where('id', '=', chapterId)
    .returning('id')
    .executeTakeFirstOrThrow();
}

/**
 * Adds the regular meetings that are missing from the next 26 weeks, for `chapterId` or for every chapter.
 * The share lock waits for a change of defaults, and the fixed order keeps two concurrent runs from deadlocking.
 */
export async function generateRegularMeetings(system: SystemTransaction, chapterId?: string): Promise<void> {
  await sql`
    with chapter as (
      select id, default_weekday, default_time, get_local_date(time_zone) as today
      from chapters where ${chapterId ? sql`id = ${chapterId}` : sql`true`} for share
    ), slot as (
      select id, default_time,
        today + (default_weekday - extract(dow from today)::integer + 7) % 7 + 7 * week_index as date
      from chapter, generate_series(0, ${sql.lit(SCHEDULED_WEEK_COUNT - 1)}) as week_index
    )
    insert into chapter_meetings (chapter_id, date, time, series_week)
    select id, date, default_time, get_week_start(date) from slot order by id, date
    on conflict (chapter_id, series_week) do nothing`.execute(system);
}

const isFutureRegularMeeting = sql<boolean>`
  chapters.id = chapter_id and kind = 'regular' and date > get_local_date(time_zone)`;
const defaultDate = sql<string>`series_week + default_weekday`;

/** Moves each future regular meeting to the default day and time of its week, unless that day has passed. */
export async function moveMeetingsToDefaults(system: SystemTransaction, chapterId: string): Promise<void> {
  await sql`
    update chapter_meetings set date = ${defaultDate}, time = default_time from chapters
    where chapter_id = ${chapterId} and ${isFutureRegularMeeting} and ${defaultDate} >= get_local_date(time_zone)
      and (date, time) <> (${defaultDate}, default_time)`.execute(system);
}

/** Deletes this week's future regular meeting when the default day of this week has already passed. */
export async function deleteSupersededMeeting(system: SystemTransaction, chapterId: string): Promise<void> {
  await sql`
    delete from chapter_meetings using chapters
    where chapter_id = ${chapterId} and ${isFutureRegularMeeting} and ${defaultDate} < get_local_date(time_zone)
      and not has_attendance(chapter_meetings.id)`.execute(system);
}

function selectRecipients(transaction: Database, chapterId: string) {
  return transaction
    .selectFrom('memberProfiles')
    .where('chapterId', '=', chapterId)
    .where('status', '<>', 'expired')
    .where(isListedMember);
}

/** The members who are told when `actorId` changes the chapter's schedule. */
export async function listRecipientIds(transaction: Database, chapterId: string, actorId: string): Promise<string[]> {
  const members = await selectRecipients(transaction, chapterId).select('id').where('id', '<>', actorId).execute();
  return members.map(({ id }) => id);
}

export function findRecipient(
  system: SystemTransaction,
  chapterId: string,
  memberId: string,
): Promise<{ email: string | null; chapterName: string } | undefined> {
  return selectRecipients(system, chapterId)
    .select(['email', 'chapterName'])
    .where('id', '=', memberId)
    .executeTakeFirst();
}
