import { sql, type Insertable, type Updateable } from 'kysely';

import type { Database } from '../../database/connection.js';
import type { Highlights } from '../../database/schema.generated.js';
import type { RequestContext, SystemTransaction } from '../../database/transactions.js';
import { PAGE_QUERY_LIMIT } from '../../http/pagination.js';
import { HIGHLIGHT_COLUMNS, isHighlightInState } from './expressions.js';
import type { Highlight, HighlightListQuery, HighlightState } from './schemas.js';

export const SORT_ORDERS = {
  live: { dateColumn: 'endsOn', direction: 'asc' },
  scheduled: { dateColumn: 'startsOn', direction: 'asc' },
  ended: { dateColumn: 'endsOn', direction: 'desc' },
  off: { dateColumn: 'endsOn', direction: 'desc' },
} as const;

function selectHighlights(transaction: Database) {
  return transaction.selectFrom('highlights').select(HIGHLIGHT_COLUMNS);
}

/** Includes a deleted highlight. */
export function findOwnHighlight({ transaction, caller }: RequestContext, id: string): Promise<Highlight | undefined> {
  return selectHighlights(transaction).where('id', '=', id).where('createdBy', '=', caller.id).executeTakeFirst();
}

export async function findChapterId(system: SystemTransaction, id: string): Promise<string | undefined> {
  const highlight = await system.selectFrom('highlights').select('chapterId').where('id', '=', id).executeTakeFirst();
  return highlight?.chapterId;
}

export function listHighlights(
  transaction: Database,
  chapterId: string,
  state: HighlightState,
  cursor: HighlightListQuery['cursor'],
): Promise<Highlight[]> {
  const { dateColumn, direction } = SORT_ORDERS[state];
  let query = selectHighlights(transaction).where(isHighlightInState(chapterId, state));
  if (cursor) {
    const sortKey = sql`(${sql.ref(dateColumn)}, id)`;
    query = query.where(sortKey, direction === 'asc' ? '>' : '<', sql`(${cursor.date}, ${cursor.id})`);
  }
  return query.orderBy(dateColumn, direction).orderBy('id', direction).limit(sql.lit(PAGE_QUERY_LIMIT)).execute();
}

export async function insertHighlight(transaction: Database, highlight: Insertable<Highlights>): Promise<void> {
  await transaction.insertInto('highlights').values(highlight).execute();
}

/** Returns undefined for a deleted highlight. */
export function updateHighlight(
  transaction: Database,
  id: string,
  changes: Updateable<Highlights>,
): Promise<Highlight | undefined> {
  return transaction
    .updateTable('highlights')
    .set(changes)
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .returning(HIGHLIGHT_COLUMNS)
    .executeTakeFirst();
}
