import { sql } from 'kysely';

import type { Database } from '../../database/connection.js';
import type { SystemTransaction } from '../../database/transactions.js';
import { countEntries, sumAmounts } from '../activity/expressions.js';
import type { ReportQuery } from '../attendance/schemas.js';
import { isListedMember, selectChapterMemberIds } from '../members/expressions.js';
import type { ActivityFigures } from './schemas.js';

export interface MemberFigures extends ActivityFigures {
  memberId: string;
  /** What this member adds to the chapter's count of 1-to-1s. */
  chapterOneToOneCount: number;
}

interface ReportMember {
  id: string;
  fullName: string;
  photoUrl: string | null;
  hasMembershipInRange: boolean;
}

export type HeadlineFigures = Pick<ActivityFigures, 'referralsGivenCount' | 'businessClosedInr' | 'oneToOneCount'>;

/**
 * The row comparison equals `occurred_on <= to`. For a plain range, a generic plan underestimates the row count and
 * groups by sorting, which is slower than hashing.
 */
function selectEntries(transaction: Database, { chapterId, from, to }: ReportQuery) {
  return transaction
    .selectFrom('chapterEntries')
    .where('chapterId', '=', chapterId)
    .where(sql<boolean>`occurred_on >= ${from} and (occurred_on, created_at) <= (${to}, 'infinity')`)
    .where('voidedBy', 'is', null);
}

/** A 1-to-1 between two members of the chapter has two entries, and only its author's counts. */
function countChapterOneToOnes(chapterId: string) {
  return sql<number>`count(*) filter (
    where kind = 'oneToOne' and (is_author or counterpart_id not in (${selectChapterMemberIds(chapterId)})))`;
}

/** Has a row only for a member who has activity in the range. */
export function listActivityByMember(transaction: Database, query: ReportQuery): Promise<MemberFigures[]> {
  return selectEntries(transaction, query)
    .select([
      'memberId',
      countEntries('referralGiven').as('referralsGivenCount'),
      sql<number>`count(*) filter (where is_won and is_author)`.as('referralsWonCount'),
      countEntries('referralReceived').as('referralsReceivedCount'),
      countEntries('oneToOne').as('oneToOneCount'),
      countChapterOneToOnes(query.chapterId).as('chapterOneToOneCount'),
      sumAmounts('thankYouReceived').as('businessGeneratedInr'),
      sumAmounts('thankYouWritten').as('businessClosedInr'),
      countEntries('induction').as('inductionCount'),
    ])
    .groupBy('memberId')
    .execute();
}

/** Every member of the chapter in name order, former members included. */
export function listReportMembers(transaction: Database, { chapterId, from }: ReportQuery): Promise<ReportMember[]> {
  return transaction
    .selectFrom('members')
    .select(['id', 'fullName', 'photoUrl'])
    .select(sql<boolean>`${isListedMember} and membership_expiry >= ${from}`.as('hasMembershipInRange'))
    .where('chapterId', '=', chapterId)
    .orderBy(sql`lower(full_name), id`)
    .execute();
}

export function getHeadlineFigures(transaction: Database, query: ReportQuery): Promise<HeadlineFigures> {
  return selectEntries(transaction, query)
    .select([
      countEntries('referralGiven').as('referralsGivenCount'),
      sumAmounts('thankYouWritten').as('businessClosedInr'),
      countChapterOneToOnes(query.chapterId).as('oneToOneCount'),
    ])
    .executeTakeFirstOrThrow();
}

export function sumPointsByMember(
  system: SystemTransaction,
  { chapterId, from, to }: ReportQuery,
): Promise<{ memberId: string; points: number }[]> {
  const points = sql<number>`(
    select coalesce(sum(points), 0) from score_events where member_id = members.id and occurred_on between ${from} and ${to})`;
  return system
    .selectFrom('members')
    .select(['id as memberId', points.as('points')])
    .where('chapterId', '=', chapterId)
    .execute();
}
