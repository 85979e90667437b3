import type { Caller, RequestContext } from '../../database/transactions.js';
import { PAGE_QUERY_LIMIT, toPage } from '../../http/pagination.js';
import { getTierProgress } from '../scoring/points.js';
import { getRanking, type Ranking } from './repository.js';
import type { Leaderboard, LeaderboardQuery, Standing } from './schemas.js';

export async function getLeaderboard(context: RequestContext, query: LeaderboardQuery): Promise<Leaderboard> {
  const ranking = await getRanking(context, query, PAGE_QUERY_LIMIT);
  const entries = ranking.entries.map((entry) => {
    const { tier, tierIndex } = getTierProgress(ranking.tiers, entry.lifetimePoints);
    return { tier, tierIndex, ...entry };
  });
  return {
    ...toPage(entries, ({ points, fullName, memberId }) => ({ points, fullName, memberId })),
    currentMember: toStanding(context.caller, ranking, query.period),
  };
}

/** The caller's lifetime points, rank and tier. */
export async function getStanding(context: RequestContext): Promise<Standing> {
  return toStanding(context.caller, await getRanking(context, { period: 'lifetime' }, 0), 'lifetime');
}

function toStanding(
  caller: Caller,
  { entries, tiers, ...figures }: Ranking,
  period: LeaderboardQuery['period'],
): Standing {
  return {
    ...figures,
    ...getTierProgress(tiers, figures.lifetimePoints),
    memberId: caller.id,
    fullName: caller.fullName,
    points: period === 'month' ? figures.monthPoints : figures.lifetimePoints,
  };
}
