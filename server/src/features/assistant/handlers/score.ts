import { getLeaderboard, getStanding } from '../../leaderboard/service.js';
import type { LeaderboardQuery } from '../../leaderboard/schemas.js';
import type { Member } from '../../members/schemas.js';
import { getMemberTotals } from '../../metrics/service.js';
import { getTierProgress } from '../../scoring/points.js';
import { getScoringTable } from '../../scoring/service.js';
import { getCalendarRange } from '../entities/dateRanges.js';
import {
  ClarificationError,
  createFiguresCard,
  createLinkCard,
  createMemberCard,
  type Answer,
  type HandlerInput,
} from './answer.js';
import { resolveOtherMember } from './resolveMembers.js';
import { answerForPeriods, resolvePeriods } from './resolvePeriods.js';
import { formatCount, joinDetails } from './wording.js';

const DEFAULT_TOP_COUNT = 3;
const TOP_COUNTS = new Map([
  ['5', 5],
  ['five', 5],
  ['10', 10],
  ['ten', 10],
]);

/** Another member's lifetime points, tier and rank, which every member can see. */
export async function describePublicScore({ context, message, roster }: HandlerInput, member: Member): Promise<Answer> {
  const { tier, nextTier, pointsToNextTier } = getTierProgress((await getScoringTable(context)).tiers, member.points);
  const rankedMembers = roster.filter(({ status }) => status === 'active');
  const rank = 1 + rankedMembers.filter(({ points }) => points > member.points).length;
  const points = formatCount(member.points, 'point');
  const ownPoints = roster.find(({ id }) => id === context.caller.id)?.points ?? 0;
  const sentences = [
    message.periods.length > 0 && 'For another member I can give only the lifetime total.',
    `${member.fullName} has ${points} and is in ${tier}${nextTier ? `, ${pointsToNextTier} short of ${nextTier}` : ''}.`,
    rankedMembers.some((other) => other.points > 0) &&
      rankedMembers.some(({ id }) => id === member.id) &&
      `That is rank ${rank} of ${rankedMembers.length} in your chapter.`,
    `You have ${formatCount(ownPoints, 'point')}.`,
  ];
  return { reply: sentences.filter(Boolean).join(' '), cards: [createMemberCard(member, joinDetails(points, tier))] };
}

export async function answerPoints(input: HandlerInput): Promise<Answer> {
  const member = await resolveOtherMember(input);
  if (member) return describePublicScore(input, member);

  const { points, tier, monthPoints, nextTier, pointsToNextTier } = await getStanding(input.context);
  const total = formatCount(points, 'point');
  return answerForPeriods(input, async ({ range, label }) => {
    if (!range) {
      return {
        reply: `Your lifetime Biz Score is ${total}, which puts you in ${tier}${nextTier ? `, ${pointsToNextTier} short of ${nextTier}` : ''}.`,
        cards: [createFiguresCard({ 'Biz Score': points, 'This month': monthPoints })],
      };
    }
    const earned = (await getMemberTotals(input.context, range)).points;
    return {
      reply: `You earned ${formatCount(earned, 'point')} ${label}. Your lifetime Biz Score is ${total}.`,
      cards: [createFiguresCard({ Earned: earned, 'Biz Score': points })],
    };
  });
}

function resolveLeaderboardPeriod(input: HandlerInput, choices: string[]): LeaderboardQuery['period'] {
  const { today } = input.context.caller;
  const range = resolvePeriods(input)[0]?.range;
  if (!range || (range.from === today && range.to === today)) return 'lifetime';
  const month = getCalendarRange(today, 'month');
  if (range.from === month.from && range.to === month.to) return 'month';
  throw new ClarificationError(
    'The leaderboard ranks lifetime points and this month’s. Which would you like?',
    choices,
  );
}

const PERIOD_LABELS = { lifetime: 'on lifetime points', month: 'this month' };

export async function answerRank(input: HandlerInput): Promise<Answer> {
  const member = await resolveOtherMember(input);
  if (member) return describePublicScore(input, member);

  const period = resolveLeaderboardPeriod(input, ['My rank', 'My rank this month']);
  const { items, nextCursor, currentMember } = await getLeaderboard(input.context, { period });
  const { rank, rankedMemberCount, points } = currentMember;
  if (rank === null) {
    return {
      reply: `You aren’t ranked while your membership is expired. You keep your ${formatCount(currentMember.lifetimePoints, 'point')}.`,
    };
  }
  // Past the first page, the member just ahead has not been read.
  const isOnFirstPage = !nextCursor || items.some((entry) => entry.points <= points);
  const ahead = isOnFirstPage ? items.findLast((entry) => entry.points > points) : undefined;
  const gap = ahead ? ` ${ahead.fullName} is ${formatCount(ahead.points - points, 'point')} ahead of you.` : '';
  if (points === 0 && rank === 1) {
    return {
      reply: `No one in your chapter has scored ${period === 'month' ? 'this month' : 'yet'}, so there are no ranks.`,
      cards: [createLinkCard('leaderboard')],
    };
  }
  return {
    reply: `You are rank ${rank} of ${rankedMemberCount} in your chapter ${PERIOD_LABELS[period]}, with ${formatCount(points, 'point')}.${gap}`,
    cards: [
      createFiguresCard({ Rank: `${rank} of ${rankedMemberCount}`, Points: points }),
      createLinkCard('leaderboard'),
    ],
  };
}

export async function answerLeaderboard(input: HandlerInput): Promise<Answer> {
  const period = resolveLeaderboardPeriod(input, ['Who leads the chapter?', 'Who leads this month?']);
  const topCount = input.message.words.map((word) => TOP_COUNTS.get(word)).find(Boolean) ?? DEFAULT_TOP_COUNT;
  const { items } = await getLeaderboard(input.context, { period });
  const lines = items
    .filter(({ points }) => points > 0)
    .slice(0, topCount)
    .map(({ rank, fullName, points }) => `${rank}. ${fullName}, ${formatCount(points, 'point')}`);
  const reply =
    lines.length > 0
      ? [`Leading your chapter ${PERIOD_LABELS[period]}:`, ...lines].join('\n')
      : `No one in your chapter has scored ${period === 'month' ? 'this month' : 'yet'}, so the lead is there to take.`;
  return { reply, cards: [createLinkCard('leaderboard')] };
}
