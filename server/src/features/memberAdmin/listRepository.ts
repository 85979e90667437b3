import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../../database/connection.js';
import { PAGE_QUERY_LIMIT } from '../../http/pagination.js';
import { FILTER_CONDITIONS, selectManagedMembers, type ManagedMember } from './expressions.js';
import { memberFilterSchema, type AdminMemberListQuery, type MemberFilter } from './schemas.js';

export type MemberCounts = Record<MemberFilter, number>;

const NAME_ORDER = ['fullName', 'id'] as const;
const EXPIRY_ORDER = ['membershipExpiry', ...NAME_ORDER] as const;

/** Every word must occur somewhere. It runs on one chapter's rows, so it needs no index. */
function matchSearch(search = ''): RawBuilder<boolean> {
  return sql`not exists (
    select from unnest(${search.split(/\s+/).filter(Boolean)}::text[]) as word
    where strpos(lower(concat_ws(' ', full_name, business_name, speciality, email, phone)), lower(word)) = 0)`;
}

/** In name order, except that expiring members are listed with the soonest expiry first. */
export function listMembers(
  transaction: Database,
  { chapterId, filter, search, cursor }: AdminMemberListQuery,
): Promise<ManagedMember[]> {
  let query = selectManagedMembers(transaction)
    .where('chapterId', '=', chapterId)
    .where(FILTER_CONDITIONS[filter])
    .where(matchSearch(search));
  const sortColumns = filter === 'expiring' ? EXPIRY_ORDER : NAME_ORDER;
  const sortKey = sql.join(sortColumns.map((column) => sql.ref(column)));
  if (cursor) {
    const cursorKey = sql.join(sortColumns.map((column) => cursor[column]));
    query = query.where(sql<boolean>`(${sortKey}) > (${cursorKey})`);
  }
  return query.orderBy(sortKey).limit(PAGE_QUERY_LIMIT).execute();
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
