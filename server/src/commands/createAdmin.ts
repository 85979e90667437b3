import { parseArgs } from 'node:util';

import { z } from 'zod';

import { databaseConfigSchema, loadConfig } from '../config.js';
import { createPool } from '../database/pool.js';
import { runSystemTransaction } from '../database/transactions.js';
import { chapterDetailsShape } from '../features/chapters/schemas.js';
import { createSuperAdmin, type SuperAdminSetup } from '../features/chapters/setupService.js';
import { memberFieldSchemas } from '../features/members/schemas.js';
import { createLogger } from '../logger.js';

const USAGE = 'Usage: npm run create-admin -- --email EMAIL --name NAME --chapter CHAPTER --city CITY';
/** What PostgreSQL reports when the tables, or the roles, do not exist yet. */
const UNMIGRATED_ERROR_CODES = ['42P01', '22023'];

const setupSchema = z.object({
  email: memberFieldSchemas.email,
  name: memberFieldSchemas.fullName,
  chapter: chapterDetailsShape.name,
  city: chapterDetailsShape.city,
});

function parseSetup(): SuperAdminSetup {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({ options: { email: text, name: text, chapter: text, city: text } });
  const result = setupSchema.safeParse(values);
  if (result.success) return result.data;
  throw new Error(
    [...result.error.issues.map(({ path, message }) => `--${path.join()}: ${message}`), USAGE].join('\n'),
  );
}

function describeError({ code = '', message }: NodeJS.ErrnoException): string {
  if (code === '') return message;
  if (code.startsWith('ERR_PARSE_ARGS')) return `${message}\n${USAGE}`;
  if (UNMIGRATED_ERROR_CODES.includes(code)) return 'The database is not migrated. Run "npm run migrate" first.';
  return `PostgreSQL at DATABASE_URL failed: ${message || code}`;
}

const pool = createPool(loadConfig(databaseConfigSchema).DATABASE_URL, createLogger('warn'));
try {
  const setup = parseSetup();
  const isCreated = await runSystemTransaction(pool, (system) => createSuperAdmin(system, setup));
  console.log(
    isCreated
      ? `Created a Super Admin in ${setup.chapter}. Sign in to the app as ${setup.email}, then check Admin > Meeting settings.`
      : `${setup.email} is already a Super Admin. Nothing was changed.`,
  );
} catch (error) {
  console.error(describeError(error as Error));
  process.exitCode = 1;
} finally {
  await pool.end();
}
