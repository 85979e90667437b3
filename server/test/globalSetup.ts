import { createTemporaryDatabaseUrl, dropDatabase, ensureDatabase } from '../dev/databases.js';
import { migrateDatabase } from '../src/database/migrations.js';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const templateUrl = createTemporaryDatabaseUrl('template');
  await ensureDatabase(templateUrl);
  await migrateDatabase(templateUrl);
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
