import pg from 'pg';

const IN_FAILED_TRANSACTION = '25P02';

/**
 * `Promise.all` for the operations of one transaction. The statements that they start before their first `await`
 * share a round trip, and PostgreSQL runs those in the order given. Later statements have no order among operations.
 *
 * It waits for every operation, and then throws the error of the first one that failed for a reason of its own.
 */
export async function runPipelined<Operations extends readonly unknown[] | []>(
  operations: Operations,
): Promise<{ -readonly [Index in keyof Operations]: Awaited<Operations[Index]> }> {
  for (const outcome of await Promise.allSettled(operations)) {
    if (outcome.status === 'rejected' && !isFailedTransactionError(outcome.reason)) throw outcome.reason;
  }
  return Promise.all(operations);
}

/** After one statement fails, PostgreSQL refuses all the others of the transaction. */
function isFailedTransactionError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === IN_FAILED_TRANSACTION;
}
