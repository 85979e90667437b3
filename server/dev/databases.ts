import { randomBytes } from 'node:crypto';

import pg from 'pg';

export const DEV_DATABASE_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/mandali_dev';

/** The address of a database that does not exist yet, on the same PostgreSQL server as the dev database. */
export function createTemporaryDatabaseUrl(purpose: string): string {
  return replaceDatabaseName(DEV_DATABASE_URL, `mandali_${purpose}_${randomBytes(6).toString('hex')}`);
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Creates the database unless it exists, as a copy of `templateUrl` when that is given. */
export function ensureDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const template = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  return useMaintenanceClient(databaseUrl, async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount) return;
    await client.query(
      `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)} encoding 'UTF8'`,
    );
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return useMaintenanceClient(databaseUrl, async (client) => {
    await client.query(`drop database if exists ${pg.escapeIdentifier(getDatabaseName(databaseUrl))}`);
  });
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function useMaintenanceClient(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<void>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 15_000,
  });
  await client.connect();
  try {
    await callback(client);
  } finally {
    await client.end();
  }
}
