import { fileURLToPath } from 'node:url';

import { generate, PostgresDialect } from 'kysely-codegen';

import { createTemporaryDatabaseUrl, dropDatabase, ensureDatabase } from '../dev/databases.js';
import { migrateDatabase } from '../src/database/migrations.js';

const OUTPUT_PATH = fileURLToPath(new URL('../src/database/schema.generated.ts', import.meta.url));

/** PostgreSQL reports every column of a view as nullable. In the views named here, only these are. */
const NULLABLE_VIEW_COLUMNS: Record<string, string[]> = {
  member_profiles: [
    'email',
    'phone',
    'photo_url',
    'website',
    'invited_at',
    'profile_completed_at',
    'access_revoked_at',
    'anonymised_at',
  ],
  activity_entries: ['amount_inr', 'deleted_at', 'voided_by', 'void_reason'],
  chapter_entries: ['amount_inr', 'voided_by', 'void_reason'],
};

const databaseUrl = createTemporaryDatabaseUrl('codegen');
await ensureDatabase(databaseUrl);
const dialect = new PostgresDialect({ dateParser: 'string' });
const database = await dialect.introspector.connect({ connectionString: databaseUrl, dialect });
try {
  await migrateDatabase(databaseUrl);
  await generate({
    db: database,
    dialect,
    outFile: OUTPUT_PATH,
    camelCase: true,
    includePattern: 'public.*',
    // No query in src/ reads these.
    excludePattern: 'public.(pgmigrations|all_activity_entries|all_chapter_entries|chapter_entry_sources)',
    // These match the type parsers in src/database/pool.ts.
    typeMapping: { timestamptz: 'string', numeric: 'string', int8: 'number' },
    postprocess: async ({ metadata }) => {
      for (const table of metadata.tables) {
        const nullableColumns = NULLABLE_VIEW_COLUMNS[table.name];
        if (!nullableColumns) continue;
        for (const column of table.columns) column.isNullable = nullableColumns.includes(column.name);
      }
      return metadata;
    },
  });
} finally {
  await database.destroy();
  await dropDatabase(databaseUrl);
}
