import { sql, type RawBuilder } from 'kysely';
import pg from 'pg';

import { createDatabase, type Database } from './connection.js';
import { runPipelined } from './pipeline.js';

const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPTS = 2;

/** `none` is the schema owner. */
type Role = 'mandali_member' | 'mandali_system' | 'none';

/** One transaction on one connection. Unless `begin` is called, it begins with its first statement. */
export class DatabaseSession {
  #client: pg.PoolClient;
  #role: Role | undefined;
  #hasEnded = false;

  constructor(client: pg.PoolClient) {
    this.#client = client;
  }

  /** A query builder whose statements run as `role`, whichever statements are sent between them. */
  getDatabase(role: Role): Database {
    return createDatabase({ query: (statement) => this.#sendStatement(role, statement) });
  }

  /** Begins as `role` and runs `statements`, which take no parameters, in one query. Await it before any other. */
  async begin<Row>(role: Role, statements: RawBuilder<Row>): Promise<Row[]> {
    this.#role = role;
    const query = sql<Row>`begin; set local role ${sql.raw(role)}; ${statements}`;
    return (await query.execute(this.getDatabase(role))).rows;
  }

  async end(command: 'COMMIT' | 'ROLLBACK'): Promise<void> {
    this.#hasEnded = true;
    const result = await this.#client.query(command);
    if (result.command !== command) throw new Error('COMMIT rolled back, because an earlier statement had failed');
  }

  async #sendStatement(role: Role, statement: pg.QueryArrayConfig): Promise<pg.QueryArrayResult> {
    // The connection may be serving another request by now.
    if (this.#hasEnded) throw new Error('A statement was executed after its transaction had ended');

    // Statements that are started together leave in one write to the socket.
    const { stream } = this.#client.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());

    // PostgreSQL discards a statement's plan whenever another role runs it, so each role prepares its own.
    if (statement.name) statement.name += `_${role}`;
    if (role === this.#role) return this.#client.query(statement);
    const roleChange = this.#role ? `set local role ${role}` : `begin; set local role ${role}`;
    this.#role = role;
    const [, result] = await runPipelined([this.#client.query(roleChange), this.#client.query(statement)]);
    return result;
  }
}

/**
 * Commits when `callback` resolves. Scoring locks members in id order, but an admin write such as a deletion locks
 * one member first and can still deadlock with it. PostgreSQL then aborts one of the two, and that one runs again.
 */
export async function runTransaction<Result>(
  pool: pg.Pool,
  callback: (session: DatabaseSession) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    for (let attempt = 1; ; attempt += 1) {
      const session = new DatabaseSession(client);
      try {
        const result = await callback(session);
        await session.end('COMMIT');
        return result;
      } catch (error) {
        await session.end('ROLLBACK');
        const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
        if (!isDeadlock || attempt === MAX_ATTEMPTS) throw error;
      }
    }
  } finally {
    client.release();
  }
}
