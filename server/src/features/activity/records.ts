import { sql } from 'kysely';

import type { Database } from '../../database/connection.js';
import { runPipelined } from '../../database/pipeline.js';
import type { SystemTransaction } from '../../database/transactions.js';

type ActivityTable = 'referrals' | 'thankYouNotes' | 'oneToOnes' | 'inductions';

export interface VoidDetails {
  voidedBy: string;
  voidReason: string;
}

/**
 * Locks the record until the transaction ends, and then reads it with `readRecord`, in the same round trip.
 * A row that the caller may not update is not locked.
 */
export async function readWithLock<Result>(
  transaction: Database,
  table: ActivityTable | 'testimonials',
  id: string,
  readRecord: (transaction: Database, id: string) => Promise<Result>,
): Promise<Result> {
  const lock = transaction.selectFrom(table).select('id').where('id', '=', id).forNoKeyUpdate();
  const [, record] = await runPipelined([lock.execute(), readRecord(transaction, id)]);
  return record;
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
