import { getStanding } from '../../leaderboard/service.js';
import type { ScoringRule } from '../../scoring/schemas.js';
import { getScoringTable } from '../../scoring/service.js';
import { containsPhrase } from '../entities/glossary.js';
import { createFiguresCard, type Answer, type HandlerInput } from './answer.js';
import { resolveOtherMember } from './resolveMembers.js';
import { describePublicScore } from './score.js';
import { formatCount, formatList } from './wording.js';

/** Activities that together earn at least `gap` points under `rules`. */
function describePlan(gap: number, rules: ScoringRule[]): string {
  const getPoints = (kind: ScoringRule['kind']): number => rules.find((rule) => rule.kind === kind)?.points ?? 0;
  const [referralPoints, meetingPoints] = [getPoints('referralGiven'), getPoints('meeting')];
  const formatReferrals = (points: number) => formatCount(Math.ceil(points / referralPoints), 'referral');
  const formatMeetings = (points: number) => formatCount(Math.ceil(points / meetingPoints), '1-to-1');

  const options = [];
  if (referralPoints > 0) options.push(formatReferrals(gap));
  if (meetingPoints > 0) options.push(formatMeetings(gap));
  if (options.length === 2 && gap >= 2 * referralPoints) {
    const referralShare = Math.floor(gap / 2 / referralPoints) * referralPoints;
    options.push(formatList([formatReferrals(referralShare), formatMeetings(gap - referralShare)]));
  }
  return options.length > 0 ? [' Any of these gets you there:', ...options].join('\n• ') : '';
}

export async function answerNextTier(input: HandlerInput): Promise<Answer> {
  const member = await resolveOtherMember(input);
  if (member) return describePublicScore(input, member);

  const { points, tier } = await getStanding(input.context);
  const { rules, tiers } = await getScoringTable(input.context);
  const namedTier = input.message.texts
    .map((text) => tiers.findLast(({ name }) => containsPhrase(text, [name])))
    .find(Boolean);
  const isReached = namedTier !== undefined && namedTier.minPoints <= points;
  const target = namedTier && !isReached ? namedTier : tiers.find(({ minPoints }) => minPoints > points);
  const standing = `You have ${formatCount(points, 'point')}${isReached ? `, so you have already reached ${namedTier.name}` : ''}.`;
  if (!target) return { reply: `${standing} You are in ${tier}, the top tier.` };

  const gap = target.minPoints - points;
  return {
    reply: `${standing} You need ${gap.toLocaleString('en-IN')} more to reach ${target.name} at ${target.minPoints.toLocaleString('en-IN')}.${describePlan(gap, rules)}`,
    cards: [createFiguresCard({ 'Biz Score': points, [`To ${target.name}`]: gap })],
  };
}
