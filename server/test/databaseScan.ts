import { dependencies } from './testServer.js';

/** Names every table, the job queue's included, that has a row whose JSON contains `text` in any letter case. */
export async function findTablesContaining(text) {
  const { rows: tables } = await dependencies.pool.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'graphile_worker')`,
  );
  const matchingNames = [];
  for (const { name } of tables) {
    const query = `select from ${name} as candidate where strpos(lower(to_json(candidate)::text), lower($1)) > 0`;
    const { rowCount } = await dependencies.pool.query(query, [text]);
    if (rowCount > 0) matchingNames.push(name);
  }
  return matchingNames;
}
