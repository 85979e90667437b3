// Runs the real API on loopback with a temporary database, for the app's Jest and Playwright tests.
// The /fixtures routes let those tests arrange data. Options: --demo (seed the demo data), --static DIRECTORY.
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import express from 'express';

import { createTemporaryDatabaseUrl, dropDatabase, ensureDatabase } from '../dev/databases.js';
import { seedDemoData } from '../dev/demo/index.js';
import { createDevApp, createDevConfig } from '../dev/devApp.js';
import { extractSignInCode, startFakeSmtpServer } from '../dev/fakeSmtpServer.js';
import { createDatabase } from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { runSystemTransaction } from '../src/database/transactions.js';
import { createDependencies } from '../src/dependencies.js';
import { startSession } from '../src/features/auth/sessionService.js';
import { jobs } from '../src/features/index.js';
import { startWorker } from '../src/jobs/worker.js';
import { createLogger } from '../src/logger.js';
import { insertChapter, insertMember } from './factories.js';
import { waitForStableDate } from './stableDate.js';

const { values: options } = parseArgs({
  options: { static: { type: 'string' }, demo: { type: 'boolean' } },
});

const databaseUrl = createTemporaryDatabaseUrl('fixture');
await ensureDatabase(databaseUrl);
await migrateDatabase(databaseUrl);

const sentMail = [];
const smtpServer = await startFakeSmtpServer((mail) => sentMail.push({ ...mail, code: extractSignInCode(mail) }));
const dependencies = createDependencies(createDevConfig(databaseUrl, smtpServer.url), createLogger('error'));
const { pool, tokenSigner } = dependencies;
const database = createDatabase(pool);
if (options.demo) await seedDemoData(dependencies);
// A job that ran on its schedule would change the rows of whichever test was running at that minute.
const unscheduledJobs = jobs.map((job) => ({ ...job, schedule: undefined }));
const worker = await startWorker(unscheduledJobs, dependencies);

const fixtureHandlers = {
  chapter: (overrides) => insertChapter(database, overrides),
  member: (overrides) => insertMember(database, overrides),
  mail: ({ email }) => sentMail.filter((mail) => mail.to === email),
  sql: async ({ text, values }) => (await pool.query(text, values)).rows,
  stableDate: () => waitForStableDate(),
  async session({ email }) {
    const claims = await database
      .selectFrom('members')
      .select(['id as memberId', 'chapterId', 'role'])
      .where('email', '=', email)
      .executeTakeFirstOrThrow();
    return runSystemTransaction(pool, (system) => startSession(system, tokenSigner, claims));
  },
};

const app = express();
app.post('/fixtures/:name', express.json(), async (request, response) => {
  response.json((await fixtureHandlers[request.params.name](request.body)) ?? null);
});
if (options.static) app.use(express.static(options.static));
const server = app.use(createDevApp(dependencies)).listen(0, '127.0.0.1');
// A busy test process can reuse a connection just as the default five-second timeout closes it.
server.keepAliveTimeout = 120_000;
await once(server, 'listening');
process.send?.(`http://127.0.0.1:${server.address().port}`);

await Promise.race(['SIGTERM', 'SIGINT', 'disconnect'].map((event) => once(process, event)));
server.close().closeAllConnections();
await worker.stop();
await pool.end();
await dropDatabase(databaseUrl);
process.exit(0);
