import { sql, type RawBuilder } from 'kysely';

/** True when every word of `search` occurs in `lowerCaseText`. It uses no index, so it suits small sets of rows. */
export function containsAllWords(lowerCaseText: RawBuilder<unknown>, search: string): RawBuilder<boolean> {
  return sql`not exists (
    select from unnest(${search.split(/\s+/)}::text[]) as word where strpos(${lowerCaseText}, lower(word)) = 0)`;
}
