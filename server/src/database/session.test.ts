import { EventEmitter, once } from 'node:events';
import { setImmediate } from 'node:timers/promises';

import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { insertChapter } from '../../test/factories.js';
import { database, dependencies } from '../../test/testServer.js';
import { runPipelined } from './pipeline.js';
import { runSystemTransaction } from './transactions.js';

const runInTransaction = (callback) => runSystemTransaction(dependencies.pool, callback);
const divideByZero = (system) => sql`select 1 / 0`.execute(system);
const selectValue = async (system, value) => (await sql`select ${value}::text as value`.execute(system)).rows[0].value;

describe('a transaction', () => {
  it('runs again after PostgreSQL aborts it to end a deadlock', async () => {
    const barrier = new EventEmitter();
    let attemptCount = 0;
    const takeLocks = (firstKey, secondKey) =>
      runInTransaction(async (system) => {
        await sql`select pg_advisory_xact_lock(${firstKey})`.execute(system);
        attemptCount += 1;
        if (attemptCount === 1) await once(barrier, 'open');
        else barrier.emit('open');
        await sql`select pg_advisory_xact_lock(${secondKey})`.execute(system);
      });

    await Promise.all([takeLocks(1, 2), takeLocks(2, 1)]);

    expect(attemptCount).toBe(3);
  });

  it('fails when its callback ignores a failed statement', async () => {
    const transaction = runInTransaction((system) => divideByZero(system).catch(() => undefined));

    await expect(transaction).rejects.toThrow('COMMIT rolled back');
  });

  it('refuses a statement once it has ended', async () => {
    const { system } = await runInTransaction(async (system) => ({ system }));

    await expect(selectValue(system, 'late')).rejects.toThrow('after its transaction had ended');
  });
});

describe('runPipelined', () => {
  it('lets a statement read what an earlier one wrote', async () => {
    const [chapter, match] = await runInTransaction((system) =>
      runPipelined([
        insertChapter(system, { name: 'Pipelined' }),
        system.selectFrom('chapters').select('id').where('name', '=', 'Pipelined').executeTakeFirst(),
      ]),
    );

    expect(match).toEqual({ id: chapter.id });
  });

  it('rolls back the earlier statements when a later one fails', async () => {
    await expect(
      runInTransaction((system) => runPipelined([insertChapter(system, { name: 'Undone' }), divideByZero(system)])),
    ).rejects.toThrow('division by zero');

    expect(await database.selectFrom('chapters').select('id').where('name', '=', 'Undone').execute()).toEqual([]);
  });

  it('throws the error of the failed operation, although the ones that it aborted reject sooner', async () => {
    const throwDelayedError = (system) =>
      divideByZero(system).catch(async () => {
        await setImmediate();
        throw new Error('mapped error');
      });
    const selectTwoValues = (system) => selectValue(system, 'first').then(() => selectValue(system, 'second'));

    const transaction = runInTransaction((system) =>
      runPipelined([selectTwoValues(system), throwDelayedError(system), selectValue(system, 'third')]),
    );

    await expect(transaction).rejects.toThrow('mapped error');
  });

  it('prepares a statement again when its first use was aborted', async () => {
    const selectLength = (system) => sql`select char_length(${'abc'}) as length`.execute(system);
    await expect(
      runInTransaction((system) => runPipelined([divideByZero(system), selectLength(system)])),
    ).rejects.toThrow('division by zero');

    const { rows } = await runInTransaction(selectLength);

    expect(rows).toEqual([{ length: 3 }]);
  });
});
