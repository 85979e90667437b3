import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { RequestContext } from '../../database/transactions.js';
import { isListedMember } from '../members/expressions.js';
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
  const monthPoints = sql<number>`get_month_points(id, ${caller.today})`;
  const isAfterCursor = cursor
    ? sql<boolean>`(-points, lower(full_name), member_id) > (${-cursor.points}, lower(${cursor.fullName}), ${cursor.memberId})`
    : sql.lit(true);

  return transaction
    .with(
      (cte) => cte('scores').materialized(),
      (query) =>
        query
          .selectFrom('memberProfiles')
          .select(['id as memberId', 'fullName', 'photoUrl', 'points as lifetimePoints'])
          .select((period === 'month' ? monthPoints : sql<number>`points`).as('points'))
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
    .select(({ selectFrom }) => [
      'photoUrl',
      'points as lifetimePoints',
      monthPoints.as('monthPoints'),
      allTiers.as('tiers'),
      sql<number>`(select count(*) from ranking)`.as('rankedMemberCount'),
      selectFrom('ranking').select('rank').whereRef('memberId', '=', 'members.id').as('rank'),
      jsonArrayFrom(
        selectFrom('ranking')
          .selectAll('ranking')
          .where(isAfterCursor)
          .orderBy(sql`rank, lower(full_name), member_id`)
          .limit(entryLimit),
      ).as('entries'),
    ])
    .where('id', '=', caller.id)
    .executeTakeFirstOrThrow();
}
