import { sql } from 'kysely';

import type { Database } from '../../database/connection.js';
import { PAGE_QUERY_LIMIT } from '../../http/pagination.js';
import { selectMemberSummary } from '../members/expressions.js';
import type { ActivityRecord, ActivityRecordListQuery } from './schemas.js';

/** A voided record stays visible; one that its author deleted does not. */
const isLiveOrVoided = sql<boolean>`(deleted_at is null or voided_by is not null)`;

/** The ids of one page of the chapter's records, of those dated `earliestDate` or later. */
export async function listRecordIds(
  transaction: Database,
  { chapterId, kind, cursor }: ActivityRecordListQuery,
  earliestDate = '-infinity',
): Promise<string[]> {
  const memberIds = sql`array(select id from members where chapter_id = ${chapterId})`;
  let query = transaction
    .selectFrom('activityEntries')
    .select('recordId')
    .where(sql<boolean>`member_id = any(${memberIds})`)
    .where('occurredOn', '>=', earliestDate)
    .where(isLiveOrVoided)
    .groupBy(['occurredOn', 'createdAt', 'recordId'])
    .orderBy(sql`occurred_on desc, created_at desc, record_id desc`)
    .limit(sql.lit(PAGE_QUERY_LIMIT));
  if (kind) query = query.where('recordKind', '=', kind);
  if (cursor) {
    query = query
      .where('occurredOn', '<=', cursor.date)
      .where(sql<boolean>`(occurred_on, created_at, record_id) < (${cursor.date}, ${cursor.createdAt}, ${cursor.id})`);
  }
  return (await query.execute()).map(({ recordId }) => recordId);
}

/** The records among `ids` that the caller may see, newest first. */
export function listRecords(transaction: Database, ids: string[]): Promise<ActivityRecord[]> {
  const records = transaction
    .selectFrom('activityEntries')
    .distinctOn('recordId')
    .select(['recordId', 'recordKind', 'occurredOn', 'amountInr', 'points', 'voidedBy', 'voidReason', 'createdAt'])
    .select([
      sql`case when is_author then member_id else counterpart_id end`.as('authorId'),
      sql`case when is_author then counterpart_id else member_id end`.as('otherPartyId'),
    ])
    .where(sql<boolean>`record_id = any(${ids})`)
    .where(isLiveOrVoided);

  return transaction
    .selectFrom(records.as('records'))
    .select(['recordId as id', 'occurredOn', 'amountInr', 'points', 'voidReason', 'createdAt'])
    .select([
      sql<ActivityRecord['kind']>`record_kind`.as('kind'),
      selectMemberSummary('records.authorId').as('author'),
      selectMemberSummary('records.otherPartyId').as('counterpart'),
      sql<string | null>`(select full_name from members where id = voided_by)`.as('voidedByName'),
    ])
    .orderBy(sql`occurred_on desc, created_at desc, record_id desc`)
    .execute();
}
