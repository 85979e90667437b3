import { sql, type RawBuilder } from 'kysely';

import type { Caller } from '../../database/transactions.js';
import { isListedMember, selectMemberSummary } from '../members/expressions.js';
import type { WaitingGroup } from './schemas.js';

/** A subquery for each kind of record that waits for `caller`. A kind without records is left out. */
export function selectWaitingGroups(caller: Caller): RawBuilder<WaitingGroup[]> {
  const receivedReferrals = sql`
    select id, giver_id as counterpart_id, occurred_on as date, created_at from referrals
    where receiver_id = ${caller.id} and deleted_at is null`;
  const creationDate = sql`(created_at at time zone ${caller.timeZone})::date`;

  const recordsByKind: Record<WaitingGroup['kind'], RawBuilder<unknown>> = {
    uncontactedReferrals: sql`${receivedReferrals} and status = 'given'`,
    unthankedReferrals: sql`
      ${receivedReferrals} and status = 'closedWon' and giver_id <> receiver_id
        and not exists (select from thank_you_notes where referral_id = referrals.id and deleted_at is null)
        and exists (select from members where members.id = giver_id and ${isListedMember})`,
    testimonialRequests: sql`
      select id, about_member_id as counterpart_id, ${creationDate} as date, created_at from testimonials
      where author_id = ${caller.id} and status = 'requested' and deleted_at is null`,
    unapprovedTestimonials: sql`
      select id, author_id as counterpart_id, ${creationDate} as date, created_at from testimonials
      where about_member_id = ${caller.id} and status = 'written' and deleted_at is null`,
  };
  const oldestRecords = Object.entries(recordsByKind).map(
    ([kind, records], index) => sql`(
      select ${sql.lit(index)} as group_index, ${sql.lit(kind)} as kind, count(*) over () as count, records.*
      from (${records}) as records order by date, created_at limit 1)`,
  );

  return sql<WaitingGroup[]>`to_json(array(
    select json_build_object(
      'kind', kind,
      'count', count,
      'oldest', json_build_object('id', id, 'date', date, 'counterpart', ${selectMemberSummary('oldest.counterpartId')}))
    from (${sql.join(oldestRecords, sql` union all `)}) as oldest
    order by group_index))`;
}
