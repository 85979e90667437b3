import { formatRupees } from '../../../utils/money.js';
import { calculatePoints } from '../../scoring/points.js';
import type { ScoringRule } from '../../scoring/schemas.js';
import { getScoringTable } from '../../scoring/service.js';
import { findActivityKind } from '../entities/activityKinds.js';
import { createLinkCard, createListReply, type Answer, type HandlerInput } from './answer.js';
import { formatCount, formatList } from './wording.js';

const EXAMPLE_AMOUNT_INR = '250000';

const RULE_WORDING: Record<ScoringRule['kind'], { subject: string; note: string }> = {
  meeting: { subject: 'A 1-to-1', note: 'Both members earn them.' },
  referralGiven: {
    subject: 'Giving a referral',
    note: 'Every type earns the same, and you keep them even if it is lost. Receiving one earns none.',
  },
  thankYouReceived: { subject: 'A thank-you', note: 'The points go to the member who is thanked.' },
  induction: { subject: 'An induction', note: 'They are taken back if the invite is rejected.' },
  testimonialWritten: { subject: 'Writing a testimonial', note: 'That is once for each member you write about.' },
  attendance: { subject: 'Being present at a chapter meeting', note: 'A substitute or an excused absence earns none.' },
};

function describeRule({ kind, points, unitInr, maxPoints }: ScoringRule): string {
  const rate = unitInr ? ` for each full ${formatRupees(unitInr)}, up to ${maxPoints} a note` : '';
  return `${RULE_WORDING[kind].subject} earns ${formatCount(points, 'point')}${rate}`;
}

function describeWorkedAmount(rule: ScoringRule, amountInr: string): string {
  return `${formatRupees(amountInr)} earns ${formatCount(calculatePoints(rule, amountInr), 'point')}.`;
}

export async function answerScoringRules({ context, message }: HandlerInput): Promise<Answer> {
  const { rules } = await getScoringTable(context);
  const kind = message.amountInr ? 'thankYouReceived' : findActivityKind(message.words);
  const rule = rules.find((candidate) => candidate.kind === kind);
  const cards = [createLinkCard('howPointsWork')];
  if (!rule)
    return { reply: createListReply('Your Biz Score adds up like this:', rules.map(describeRule)).reply, cards };

  const example = rule.unitInr ? ` So ${describeWorkedAmount(rule, message.amountInr ?? EXAMPLE_AMOUNT_INR)}` : '';
  return { reply: `${describeRule(rule)}.${example} ${RULE_WORDING[rule.kind].note}`, cards };
}

export async function answerTiers({ context, roster }: HandlerInput): Promise<Answer> {
  const { tiers } = await getScoringTable(context);
  const items = tiers.map(({ name, minPoints }) => `${name} from ${formatCount(minPoints, 'point')}`);
  const { reply } = createListReply('Your lifetime points decide your tier:', items);
  const points = roster.find(({ id }) => id === context.caller.id)?.points ?? 0;
  const gaps = tiers
    .filter(({ minPoints }) => minPoints > points)
    .map(({ name, minPoints }) => `${minPoints - points} short of ${name}`);
  const standing = `You have ${formatCount(points, 'point')}, ${gaps.length > 0 ? formatList(gaps) : 'which is the top tier'}.`;
  return { reply: `${reply}\n${standing}`, cards: [createLinkCard('howPointsWork')] };
}
