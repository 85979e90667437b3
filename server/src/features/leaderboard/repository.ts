import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import { jsonKeysPlugin } from '../../database/identifiers.js';
import type { RequestContext } from '../../database/transactions.js';
import { isListedMember, selectChapterMemberIds } from '../members/expressions.js';
import { allTiers } from '../scoring/expressions.js';
import type { Tier } from '../scoring/schemas.js';
import type { LeaderboardQuery } from './schemas.js';

interface RankedMember {
  memberId: string;
  fullName: string;
  photoUrl: string | null;
  rank: number;
  points: number;
  lifetimePoints: number;
}

export interface Ranking {
  entries: RankedMember[];
  tiers: Tier[];
  rankedMemberCount: number;
  rank: number | null;
  photoUrl: string | null;
  lifetimePoints: number;
  monthPoints: number;
}

/** Reads up to `entryLimit` ranked members of the caller's chapter, with the caller's own figures, in one query. */
export function getRanking(
  { transaction, caller }: RequestContext,
  { period, cursor }: LeaderboardQuery,
  entryLimit: number,
): Promise<Ranking> {
  const monthMemberIds = period === 'month' ? selectChapterMemberIds(caller.chapterId) : sql`select ${caller.id}::uuid`;
  const monthPoints = sql<number>`coalesce(month_totals.points, 0)`;
  const isAfterCursor = cursor
    ? sql<boolean>`(-points, lower(full_name), member_id) > (${-cursor.points}, lower(${cursor.fullName}), ${cursor.memberId})`
    : sql.lit(true);

  return transaction
    .with(
      'monthTotals',
      () => sql<{ memberId: string }>`(select * from list_month_points(array(${monthMemberIds}), ${caller.today}))`,
    )
    .with(
      (cte) => cte('scores').materialized(),
      (query) =>
        query
          .selectFrom('memberProfiles')
          .leftJoin('monthTotals', 'memberId', 'id')
          .select(['id as memberId', 'fullName', 'photoUrl', 'memberProfiles.points as lifetimePoints'])
          .select((period === 'month' ? monthPoints : sql<number>`member_profiles.points`).as('points'))
          .where('chapterId', '=', caller.chapterId)
          .where('status', '=', 'active')
          .where(isListedMember),
    )
    .with('ranking', (query) =>
      query
        .selectFrom('scores')
        .selectAll()
        .select(sql<number>`rank() over (order by points desc)`.as('rank')),
    )
    .selectFrom('members')
    .leftJoin('monthTotals', 'memberId', 'id')
    .select(({ selectFrom }) => [
      'photoUrl',
      'members.points as lifetimePoints',
      monthPoints.as('monthPoints'),
      allTiers.as('tiers'),
      sql<number>`(select count(*) from ranking)`.as('rankedMemberCount'),
      selectFrom('ranking').select('rank').whereRef('ranking.memberId', '=', 'members.id').as('rank'),
      jsonArrayFrom(
        selectFrom('ranking')
          .selectAll('ranking')
          .where(isAfterCursor)
          .orderBy(sql`rank, lower(full_name), member_id`)
          .limit(entryLimit),
      ).as('entries'),
    ])
    .where('id', '=', caller.id)
    .withPlugin(jsonKeysPlugin)
    .executeTakeFirstOrThrow();
}
