import { sql, type Insertable } from 'kysely';
import pg from 'pg';

import type { Database } from '../../database/connection.js';
import type { Members } from '../../database/schema.generated.js';
import type { SystemTransaction } from '../../database/transactions.js';
import { createFieldError } from '../../http/errors.js';
import { PAGE_QUERY_LIMIT } from '../../http/pagination.js';
import { isListedMember } from '../members/expressions.js';
import {
  UNKNOWN_TIME_ZONE_MESSAGE,
  type Chapter,
  type ChapterListQuery,
  type CreateChapter,
  type UpdateChapter,
} from './schemas.js';

const INVALID_PARAMETER_VALUE = '22023';

const memberCount = sql<number>`(select count(*) from members where chapter_id = chapters.id and ${isListedMember})`;

function selectChapters(transaction: Database) {
  return transaction
    .selectFrom('chapters')
    .select(['id', 'name', 'city', 'defaultWeekday', 'defaultTime', 'timeZone', 'createdAt'])
    .select(memberCount.as('memberCount'));
}

export function findChapter(transaction: Database, id: string): Promise<Chapter | undefined> {
  return selectChapters(transaction).where('id', '=', id).executeTakeFirst();
}

/** Ignores letter case. Names are not unique, so it returns the oldest match. */
export function findChapterByName(transaction: Database, name: string, city: string): Promise<Chapter | undefined> {
  return selectChapters(transaction)
    .where(sql<boolean>`lower(name) = lower(${name}) and lower(city) = lower(${city})`)
    .orderBy('createdAt')
    .executeTakeFirst();
}

export function listChapters(transaction: Database, { search, cursor }: ChapterListQuery): Promise<Chapter[]> {
  let query = selectChapters(transaction)
    .orderBy(sql`lower(name), id`)
    .limit(sql.lit(PAGE_QUERY_LIMIT));
  if (search) {
    const patterns = search.split(/\s+/).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
    query = query
      // `like all` cannot use the trigram index, so the first word has a condition of its own.
      .where(sql<boolean>`search_text like lower(${patterns[0]})`)
      .where(sql<boolean>`search_text like all(array(select lower(unnest(${patterns}::text[]))))`);
  }
  if (cursor) query = query.where(sql<boolean>`(lower(name), id) > (lower(${cursor.name}), ${cursor.id})`);
  return query.execute();
}

export async function insertChapter(transaction: Database, chapter: CreateChapter): Promise<void> {
  await transaction.insertInto('chapters').values(chapter).execute().catch(mapTimeZoneError);
}

export async function updateChapter(transaction: Database, id: string, changes: UpdateChapter): Promise<void> {
  await transaction
    .updateTable('chapters')
    .set(changes)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(mapTimeZoneError);
}

export async function insertSuperAdmin(system: SystemTransaction, member: Insertable<Members>): Promise<void> {
  await system
    .insertInto('members')
    .values({ ...member, role: 'superAdmin' })
    .execute();
}

/** PostgreSQL's time zone data can lack a name that Node's has, such as a legacy alias. */
function mapTimeZoneError(error: unknown): never {
  const isUnknownTimeZone = error instanceof pg.DatabaseError && error.code === INVALID_PARAMETER_VALUE;
  throw isUnknownTimeZone ? createFieldError('timeZone', UNKNOWN_TIME_ZONE_MESSAGE) : error;
}
