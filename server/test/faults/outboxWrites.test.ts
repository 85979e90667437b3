import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import express from 'express';
import { createDecoder, createSigner } from 'fast-jwt';
import { expect, it, onTestFinished } from 'vitest';

import { createSession } from '../authFixtures.js';
import { createChapterMembers, getDateFromToday, getPoints } from '../fixtures.js';
import { buildReferral } from '../referralFixtures.js';
import { dependencies } from '../testServer.js';
import { postJson, SERVER_APPLICATION_NAME, startServerProcess } from './serverProcess.js';

const MEMBER_COUNT = 8;
const WRITES_PER_MEMBER = 125;
const MAX_ATTEMPTS = 50;
const DROPPED_RESPONSE_INTERVAL = 11;
const CONNECTION_CUT_INTERVAL = 150;
const TOKEN_EXPIRY_INTERVAL = 40;
const SERVER_KILL_REQUEST = 700;
const SERVER_REMOVAL_REQUEST = 760;

/** Each member writes to the next: 42 referrals, 42 notes of ₹30,000 and 41 1-to-1s. */
function buildWrites(partner) {
  return Array.from({ length: WRITES_PER_MEMBER }, (_, index) =>
    [
      { path: '/referrals', body: buildReferral(partner) },
      { path: '/thanks', body: { id: randomUUID(), toMemberId: partner.id, amountInr: '30000', note: 'Thanks' } },
      {
        path: '/one-to-ones',
        body: {
          id: randomUUID(),
          withMemberId: partner.id,
          date: getDateFromToday({ days: -index }),
          mode: 'virtual',
          topics: 'Exports',
        },
      },
    ].at(index % 3),
  );
}

/** A load balancer over `servers` that injects faults as it counts requests. */
async function startFaultyProxy(servers) {
  let requestCount = 0;
  const proxy = express()
    .use(express.json(), async (request, response) => {
      requestCount += 1;
      const requestNumber = requestCount;
      const accessToken = request.get('Authorization').replace('Bearer', '').trim();
      const forwarding = postJson(servers[requestNumber % servers.length].url + request.path, request.body, accessToken)
        .then(async (upstream) => ({ status: upstream.status, body: await upstream.json() }))
        .catch(() => ({ status: 502 }));

      if (requestNumber === SERVER_KILL_REQUEST) servers[0].child.kill('SIGKILL');
      if (requestNumber === SERVER_REMOVAL_REQUEST) servers.shift();
      if (requestNumber % CONNECTION_CUT_INTERVAL === 0) await cutDatabaseConnections();
      const { status, body } = await forwarding;
      if (requestNumber % DROPPED_RESPONSE_INTERVAL === 0) request.socket.destroy();
      else response.status(status).json(body);
    })
    .listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  onTestFinished(() => proxy.close().closeAllConnections());
  return `http://127.0.0.1:${proxy.address().port}`;
}

function cutDatabaseConnections() {
  return dependencies.pool.query(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = $1',
    [SERVER_APPLICATION_NAME],
  );
}

function expireToken(accessToken) {
  return createSigner({ key: dependencies.config.JWT_SECRET })({ ...createDecoder()(accessToken), exp: 1 });
}

/** Follows the app's outbox: it retries until the write is accepted, and refreshes the tokens on a 401. */
async function sendUntilAccepted(proxyUrl, tokens, { path, body }) {
  const post = (url, json) => postJson(proxyUrl + url, json, tokens.accessToken).catch(() => ({ status: 0 }));
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
    const { status } = await post(path, body);
    if (status === 201) return;
    if (status === 401) {
      const refresh = await post('/auth/refresh', { refreshToken: tokens.refreshToken });
      expect(refresh.status).not.toBe(401);
      if (refresh.status === 200) Object.assign(tokens, await refresh.json());
    } else if (status >= 400 && status < 500) {
      throw new Error(`POST ${path} was refused with status ${status}`);
    }
    await delay(attempt * 5);
  }
  throw new Error(`POST ${path} was not accepted in ${MAX_ATTEMPTS} attempts`);
}

async function replayOutbox(proxyUrl, member, writes) {
  const tokens = await createSession(member);
  for (const [index, write] of writes.entries()) {
    if (index % TOKEN_EXPIRY_INTERVAL === 0) tokens.accessToken = await expireToken(tokens.accessToken);
    await sendUntilAccepted(proxyUrl, tokens, write);
  }
}

it('loses and doubles none of 1,000 writes under dropped responses, a killed server, cut connections and expired tokens', async () => {
  const members = await createChapterMembers(...Array.from({ length: MEMBER_COUNT }, () => ({})));
  const proxyUrl = await startFaultyProxy(await Promise.all([startServerProcess(), startServerProcess()]));

  await Promise.all(
    members.map((member, index) => replayOutbox(proxyUrl, member, buildWrites(members[(index + 1) % MEMBER_COUNT]))),
  );

  const { rows } = await dependencies.pool.query(`
    select (select count(*) from referrals) + (select count(*) from thank_you_notes) + (select count(*) from one_to_ones) as record_count,
      (select count(*) from notifications) as notification_count`);
  expect(rows).toEqual([{ record_count: 1000, notification_count: 1000 }]);
  expect(await Promise.all(members.map(getPoints))).toEqual(members.map(() => 42 * 10 + 42 * 3 + 2 * 41 * 5));
}, 180_000);
