import {
  DefaultQueryExecutor,
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type QueryResult,
} from 'kysely';
import type pg from 'pg';

import { SnakeCaseCompiler, toCamelCaseRows } from './identifiers.js';
import type { DB } from './schema.generated.js';

/** Transactions and connections are not Kysely's to manage here: see `runTransaction`. */
export type Database = Omit<Kysely<DB>, 'transaction' | 'startTransaction' | 'connection' | 'destroy'>;

export interface Connection {
  query(statement: pg.QueryArrayConfig): Promise<pg.QueryArrayResult>;
}

/** Bounds PostgreSQL's memory for prepared statements. Statements past it are planned on each call. */
const MAX_PREPARED_STATEMENTS = 500;
const MAX_PREPARED_PARAMETERS = 50;

const statementNames = new Map<string, string>();
const compiler = new SnakeCaseCompiler();
const adapter = new PostgresAdapter();
const driver = new DummyDriver();
const dialect: Dialect = {
  createQueryCompiler: () => compiler,
  createAdapter: () => adapter,
  createDriver: () => driver,
  createIntrospector: (database) => new PostgresIntrospector(database),
};

/**
 * A query builder that passes each statement to `connection` synchronously, and so in order. Kysely's own
 * driver would wait for the previous statement's result first, which rules out pipelining.
 */
export function createDatabase(connection: Connection): Database {
  const databaseConnection = { executeQuery: (query) => executeQuery(connection, query) } as DatabaseConnection;
  const executor = new DefaultQueryExecutor(compiler, adapter, {
    provideConnection: (consume) => consume(databaseConnection),
  });
  return new Kysely<DB>({ config: { dialect }, dialect, driver, executor });
}

async function executeQuery<Row>(connection: Connection, query: CompiledQuery): Promise<QueryResult<Row>> {
  const values = [...query.parameters];
  const results = await connection.query({ name: getStatementName(query), text: query.sql, values, rowMode: 'array' });
  // A text of several statements has one result for each.
  const result: pg.QueryArrayResult = Array.isArray(results) ? results.at(-1) : results;
  return { rows: toCamelCaseRows(result), numAffectedRows: BigInt(result.rowCount ?? 0) };
}

/** A connection plans a named statement only once. Under row-level security, planning costs more than execution. */
function getStatementName({ sql, parameters }: CompiledQuery): string | undefined {
  if (parameters.length === 0 || parameters.length > MAX_PREPARED_PARAMETERS) return undefined;
  if (!statementNames.has(sql) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(sql, `statement_${statementNames.size}`);
  }
  return statementNames.get(sql);
}
