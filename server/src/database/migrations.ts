import { fileURLToPath } from 'node:url';

import { Logger, runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const discardMessage = (): void => undefined;

/** Applies the job queue's migrations and up to `maxCount` of ours, and returns the names of those of ours. */
export async function migrateDatabase(databaseUrl: string, maxCount = Infinity): Promise<string[]> {
  await migrateJobQueue({ connectionString: databaseUrl, logger: new Logger(() => discardMessage) });
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    count: maxCount,
    migrationsTable: 'pgmigrations',
    singleTransaction: true,
    log: discardMessage,
  });
  return migrations.map((migration) => migration.name);
}
