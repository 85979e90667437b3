import { sql } from 'kysely';

import type { Database } from '../../database/connection.js';
import type { SystemTransaction } from '../../database/transactions.js';
import type { DateRange } from '../meetings/schemas.js';
import { isListedMember } from '../members/expressions.js';
import type { ActivityFigures } from './schemas.js';

export interface ReportMember {
  memberId: string;
  fullName: string;
  businessName: string;
  photoUrl: string | null;
  /** Whether the member is active today. */
  isActive: boolean;
  /** Whether the member is listed and their membership had not ended before the range. */
  isOnRoster: boolean;
}

export function listReportMembers(transaction: Database, chapterId: string, from: string): Promise<ReportMember[]> {
  return transaction
    .selectFrom('memberProfiles')
    .select(['id as memberId', 'fullName', 'businessName', 'photoUrl'])
    .select([
      sql<boolean>`${isListedMember} and status = 'active'`.as('isActive'),
      sql<boolean>`${isListedMember} and membership_expiry >= ${from}`.as('isOnRoster'),
    ])
    .where('chapterId', '=', chapterId)
    .orderBy(sql`lower(full_name), id`)
    .execute();
}

/** One row for each of `memberIds` that has activity in the range, and one of totals whose `memberId` is null. */
export async function sumActivity(
  transaction: Database,
  memberIds: string[],
  { from, to }: DateRange,
): Promise<(ActivityFigures & { memberId: string | null })[]> {
  const { rows } = await sql<ActivityFigures & { memberId: string | null }>`
    with sums as (
      select member_id, kind, count(*) as entry_count, count(*) filter (where is_won) as won_count,
        sum(amount_inr) as amount_inr,
        count(*) filter (
          where kind = 'oneToOne' and member_id > counterpart_id and counterpart_id in (select unnest(${memberIds}::uuid[]))
        ) as duplicate_count
      from activity_entries
      where member_id = any(${memberIds}) and occurred_on between ${from} and ${to} and deleted_at is null
      group by member_id, kind
    )
    select member_id,
      ${sumKind('referralGiven', 'entry_count')}::integer as referrals_given_count,
      ${sumKind('referralGiven', 'won_count')}::integer as referrals_won_count,
      ${sumKind('referralReceived', 'entry_count')}::integer as referrals_received_count,
      ${sumKind('oneToOne', 'entry_count')}::integer
        - case when member_id is null then ${sumKind('oneToOne', 'duplicate_count')}::integer else 0 end as one_to_one_count,
      round(${sumKind('thankYouReceived', 'amount_inr')}, 2) as business_generated_inr,
      round(${sumKind('thankYouWritten', 'amount_inr')}, 2) as business_closed_inr,
      ${sumKind('induction', 'entry_count')}::integer as induction_count
    from sums group by rollup (member_id)`.execute(transaction);
  return rows;
}

export function sumPoints(
  system: SystemTransaction,
  memberIds: string[],
  { from, to }: DateRange,
): Promise<{ memberId: string; points: number }[]> {
  return system
    .selectFrom('scoreEvents')
    .select(['memberId', sql<number>`sum(points)`.as('points')])
    .where('memberId', '=', sql<string>`any(${memberIds})`)
    .where((where) => where.between('occurredOn', from, to))
    .groupBy('memberId')
    .execute();
}

function sumKind(kind: string, column: string) {
  return sql`coalesce(sum(${sql.ref(column)}) filter (where kind = ${sql.lit(kind)}), 0)`;
}
