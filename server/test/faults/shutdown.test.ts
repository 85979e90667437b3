import { expect, it, onTestFinished } from 'vitest';

import { createChapterMembers } from '../fixtures.js';
import { buildReferral } from '../referralFixtures.js';
import { dependencies } from '../testServer.js';
import { postJson, startServerProcess } from './serverProcess.js';

const POLLING = { timeout: 20_000 };

async function countBlockedQueries() {
  const { rowCount } = await dependencies.pool.query(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount;
}

it('finishes a request in flight on SIGTERM, and then exits cleanly', async () => {
  const [giver, receiver] = await createChapterMembers({}, {});
  const accessToken = dependencies.tokenSigner.signAccessToken({ ...giver, memberId: giver.id });
  const server = await startServerProcess();
  const lockHolder = await dependencies.pool.connect();
  onTestFinished(() => lockHolder.release(true));
  await lockHolder.query('begin; lock table referrals');
  const response = postJson(`${server.url}/referrals`, buildReferral(receiver), accessToken);
  await expect.poll(countBlockedQueries, POLLING).toBeGreaterThan(0);

  server.child.kill('SIGTERM');
  await expect.poll(() => fetch(`${server.url}/health`).catch(() => 'refused'), POLLING).toBe('refused');
  await lockHolder.query('commit');

  expect((await response).status).toBe(201);
  expect(await server.exit).toEqual([0, null]);
});

it('exits with code 1 when its worker cannot record a finished job', async () => {
  await dependencies.pool.query(`
    create function raise_error() returns trigger language plpgsql as 'begin raise exception ''injected fault''; end';
    create trigger fail_completion before delete on graphile_worker._private_jobs execute function raise_error()`);
  onTestFinished(() => dependencies.pool.query('drop function raise_error cascade'));
  const server = await startServerProcess();

  await dependencies.pool.query(`select graphile_worker.add_job('deleteUnusedImages')`);

  expect(await server.exit).toEqual([1, null]);
});
