import { once } from 'node:events';
import { Agent, createServer } from 'node:http';

import { runOnce } from 'graphile-worker';
import { CompiledQuery } from 'kysely';
import supertest from 'supertest';
import { inject, vi } from 'vitest';

import { createTemporaryDatabaseUrl, dropDatabase, ensureDatabase } from '../dev/databases.js';
import { createDevConfig } from '../dev/devApp.js';
import { startFakeSmtpServer } from '../dev/fakeSmtpServer.js';
import { createApp } from '../src/app.js';
import { createDatabase } from '../src/database/connection.js';
import { runMemberTransaction } from '../src/database/transactions.js';
import { createDependencies } from '../src/dependencies.js';
import { jobs } from '../src/features/index.js';
import { createWorkerOptions } from '../src/jobs/worker.js';
import { createLogger } from '../src/logger.js';

const JOB_RESULT_TIMEOUT_MS = 10_000;

const httpAgent = new Agent({ keepAlive: true });

export let dependencies;
/** Connected as the schema owner, for set-up and assertions. */
export let database;
export let logLines;
let sentMail;
let server;

/** Starts the app on a new database and SMTP stand-in, and points this module at them. Returns the teardown function. */
export async function startTestServer() {
  const databaseUrl = createTemporaryDatabaseUrl('test');
  await ensureDatabase(databaseUrl, inject('templateUrl'));

  logLines = [];
  sentMail = [];
  const smtpServer = await startFakeSmtpServer((mail) => sentMail.push(mail));
  dependencies = createDependencies(
    { ...createDevConfig(databaseUrl, smtpServer.url), TRUST_PROXY: 'loopback' },
    createLogger('info', { write: (line) => logLines.push(line) }),
  );
  database = createDatabase(dependencies.pool);
  // Without an idle timeout, the server never closes a connection just as the client reuses it.
  server = createServer({ keepAliveTimeout: 0 }, createApp(dependencies)).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return async () => {
    await once(server.close(), 'close');
    await smtpServer.close();
    await dependencies.pool.end();
    await dropDatabase(databaseUrl);
  };
}

/** An HTTP client that arrives through the TLS proxy, signed in when `accessToken` is given. */
export function createClient(accessToken = undefined) {
  const client = supertest
    .agent(server)
    .use((request) => request.agent(httpAgent))
    .set('X-Forwarded-Proto', 'https');
  return accessToken ? client.set('Authorization', `Bearer ${accessToken}`) : client;
}

/** Matches the error with which PostgreSQL refuses a statement under a grant, a policy or a guard trigger. */
export const PRIVILEGE_ERROR = { code: '42501' };

/** Runs SQL directly, with the database permissions of `member`. */
export function queryAsMember(member, text, parameters = []) {
  return runMemberTransaction(dependencies.pool, member.id, ({ transaction }) =>
    transaction.executeQuery(CompiledQuery.raw(text, parameters)),
  );
}

export async function runQueuedJobs() {
  await runOnce(createWorkerOptions(jobs, dependencies));
  // runOnce does not wait until the last job's result is recorded.
  const lockedJobsQuery = 'select from graphile_worker.jobs where locked_at is not null';
  await vi.waitUntil(
    async () => (await dependencies.pool.query(lockedJobsQuery)).rowCount === 0,
    JOB_RESULT_TIMEOUT_MS,
  );
}

export function listSentMail(email) {
  return sentMail.filter((mail) => mail.to === email);
}

/** Runs the jobs that are waiting out their backoff. */
export async function retryFailedJobs() {
  await dependencies.pool.query(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())',
  );
  await runQueuedJobs();
}
