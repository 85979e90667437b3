import { createIdConflictError } from '../http/errors.js';
import { acquireAdvisoryLock } from './locks.js';
import { runPipelined } from './pipeline.js';
import type { RequestContext } from './transactions.js';

interface CreateSteps<Record> {
  /** The client-generated id. */
  id: string;
  /** Finds the caller's own record with this id, even if it has since been deleted. */
  findOwn(): Promise<Record | undefined>;
  /** Validates and inserts the record, then scores and notifies. */
  create(): Promise<void>;
}

/**
 * Makes a create idempotent: a replayed id returns the first record before any other rule applies.
 * An id that belongs to another author violates the primary key, which is reported as a 409.
 */
export async function createOnce<Record>(
  { transaction }: RequestContext,
  { id, findOwn, create }: CreateSteps<Record>,
): Promise<Record> {
  // Concurrent replays wait here, and then find the committed record.
  const [, existing] = await runPipelined([acquireAdvisoryLock(transaction, id), findOwn()]);
  if (existing) return existing;

  await create();
  const created = await findOwn();
  if (!created) throw createIdConflictError();
  return created;
}
