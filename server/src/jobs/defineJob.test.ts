import { expect, it } from 'vitest';

import { beginTransaction } from '../../test/openTransaction.js';
import { createDatabase } from '../database/connection.js';
import { enqueueJobs } from './defineJob.js';

/** PostgreSQL keeps a statement's plan after its fifth run. */
const PLAN_CACHE_RUN_COUNT = 6;
const BACKLOG_SIZE = 1000;

it('queues a job without reading a backlog that grew after the queue was last analysed', async () => {
  const client = await beginTransaction();
  const enqueuePayloads = (count) => enqueueJobs(createDatabase(client), { name: 'unknownJob' }, Array(count).fill({}));
  const countReadRows = async () => {
    const { rows } = await client.query(`
      select sum(seq_tup_read + idx_tup_fetch)::integer as count from pg_stat_xact_user_tables
      where schemaname = 'graphile_worker'`);
    return rows[0].count;
  };
  await client.query('analyze');
  for (let runIndex = 0; runIndex < PLAN_CACHE_RUN_COUNT; runIndex += 1) await enqueuePayloads(1);
  await enqueuePayloads(BACKLOG_SIZE);
  const initialRowCount = await countReadRows();

  await enqueuePayloads(1);

  expect((await countReadRows()) - initialRowCount).toBeLessThan(BACKLOG_SIZE);
});
