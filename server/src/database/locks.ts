// Each lock lasts until the transaction ends.
import { sql } from 'kysely';

import type { Database } from './connection.js';

/** Makes the transactions that use the same `key` run one at a time. */
export async function acquireAdvisoryLock(transaction: Database, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
}

/**
 * Locks in id order, as the trigger on score_events does, so that the two cannot deadlock. A transaction that
 * changes several members over more than one statement calls this first.
 */
export async function lockMembers(transaction: Database, ids: string[]): Promise<void> {
  await sql`select from members where id = any(${ids}) order by id for no key update`.execute(transaction);
}

/**
 * Takes at once the stronger lock that an edit of a member's record needs. Upgrading from `lockMembers` would
 * deadlock with any write that references the member and then scores them.
 */
export async function lockMembersForEdit(transaction: Database, ids: string[]): Promise<void> {
  await sql`select from members where id = any(${ids}) order by id for update`.execute(transaction);
}
