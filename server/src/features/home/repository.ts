import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import { jsonKeysPlugin } from '../../database/identifiers.js';
import type { RequestContext } from '../../database/transactions.js';
import { selectLiveHighlights } from '../highlights/expressions.js';
import { isOfficeHolder } from '../members/expressions.js';
import { selectRecentActivity } from './recentExpressions.js';
import type { Home } from './schemas.js';
import { selectWaitingGroups } from './waitingExpressions.js';

/** Reads, in one query, the parts of Home that no other feature's service provides. */
export function getHomeFeed(context: RequestContext): Promise<Omit<Home, 'standing' | 'nextMeeting'>> {
  const { transaction, caller } = context;
  return transaction
    .selectFrom('members')
    .select([
      'membershipExpiry',
      selectLiveHighlights(caller.chapterId).as('highlights'),
      selectWaitingGroups(caller).as('waitingGroups'),
      selectRecentActivity(caller.id).as('recentActivity'),
      selectRenewalContact(context).as('renewalContact'),
      sql<number>`(select count(*) from notifications where member_id = ${caller.id} and read_at is null)`.as(
        'unreadNotificationCount',
      ),
    ])
    .where('id', '=', caller.id)
    .withPlugin(jsonKeysPlugin)
    .executeTakeFirstOrThrow();
}

/** Prefers a leader who can still renew memberships, then one with a phone, then the Treasury. */
function selectRenewalContact({ transaction, caller }: RequestContext) {
  return jsonObjectFrom(
    transaction
      .selectFrom('members')
      .select(['id', 'fullName', 'role', 'phone'])
      .where('chapterId', '=', caller.chapterId)
      .where(isOfficeHolder)
      .where('id', '<>', caller.id)
      .orderBy(sql`membership_expiry < ${caller.today}, phone is null, role <> 'treasury', role`)
      .limit(sql.lit(1)),
  );
}
