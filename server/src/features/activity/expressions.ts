import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';

import type { EntryKind } from '../../database/schema.generated.js';
import { PAGE_QUERY_LIMIT } from '../../http/pagination.js';
import { getPeriodStart } from './rules.js';
import type { ActivityListQuery } from './schemas.js';

export const editDeadline = sql<string>`get_edit_deadline(created_at)`;

/** An aggregate over `activity_entries` or `chapter_entries`. */
export function countEntries(kind: EntryKind): RawBuilder<number> {
  return sql<number>`count(*) filter (where kind = ${sql.lit(kind)})`;
}

/** An aggregate over `activity_entries` or `chapter_entries`. */
export function sumAmounts(kind: EntryKind): RawBuilder<string> {
  return sql<string>`coalesce(sum(amount_inr) filter (where kind = ${sql.lit(kind)}), 0.00)`;
}

/** Restricts a single-table `query` to one page of a period, newest first by `dateColumn`. */
export function selectActivityPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  dateColumn: 'occurredOn' | 'date',
  today: string,
  { period, cursor }: ActivityListQuery,
): SelectQueryBuilder<Schema, Table, Row> {
  const date = sql.ref(dateColumn);
  const periodStart = getPeriodStart(today, period);
  let pageQuery = query.orderBy(sql`${date} desc, created_at desc, id desc`).limit(sql.lit(PAGE_QUERY_LIMIT));
  if (periodStart) pageQuery = pageQuery.where(sql<boolean>`${date} >= ${periodStart}`);
  if (cursor) {
    pageQuery = pageQuery.where(
      sql<boolean>`(${date}, created_at, id) < (${cursor.date}, ${cursor.createdAt}, ${cursor.id})`,
    );
  }
  return pageQuery;
}
