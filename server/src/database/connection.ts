import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import type { DB } from './schema.generated.js';

export type Database = Kysely<DB>;

const POOL_SIZE = 15;
/** Longer than pg's 10 seconds, because a new connection has to plan every statement again. */
const IDLE_TIMEOUT_MS = 180_000;
/** Bounds PostgreSQL's memory for prepared statements. Statements past it are planned on each call. */
const MAX_PREPARED_STATEMENTS = 500;
const MAX_PREPARED_PARAMETERS = 50;

const statementNames = new Map<string, string>();

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const types = new pg.TypeOverrides();
  // pg's default turns a date into a Date at the process's local midnight.
  types.setTypeParser(pg.types.builtins.DATE, (value) => value);
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (value) => new Date(value).toISOString());
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: 30_000,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    types,
  });
  // Without these listeners a dropped connection, idle or in use, would end the process.
  const logError = (error: Error): void => logger.warn({ err: error }, 'database connection failed');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  const dialect = new PostgresDialect({
    pool: { connect: async () => wrapClient(await pool.connect()), end: () => pool.end() },
  });
  return new Kysely<DB>({ dialect, plugins: [new CamelCasePlugin()] });
}

/**
 * Names each parameterised statement, so that a connection plans it once: under row-level security,
 * planning costs more than execution. For a multi-statement string it returns the last result.
 */
function wrapClient(client: pg.PoolClient): PostgresPoolClient {
  const query = async (text: string, values: unknown[]) => {
    const result = await client.query({ name: getStatementName(text, values.length), text, values });
    return Array.isArray(result) ? result.at(-1) : result;
  };
  return { query, release: (destroy) => client.release(destroy) } as PostgresPoolClient;
}

function getStatementName(text: string, parameterCount: number): string | undefined {
  if (parameterCount === 0 || parameterCount > MAX_PREPARED_PARAMETERS) return undefined;
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}
