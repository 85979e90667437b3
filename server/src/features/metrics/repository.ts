import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import { jsonKeysPlugin } from '../../database/identifiers.js';
import type { RequestContext } from '../../database/transactions.js';
import { countEntries, sumAmounts } from '../activity/expressions.js';
import type { DateRange } from '../meetings/schemas.js';
import type { MemberTotals, PointsBucket } from './schemas.js';

interface ActivitySummary extends Omit<MemberTotals, 'points'> {
  /** Only the months that have a score event, oldest first. */
  monthlyPoints: PointsBucket[];
}

export function getActivitySummary(
  { transaction, caller }: RequestContext,
  { from = '-infinity', to = 'infinity' }: Partial<DateRange>,
): Promise<ActivitySummary> {
  const isOwnAndInRange = sql<boolean>`member_id = ${caller.id} and occurred_on between ${from} and ${to}`;
  const monthlyPoints = transaction
    .selectFrom('scoreEvents')
    .select([
      sql<string>`date_trunc('month', occurred_on::timestamp)::date`.as('startsOn'),
      sql<number>`sum(points)`.as('points'),
    ])
    .where(isOwnAndInRange)
    .groupBy('startsOn')
    .orderBy('startsOn');

  return transaction
    .selectFrom('activityEntries')
    .select([
      countEntries('oneToOne').as('oneToOneCount'),
      countEntries('referralGiven').as('referralsGivenCount'),
      countEntries('referralReceived').as('referralsReceivedCount'),
      sumAmounts('thankYouReceived').as('businessGeneratedInr'),
      sumAmounts('thankYouWritten').as('businessClosedInr'),
      countEntries('induction').as('inductionCount'),
      jsonArrayFrom(monthlyPoints).as('monthlyPoints'),
    ])
    .where(isOwnAndInRange)
    .where('deletedAt', 'is', null)
    .withPlugin(jsonKeysPlugin)
    .executeTakeFirstOrThrow();
}
