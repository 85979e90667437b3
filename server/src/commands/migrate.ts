import { databaseConfigSchema, loadConfig } from '../config.js';
import { migrateDatabase } from '../database/migrations.js';

const appliedNames = await migrateDatabase(loadConfig(databaseConfigSchema).DATABASE_URL);
console.log(appliedNames.length > 0 ? `Applied ${appliedNames.join(', ')}.` : 'The database is up to date.');
