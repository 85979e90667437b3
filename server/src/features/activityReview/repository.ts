import { sql } from 'kysely';

import type { Database } from '../../database/connection.js';
import { PAGE_QUERY_LIMIT } from '../../http/pagination.js';
import { selectMemberSummary } from '../members/expressions.js';
import type { ActivityRecord, ActivityRecordListQuery } from './schemas.js';

/** Either party's entry describes the whole record. */
function selectRecords(transaction: Database, entries: 'activityEntries' | 'chapterEntries') {
  const parties = sql`(select
    case when is_author then member_id else counterpart_id end as author_id,
    case when is_author then counterpart_id else member_id end as other_party_id)`;
  return transaction
    .selectFrom(entries)
    .crossJoinLateral(parties.as('parties'))
    .select(['recordId as id', 'occurredOn', 'amountInr', 'points', 'voidReason', 'createdAt'])
    .select([
      sql<ActivityRecord['kind']>`record_kind`.as('kind'),
      selectMemberSummary('authorId').as('author'),
      selectMemberSummary('otherPartyId').as('counterpart'),
      sql<string | null>`(select full_name from members where id = voided_by)`.as('voidedByName'),
    ]);
}

export function listRecords(
  transaction: Database,
  { chapterId, kind, cursor }: ActivityRecordListQuery,
): Promise<ActivityRecord[]> {
  let query = selectRecords(transaction, 'chapterEntries').where('chapterId', '=', chapterId);
  if (kind) query = query.where('recordKind', '=', kind);
  if (cursor) {
    query = query.where(
      sql<boolean>`(occurred_on, created_at, record_id) < (${cursor.date}, ${cursor.createdAt}, ${cursor.id})`,
    );
  }
  return query
    .distinctOn(['occurredOn', 'createdAt', 'recordId'])
    .orderBy(sql`occurred_on desc, created_at desc, record_id desc`)
    .limit(sql.lit(PAGE_QUERY_LIMIT))
    .execute();
}

/**
 * Finds a voided record, but not one that its author deleted. A client can give records of different kinds one id,
 * so a live record takes precedence, and each can be voided in turn.
 */
export function findRecord(transaction: Database, id: string): Promise<ActivityRecord | undefined> {
  return selectRecords(transaction, 'activityEntries')
    .where('recordId', '=', id)
    .where(sql<boolean>`(deleted_at is null or voided_by is not null)`)
    .orderBy(sql`voided_by is not null`)
    .limit(sql.lit(1))
    .executeTakeFirst();
}
