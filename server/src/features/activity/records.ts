import { sql } from 'kysely';

import type { Database } from '../../database/connection.js';
import type { SystemTransaction } from '../../database/transactions.js';

type ActivityTable = 'referrals' | 'thankYouNotes' | 'oneToOnes' | 'inductions';

export interface VoidDetails {
  voidedBy: string;
  voidReason: string;
}

/** Locks the record until the transaction ends. A row that the caller may not update is not locked. */
export async function lockRecord(
  transaction: Database,
  table: ActivityTable | 'testimonials',
  id: string,
): Promise<void> {
  await transaction.selectFrom(table).select('id').where('id', '=', id).forNoKeyUpdate().execute();
}

export async function isRecordDeleted(transaction: Database, table: ActivityTable, id: string): Promise<boolean> {
  const record = await transaction.selectFrom(table).select('deletedAt').where('id', '=', id).executeTakeFirst();
  return Boolean(record?.deletedAt);
}

export async function markRecordDeleted(transaction: Database, table: ActivityTable, id: string): Promise<void> {
  await transaction
    .updateTable(table)
    .set({ deletedAt: sql`now()` })
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow();
}

/** Marks the record as voided, which also locks it. Returns false when it was already deleted or voided. */
export async function markRecordVoided(
  system: SystemTransaction,
  table: ActivityTable,
  id: string,
  { voidedBy, voidReason }: VoidDetails,
): Promise<boolean> {
  const { numUpdatedRows } = await system
    .updateTable(table)
    .set({ deletedAt: sql`now()`, voidedBy, voidReason })
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}
