import { sql } from 'kysely';

import type { Database } from '../../database/connection.js';
import type { SystemTransaction } from '../../database/transactions.js';
import { countEntries, sumAmounts } from '../activity/expressions.js';
import type { ReportQuery } from '../attendance/schemas.js';
import { isListedMember, selectChapterMemberIds } from '../members/expressions.js';
import type { ActivityFigures } from './schemas.js';

export interface MemberActivity extends ActivityFigures {
  memberId: string;
  fullName: string;
  photoUrl: string | null;
  /** What this member adds to the chapter's count of 1-to-1s. */
  chapterOneToOneCount: number;
}

export type HeadlineFigures = Pick<ActivityFigures, 'referralsGivenCount' | 'businessClosedInr' | 'oneToOneCount'>;

function selectEntries(transaction: Database, { from, to }: ReportQuery) {
  return transaction
    .selectFrom('activityEntries')
    .where(sql<boolean>`occurred_on between ${from} and ${to} and deleted_at is null`);
}

/** A 1-to-1 between two members of the chapter has two entries, and only its author's counts. */
function countChapterOneToOnes(chapterId: string) {
  return sql<number>`count(*) filter (
    where kind = 'oneToOne' and (is_author or counterpart_id not in (${selectChapterMemberIds(chapterId)})))`;
}

/** In name order. A member who is no longer on the roster has a row only if they have activity in the range. */
export function listMemberActivity(transaction: Database, query: ReportQuery): Promise<MemberActivity[]> {
  const figures = selectEntries(transaction, query)
    .select([
      countEntries('referralGiven').as('referralsGivenCount'),
      sql<number>`count(*) filter (where is_won and is_author)`.as('referralsWonCount'),
      countEntries('referralReceived').as('referralsReceivedCount'),
      countEntries('oneToOne').as('oneToOneCount'),
      countChapterOneToOnes(query.chapterId).as('chapterOneToOneCount'),
      sumAmounts('thankYouReceived').as('businessGeneratedInr'),
      sumAmounts('thankYouWritten').as('businessClosedInr'),
      countEntries('induction').as('inductionCount'),
    ])
    .where(sql<boolean>`member_id = members.id`)
    .having(sql<boolean>`count(*) > 0 or (${isListedMember} and membership_expiry >= ${query.from})`);

  return transaction
    .selectFrom('members')
    .crossJoinLateral(figures.as('figures'))
    .select(['id as memberId', 'fullName', 'photoUrl'])
    .selectAll('figures')
    .where('chapterId', '=', query.chapterId)
    .orderBy(sql`lower(full_name), id`)
    .execute();
}

/** Reads four of the seven indexes behind `activity_entries`. */
export function getHeadlineFigures(transaction: Database, query: ReportQuery): Promise<HeadlineFigures> {
  return selectEntries(transaction, query)
    .select([
      countEntries('referralGiven').as('referralsGivenCount'),
      sumAmounts('thankYouWritten').as('businessClosedInr'),
      countChapterOneToOnes(query.chapterId).as('oneToOneCount'),
    ])
    .where(sql<boolean>`member_id = any(array(${selectChapterMemberIds(query.chapterId)}))`)
    .where(sql<boolean>`(record_kind = 'oneToOne' or (is_author and record_kind <> 'induction'))`)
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
