import { sql } from 'kysely';

import type { RequestContext } from '../../database/transactions.js';
import { addToDate } from '../../utils/dates.js';
import { isListedMember, MEMBER_COLUMNS } from '../members/expressions.js';
import type { Member } from '../members/schemas.js';

const RECENT_MEMBER_COUNT = 5;
const RECENT_PERIOD_DAYS = 90;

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
