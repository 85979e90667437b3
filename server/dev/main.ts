import { createDependencies } from '../src/dependencies.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { warmUpAssistant } from '../src/features/assistant/service.js';
import { jobs } from '../src/features/index.js';
import type { Mail } from '../src/gateways/mailSender.js';
import { startWorker } from '../src/jobs/worker.js';
import { createLogger } from '../src/logger.js';
import { describeDatabaseError } from './databaseErrors.js';
import { DEV_DATABASE_URL, ensureDatabase } from './databases.js';
import { seedDemoData } from './demo/index.js';
import { DEMO_LOGINS } from './demo/logins.js';
import { createDevApp, createDevConfig } from './devApp.js';
import { extractSignInCode, startFakeSmtpServer } from './fakeSmtpServer.js';

function printMail(mail: Mail): void {
  const code = extractSignInCode(mail);
  console.log(code ? `Sign-in code for ${mail.to}: ${code}` : `Mail to ${mail.to}: ${mail.subject}`);
}

try {
  await ensureDatabase(DEV_DATABASE_URL);
  await migrateDatabase(DEV_DATABASE_URL);
} catch (error) {
  console.error(describeDatabaseError(error, DEV_DATABASE_URL) ?? error);
  process.exit(1);
}

const smtpServer = await startFakeSmtpServer(printMail);
const config = createDevConfig(DEV_DATABASE_URL, smtpServer.url);
const dependencies = createDependencies(config, createLogger('warn'));
await seedDemoData(dependencies);
await startWorker(jobs, dependencies);

createDevApp(dependencies).listen(config.PORT, (error) => {
  if (error) {
    console.error(`The API cannot listen on port ${config.PORT}: ${error.message}`);
    process.exit(1);
  }
  console.log(`Mandali API: http://localhost:${config.PORT}\nDemo logins (each code is printed here):`);
  for (const [role, email] of Object.entries(DEMO_LOGINS)) console.log(`  ${email.padEnd(22)}${role}`);
  process.send?.('listening');
  warmUpAssistant(dependencies.logger);
});
