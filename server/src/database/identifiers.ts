// Names are camelCase in TypeScript and snake_case in SQL. Kysely's CamelCasePlugin does the same conversion,
// but it copies the whole syntax tree of each query, and each row with its JSON values.
import { CamelCasePlugin, PostgresQueryCompiler } from 'kysely';
import type pg from 'pg';

const toSnakeCase = memoize((name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`));
const toCamelCase = memoize((name) => name.replace(/_[a-z]/g, (match) => match.slice(1).toUpperCase()));

export class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return super.sanitizeIdentifier(toSnakeCase(identifier));
  }
}

/** Converts column names only. The keys inside a JSON value stay as the query wrote them. */
export function toCamelCaseRows<Row>({ fields, rows }: pg.QueryArrayResult): Row[] {
  const keys = fields.map(({ name }) => toCamelCase(name));
  // V8 turns an object that gains many computed keys into a hash table, which is slow to copy and to serialise.
  const emptyRow = Object.fromEntries(keys.map((key) => [key, null]));
  return rows.map((values) => {
    const row = { ...emptyRow };
    keys.forEach((key, index) => (row[key] = values[index]));
    return row as Row;
  });
}

/** Serialises `rows` with column names as keys, for `jsonb_populate_recordset`. */
export function toColumnJson(rows: object[]): string {
  return JSON.stringify(
    rows.map((row) => Object.fromEntries(Object.entries(row).map(([key, value]) => [toSnakeCase(key), value]))),
  );
}

/** A query that uses `jsonArrayFrom` or `jsonObjectFrom` needs this, because they name JSON keys after columns. */
export const jsonKeysPlugin = new CamelCasePlugin();

/** The cache is bounded, because every name comes from the source code. */
function memoize(convert: (name: string) => string): (name: string) => string {
  const cache: Record<string, string> = Object.create(null);
  return (name) => (cache[name] ??= convert(name));
}
