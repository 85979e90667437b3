import { formatDate } from '../../../utils/dates.js';
import { formatRupees } from '../../../utils/money.js';
import { getSharedActivity } from '../../directory/service.js';
import type { Member } from '../../members/schemas.js';
import type { MemberTotals } from '../../metrics/schemas.js';
import { getMemberTotals } from '../../metrics/service.js';
import { getChapterActivity } from '../../reports/service.js';
import type { Period } from '../entities/periodRules.js';
import { createFiguresCard, type Answer, type Handler, type HandlerInput } from './answer.js';
import { canReadFiguresOf, createRefusal, resolveSubject } from './privateFigures.js';
import { listOtherNames } from './resolveMembers.js';
import { answerForPeriods, toBoundedRange } from './resolvePeriods.js';
import { capitalize, formatCount, pluralize } from './wording.js';

/** Matches a template that asks what passed between the caller and the member, such as "did i give {member}". */
const SHARED_PATTERN =
  /\b(?:(?:did|have|do) i|i (?:have(?! an? | to )|gave|got|received|met|did|had|passed)|(?<!^give )me(?! \{)|maine|mujhe|and i)\b|\b(?:with|from) (?:\{member\}|him|her)|\{member\} (?:se|ke sa+th)\b/;
/** Matches a request for the member's own figures, which overrides "I have a call with {member}". */
const POSSESSIVE_PATTERN = /\b(?:his|(?:all|need|want|show|me|are|is) her|u[sn]k[aei](?! sa+th)) \S/;

type Totals = Omit<MemberTotals, 'points'> & { points?: number };

interface Figure {
  /** Follows "you" or a name. */
  describe(totals: Totals): string;
  listValues(totals: Totals, isOwn: boolean): Record<string, string | number>;
}

const REFERRALS: Figure = {
  describe: (totals) =>
    `gave ${formatCount(totals.referralsGivenCount, 'referral')} and received ${totals.referralsReceivedCount}`,
  listValues: (totals) => ({
    [`${pluralize(totals.referralsGivenCount, 'Referral')} given`]: totals.referralsGivenCount,
    [`${pluralize(totals.referralsReceivedCount, 'Referral')} received`]: totals.referralsReceivedCount,
  }),
};
const BUSINESS: Figure = {
  describe: (totals) =>
    `generated ${formatRupees(totals.businessGeneratedInr)} of business for others and closed ${formatRupees(totals.businessClosedInr)}`,
  listValues: (totals, isOwn) => ({
    [isOwn ? 'Business you generated' : 'Business generated']: formatRupees(totals.businessGeneratedInr),
    [isOwn ? 'Business you closed' : 'Business closed']: formatRupees(totals.businessClosedInr),
  }),
};
const ONE_TO_ONES: Figure = {
  describe: (totals) => `had ${formatCount(totals.oneToOneCount, '1-to-1')}`,
  listValues: (totals) => ({ [pluralize(totals.oneToOneCount, '1-to-1')]: totals.oneToOneCount }),
};
const INDUCTIONS: Figure = {
  describe: (totals) => `inducted ${formatCount(totals.inductionCount, 'member')}`,
  listValues: (totals) => ({ [pluralize(totals.inductionCount, 'Induction')]: totals.inductionCount }),
};
const ALL_FIGURES = [REFERRALS, ONE_TO_ONES, INDUCTIONS, BUSINESS];

/** `subject` is "you", a member's name or "your chapter". */
export function describeTotals(subject: string, totals: Totals, { label }: Period, figures = ALL_FIGURES): Answer {
  const phrases = figures.map((figure) => figure.describe(totals));
  const values = Object.fromEntries(
    figures.flatMap((figure) => Object.entries(figure.listValues(totals, subject === 'you'))),
  );
  if (figures.length === 1)
    return { reply: `${capitalize(label)}, ${subject} ${phrases[0]}.`, cards: [createFiguresCard(values)] };

  const points = totals.points === undefined ? [] : [`earned ${formatCount(totals.points, 'point')}`];
  return {
    reply: [`${capitalize(label)}, ${subject}:`, ...points, ...phrases].join('\n• '),
    shortReply: `${capitalize(label)}, ${subject} ${points[0] ? `${points[0]}, with` : 'recorded'}:`,
    cards: [createFiguresCard(values)],
  };
}

async function describeSharedActivity({ context, message }: HandlerInput, member: Member): Promise<Answer> {
  const shared = await getSharedActivity(context, member.id);
  const lastMeeting = shared.lastOneToOneDate ? `, the last on ${formatDate(shared.lastOneToOneDate)}` : '';
  const limit = message.periods.length > 0 ? 'I can’t narrow this to a period. ' : '';
  const lines = [
    `${limit}Between you and ${member.fullName}, over your lifetime as members:`,
    `You ${REFERRALS.describe({ ...shared, inductionCount: 0 })}`,
    `You generated ${formatRupees(shared.businessGeneratedInr)} for them and closed ${formatRupees(shared.businessClosedInr)} through them`,
    `You had ${formatCount(shared.oneToOneCount, '1-to-1')}${lastMeeting}`,
  ];
  return { reply: lines.join('\n• ') };
}

function createFigureHandler(figures: Figure[]): Handler {
  return async (input) => {
    const { context, message } = input;
    const member = await resolveSubject(input);
    if (!member) {
      return answerForPeriods(input, async (period) =>
        describeTotals('you', await getMemberTotals(context, period.range ?? {}), period, figures),
      );
    }
    if (listOtherNames(input).filter(({ candidates }) => candidates.length > 0).length > 1) {
      return {
        outcome: 'declined',
        reply: 'I can’t share what passed between two other members. Ask me about one member at a time.',
      };
    }
    const template = message.template.join(' ');
    const isShared = SHARED_PATTERN.test(template) && !POSSESSIVE_PATTERN.test(template);
    if (isShared) return describeSharedActivity(input, member);
    if (!canReadFiguresOf(input, member)) return createRefusal(member);

    return answerForPeriods(input, async (period) => {
      const range = toBoundedRange(period, context.caller.today);
      const { rows } = await getChapterActivity(context, { chapterId: member.chapterId, ...range });
      const totals = rows.find(({ memberId }) => memberId === member.id);
      return totals
        ? describeTotals(member.fullName, totals, period, figures)
        : { reply: `${member.fullName} has no activity ${period.label}.` };
    });
  };
}

export const answerReferralCount = createFigureHandler([REFERRALS]);
export const answerBusiness = createFigureHandler([BUSINESS]);
export const answerOneToOneTotal = createFigureHandler([ONE_TO_ONES]);
export const answerInductionCount = createFigureHandler([INDUCTIONS]);
export const answerSummary = createFigureHandler(ALL_FIGURES);
