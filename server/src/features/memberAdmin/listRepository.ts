import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../../database/connection.js';
import { PAGE_QUERY_LIMIT } from '../../http/pagination.js';
import { FILTER_CONDITIONS, selectManagedMembers, type ManagedMember } from './expressions.js';
import { memberFilterSchema, type AdminMemberListQuery, type MemberFilter } from './schemas.js';

export type MemberCounts = Record<MemberFilter, number>;

/** Every word must occur somewhere. It runs on one chapter's rows, so it needs no index. */
function matchSearch(search = ''): RawBuilder<boolean> {
  return sql`not exists (
    select from unnest(${search.split(/\s+/).filter(Boolean)}::text[]) as word
    where strpos(lower(concat_ws(' ', full_name, business_name, speciality, email, phone)), lower(word)) = 0)`;
}

export function listMembers(
  transaction: Database,
  { chapterId, filter, search, cursor }: AdminMemberListQuery,
): Promise<ManagedMember[]> {
  let query = selectManagedMembers(transaction)
    .where('chapterId', '=', chapterId)
    .where(FILTER_CONDITIONS[filter])
    .where(matchSearch(search));
  if (cursor) query = query.where(sql<boolean>`(full_name, id) > (${cursor.fullName}, ${cursor.id})`);
  return query.orderBy('fullName').orderBy('id').limit(PAGE_QUERY_LIMIT).execute();
}

export function countMembers(transaction: Database, chapterId: string, search?: string): Promise<MemberCounts> {
  const counts = memberFilterSchema.options.map((filter) =>
    sql<number>`count(*) filter (where ${FILTER_CONDITIONS[filter]})`.as(filter),
  );
  return transaction
    .selectFrom('memberProfiles')
    .select(counts)
    .where('chapterId', '=', chapterId)
    .where('anonymisedAt', 'is', null)
    .where(matchSearch(search))
    .executeTakeFirstOrThrow();
}
