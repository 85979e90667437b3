import { sql } from 'kysely';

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
export async function getRanking(
  { transaction, caller }: RequestContext,
  { period, cursor }: LeaderboardQuery,
  entryLimit: number,
): Promise<Ranking> {
  const monthTotals = sql`list_month_points(array(${selectChapterMemberIds(caller.chapterId)}), ${caller.today})`;
  const [points, source] =
    period === 'month'
      ? [
          sql`coalesce(totals.points, 0)`,
          sql`member_profiles as profile left join ${monthTotals} as totals on member_id = id`,
        ]
      : [sql`profile.points`, sql`member_profiles as profile`];
  const isAfterCursor = cursor
    ? sql`(-points, lower(full_name), id) > (${-cursor.points}, lower(${cursor.fullName}), ${cursor.memberId})`
    : sql`true`;

  const { rows } = await sql<Ranking>`
    with ranking as (
      select id, full_name, photo_url, profile.points as lifetime_points, ${points} as points,
        rank() over (order by ${points} desc)
      from ${source}
      where chapter_id = ${caller.chapterId} and status = 'active' and ${isListedMember}
    ), page as (
      select * from ranking where ${isAfterCursor} order by rank, lower(full_name), id limit ${entryLimit}
    )
    select photo_url, points as lifetime_points, get_month_points(id, ${caller.today}) as month_points,
      ${allTiers} as tiers,
      (select count(*) from ranking) as ranked_member_count,
      (select rank from ranking where id = members.id) as rank,
      to_json(array(
        select json_build_object('memberId', id, 'fullName', full_name, 'photoUrl', photo_url, 'rank', rank,
          'points', points, 'lifetimePoints', lifetime_points)
        from page order by rank, lower(full_name), id
      )) as entries
    from members where id = ${caller.id}`.execute(transaction);
  const [ranking] = rows;
  if (!ranking) throw new Error(`No member has id ${caller.id}`);
  return ranking;
}
