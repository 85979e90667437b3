import { sql } from 'kysely';

import type { Database } from '../../database/connection.js';
import type { RequestContext } from '../../database/transactions.js';
import { PAGE_QUERY_LIMIT } from '../../http/pagination.js';
import { selectChapterMemberIds, selectMemberSummary } from '../members/expressions.js';
import type { ActivityRecord, ActivityRecordListQuery } from './schemas.js';

/** A voided record stays visible; one that its author deleted does not. */
const isLiveOrVoided = sql<boolean>`(deleted_at is null or voided_by is not null)`;

const newestFirst = sql`occurred_on desc, created_at desc, record_id desc`;

/** One entry for each record that the caller may see, newest first. Every column here is in the party indexes. */
function selectEntries(transaction: Database) {
  return transaction
    .selectFrom('activityEntries')
    .distinctOn(['occurredOn', 'createdAt', 'recordId'])
    .select(['recordId', 'recordKind', 'occurredOn', 'createdAt'])
    .where(isLiveOrVoided)
    .orderBy(newestFirst);
}

function selectRecords(transaction: Database, entries: ReturnType<typeof selectEntries>) {
  const details = sql<Pick<ActivityRecord, 'amountInr' | 'points' | 'voidReason'>>`(
    select amount_inr, points, voided_by, void_reason,
      case when is_author then member_id else counterpart_id end as author_id,
      case when is_author then counterpart_id else member_id end as other_party_id
    from activity_entries where record_id = entry.record_id and record_kind = entry.record_kind limit 1)`;

  return transaction
    .selectFrom(entries.as('entry'))
    .crossJoinLateral(details.as('details'))
    .select(['recordId as id', 'occurredOn', 'amountInr', 'points', 'voidReason', 'createdAt'])
    .select([
      sql<ActivityRecord['kind']>`record_kind`.as('kind'),
      selectMemberSummary('details.authorId').as('author'),
      selectMemberSummary('details.otherPartyId').as('counterpart'),
      sql<string | null>`(select full_name from members where id = voided_by)`.as('voidedByName'),
    ])
    .orderBy(newestFirst);
}

/** One page of the chapter's records. `memberDayCount` divided by the number of members limits how far back it looks. */
export function listRecords(
  { transaction, caller }: RequestContext,
  { chapterId, kind, cursor }: ActivityRecordListQuery,
  memberDayCount?: number,
): Promise<ActivityRecord[]> {
  const memberIds = sql`array(${selectChapterMemberIds(chapterId)})`;
  let entries = selectEntries(transaction)
    .where(sql<boolean>`member_id = any(${memberIds})`)
    .limit(sql.lit(PAGE_QUERY_LIMIT));
  if (memberDayCount) {
    const dayCount = sql`${memberDayCount} / greatest(1, cardinality(${memberIds}))`;
    entries = entries.where(
      'occurredOn',
      '>=',
      sql<string>`(select ${cursor?.date ?? caller.today}::date - ${dayCount})`,
    );
  }
  if (kind) entries = entries.where('recordKind', '=', kind);
  if (cursor) {
    entries = entries
      .where('occurredOn', '<=', cursor.date)
      .where(sql<boolean>`(occurred_on, created_at, record_id) < (${cursor.date}, ${cursor.createdAt}, ${cursor.id})`);
  }
  return selectRecords(transaction, entries).execute();
}

export function findRecord(transaction: Database, id: string): Promise<ActivityRecord | undefined> {
  return selectRecords(transaction, selectEntries(transaction).where('recordId', '=', id)).executeTakeFirst();
}
