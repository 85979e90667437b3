import { sql } from 'kysely';

import type { RequestContext } from '../../database/transactions.js';

/** The date of the caller's latest 1-to-1 with each member whom they have met, by member id. */
export async function getLastOneToOneDates({ transaction, caller }: RequestContext): Promise<Map<string, string>> {
  const rows = await transaction
    .selectFrom('activityEntries')
    .select([sql<string>`counterpart_id`.as('memberId'), sql<string>`max(occurred_on)`.as('date')])
    .where((where) => where.and({ memberId: caller.id, recordKind: 'oneToOne' }))
    .where('deletedAt', 'is', null)
    .groupBy('counterpartId')
    .execute();
  return new Map(rows.map(({ memberId, date }) => [memberId, date]));
}
