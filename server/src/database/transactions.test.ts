import { EventEmitter, once } from 'node:events';

import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { dependencies } from '../../test/testServer.js';
import { runSystemTransaction } from './transactions.js';

it('runs a transaction again after PostgreSQL aborts it to end a deadlock', async () => {
  const barrier = new EventEmitter();
  let attemptCount = 0;
  const takeLocks = (firstKey, secondKey) =>
    runSystemTransaction(dependencies.pool, async (system) => {
      await sql`select pg_advisory_xact_lock(${firstKey})`.execute(system);
      attemptCount += 1;
      if (attemptCount === 1) await once(barrier, 'open');
      else barrier.emit('open');
      await sql`select pg_advisory_xact_lock(${secondKey})`.execute(system);
    });

  await Promise.all([takeLocks(1, 2), takeLocks(2, 1)]);

  expect(attemptCount).toBe(3);
});
