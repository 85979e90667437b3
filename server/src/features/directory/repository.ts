import { sql } from 'kysely';

import type { Database } from '../../database/connection.js';
import type { RequestContext, SystemTransaction } from '../../database/transactions.js';
import { PAGE_QUERY_LIMIT } from '../../http/pagination.js';
import { addToDate } from '../../utils/dates.js';
import { countEntries, sumAmounts } from '../activity/expressions.js';
import { isListedMember, MEMBER_COLUMNS } from '../members/expressions.js';
import type { Member } from '../members/schemas.js';
import { allTiers } from '../scoring/expressions.js';
import type { Tier } from '../scoring/schemas.js';
import type { MemberProfile, MemberSearchQuery, SharedActivity } from './schemas.js';

const RECENT_MEMBER_COUNT = 5;
const RECENT_PERIOD_DAYS = 90;
const FIRST_SORT_KEY = { sortName: '', id: '00000000-0000-0000-0000-000000000000' };

interface SearchMatch {
  sortName: string;
  matchCount: number | null;
}

export function searchMembers(
  transaction: Database,
  { scope, search = '', category, cursor }: MemberSearchQuery,
  allowsTypo: boolean,
): Promise<(Member & SearchMatch)[]> {
  const { sortName, id } = cursor ?? FIRST_SORT_KEY;
  const matches = sql<SearchMatch & { memberId: string }>`search_members(
    ${scope === 'worldwide'}, ${search}, ${allowsTypo}, ${category ?? null}, ${sortName}, ${id}, ${PAGE_QUERY_LIMIT})`;
  return transaction
    .selectFrom(matches.as('matches'))
    .innerJoin('memberProfiles', 'id', 'memberId')
    .select([...MEMBER_COLUMNS, 'sortName', 'matchCount'])
    .orderBy(sql`sort_name collate "C", id`)
    .execute();
}

export function findProfile(
  transaction: Database,
  id: string,
): Promise<(Member & Pick<MemberProfile, 'listing'> & { tiers: Tier[] }) | undefined> {
  const listing = sql<MemberProfile['listing']>`case
    when anonymised_at is not null then 'deleted'
    when access_revoked_at is not null then 'revoked'
    when is_pending_approval then 'pendingApproval'
    else 'listed' end`;
  return transaction
    .selectFrom('memberProfiles')
    .select([...MEMBER_COLUMNS, listing.as('listing'), allTiers.as('tiers')])
    .where('id', '=', id)
    .executeTakeFirst();
}

export function getSharedActivity({ transaction, caller }: RequestContext, memberId: string): Promise<SharedActivity> {
  return transaction
    .selectFrom('activityEntries')
    .select([
      countEntries('referralGiven').as('referralsGivenCount'),
      countEntries('referralReceived').as('referralsReceivedCount'),
      sumAmounts('thankYouReceived').as('businessGeneratedInr'),
      sumAmounts('thankYouWritten').as('businessClosedInr'),
      countEntries('oneToOne').as('oneToOneCount'),
      sql<string | null>`max(occurred_on) filter (where kind = 'oneToOne')`.as('lastOneToOneDate'),
    ])
    .where((where) => where.and({ memberId: caller.id, counterpartId: memberId }))
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow();
}

/** Makes `member_search_words` hold exactly the words of the search entries. */
export async function reconcileSearchWords(system: SystemTransaction): Promise<void> {
  await sql`
    with entry_words as (
      select distinct unnest(tsvector_to_array(words)) as word from member_search_entries
    ), deletion as (
      delete from member_search_words as stored
      where not exists (select from entry_words where entry_words.word = stored.word)
    )
    insert into member_search_words select word from entry_words except select word from member_search_words`.execute(
    system,
  );
}

export function listChapterMembers({ transaction, caller }: RequestContext): Promise<Member[]> {
  return transaction
    .selectFrom('memberProfiles')
    .select(MEMBER_COLUMNS)
    .where('chapterId', '=', caller.chapterId)
    .where(isListedMember)
    .orderBy(sql`lower(full_name)`)
    .execute();
}

export function listRecentCounterparts({ transaction, caller }: RequestContext): Promise<Member[]> {
  const counterparts = transaction
    .selectFrom('activityEntries')
    .select(({ fn }) => ['counterpartId', fn.max('createdAt').as('lastLoggedAt')])
    .where('memberId', '=', caller.id)
    .where('counterpartId', '<>', caller.id)
    .where('occurredOn', '>=', addToDate(caller.today, { days: -RECENT_PERIOD_DAYS }))
    .where('deletedAt', 'is', null)
    .groupBy('counterpartId');
  return transaction
    .selectFrom(counterparts.as('counterparts'))
    .innerJoin('memberProfiles', 'id', 'counterpartId')
    .select(MEMBER_COLUMNS)
    .where(isListedMember)
    .orderBy('lastLoggedAt', 'desc')
    .limit(RECENT_MEMBER_COUNT)
    .execute();
}
