import pg from 'pg';
import type { Logger } from 'pino';

const POOL_SIZE = 15;
/** Longer than pg's 10 seconds, because a new connection has to plan every statement again. */
const IDLE_TIMEOUT_MS = 180_000;
/**
 * `toIsoTimestamp` requires UTC. JIT compilation takes longer than any query here, and the default random_page_cost
 * assumes a spinning disk.
 */
const CONNECTION_SETTINGS = `set time zone 'UTC'; set jit = off; set random_page_cost = 1.1`;

/** `2027-01-14 02:00:00.5+00` becomes `2027-01-14T02:00:00.500Z`, several times faster than through a Date. */
function toIsoTimestamp(utcTimestamp: string): string {
  const milliseconds = utcTimestamp.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${utcTimestamp.slice(0, 10)}T${utcTimestamp.slice(11, 19)}.${milliseconds}Z`;
}

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const types = new pg.TypeOverrides();
  // pg's default turns a date into a Date at the process's local midnight.
  types.setTypeParser(pg.types.builtins.DATE, (value) => value);
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, toIsoTimestamp);
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: 30_000,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    pipeline: true,
    types,
    onConnect: (client) => client.query(CONNECTION_SETTINGS),
  });
  // Without these listeners a dropped connection, idle or in use, would end the process.
  const logError = (error: Error): void => logger.warn({ err: error }, 'database connection failed');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}
