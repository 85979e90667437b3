import { onTestFinished, vi } from 'vitest';

import { dependencies } from './testServer.js';

const BLOCKING_TIMEOUT_MS = 10_000;

/** A connection of the schema owner inside a transaction, which is rolled back unless the test commits it. */
export async function beginTransaction() {
  const client = await dependencies.pool.connect();
  onTestFinished(() => client.query('rollback').then(() => client.release()));
  await client.query('begin');
  return client;
}

/** Waits until another connection waits for a lock that `client` holds. */
export async function waitUntilBlocking(client) {
  const query = 'select from pg_locks where not granted and pg_backend_pid() = any (pg_blocking_pids(pid))';
  await vi.waitUntil(async () => (await client.query(query)).rowCount > 0, BLOCKING_TIMEOUT_MS);
}
