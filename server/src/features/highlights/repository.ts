import { sql, type Insertable, type Updateable } from 'kysely';

import type { Database } from '../../database/connection.js';
import type { Highlights } from '../../database/schema.generated.js';
import type { RequestContext, SystemTransaction } from '../../database/transactions.js';
import { PAGE_QUERY_LIMIT } from '../../http/pagination.js';
import { HIGHLIGHT_COLUMNS, isHighlightInState } from './expressions.js';
import type { Highlight, HighlightListQuery, HighlightState } from './schemas.js';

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

/** Live and scheduled highlights run from the earliest end date, and the others from the latest. */
export function listHighlights(
  transaction: Database,
  chapterId: string,
  state: HighlightState,
  cursor: HighlightListQuery['cursor'],
): Promise<Highlight[]> {
  const direction = state === 'live' || state === 'scheduled' ? 'asc' : 'desc';
  let query = selectHighlights(transaction).where(isHighlightInState(chapterId, state));
  if (cursor) {
    query = query.where(sql`(ends_on, id)`, direction === 'asc' ? '>' : '<', sql`(${cursor.endsOn}, ${cursor.id})`);
  }
  return query.orderBy('endsOn', direction).orderBy('id', direction).limit(sql.lit(PAGE_QUERY_LIMIT)).execute();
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
