import { createIdConflictError } from '../http/errors.js';
import { acquireAdvisoryLock } from './locks.js';
import { runPipelined } from './pipeline.js';
import type { RequestContext } from './transactions.js';

interface CreateSteps<Record, Prepared> {
  /** The client-generated id. */
  id: string;
  /** Finds the caller's own record with this id, even if it has since been deleted. */
  findOwn(): Promise<Record | undefined>;
  /** Validates the input, and reads what `create` needs. It runs for a replay too, so it must write nothing. */
  prepare?(): Promise<Prepared>;
  /** Inserts the record, scores it and notifies. */
  create(prepared: Prepared): Promise<unknown>;
}

/**
 * Makes a create idempotent: a replayed id returns the first record before any other rule applies.
 * An id that belongs to another author violates the primary key, which is reported as a 409.
 */
export async function createOnce<Record, Prepared = undefined>(
  { transaction }: RequestContext,
  { id, findOwn, prepare, create }: CreateSteps<Record, Prepared>,
): Promise<Record> {
  const [, existing, [preparation]] = await runPipelined([
    // Concurrent replays wait here, and then find the committed record.
    acquireAdvisoryLock(transaction, id),
    findOwn(),
    Promise.allSettled([prepare?.()]),
  ]);
  if (existing) return existing;
  if (preparation.status === 'rejected') throw preparation.reason;

  await create(preparation.value as Prepared);
  const created = await findOwn();
  if (!created) throw createIdConflictError();
  return created;
}
