import { addToDate, formatDate } from '../../../utils/dates.js';
import { toPaise } from '../../../utils/money.js';
import { countMembersByFilter } from '../../memberAdmin/listService.js';
import type { ActivityFigures } from '../../reports/schemas.js';
import { getChapterActivity } from '../../reports/service.js';
import { findActivityKind } from '../entities/activityKinds.js';
import { hasAnyWord } from '../entities/parseMessage.js';
import { createWordSet } from '../entities/words.js';
import { createLinkCard, createMemberCard, createMemberListAnswer, type Answer, type HandlerInput } from './answer.js';
import { answerForPeriods, resolvePeriods, toBoundedRange } from './resolvePeriods.js';
import { formatCount } from './wording.js';

const DEFAULT_PERIOD_DAYS = 30;
const EXPIRED_WORDS = createWordSet('expired lapsed overdue renewed');

export function answerExpiringMembers(input: HandlerInput): Answer {
  const { today } = input.context.caller;
  const asksForExpired = hasAnyWord(input.message, EXPIRED_WORDS);
  const period = resolvePeriods(input, asksForExpired ? 'past' : 'future').find(({ range }) => range);
  const isPast = asksForExpired || (period?.range?.to ?? today) < today;
  const defaultRange = isPast
    ? { from: '', to: today }
    : { from: today, to: addToDate(today, { days: DEFAULT_PERIOD_DAYS }) };
  const { from, to } = period?.range ?? defaultRange;
  const label = period?.label ?? (isPast ? 'without being renewed' : `in the next ${DEFAULT_PERIOD_DAYS} days`);

  const cards = input.roster
    .filter(({ membershipExpiry }) => membershipExpiry >= from && membershipExpiry <= to)
    .filter(({ status }) => (status === 'expired') === isPast)
    .sort((first, second) => first.membershipExpiry.localeCompare(second.membershipExpiry) * (isPast ? -1 : 1))
    .map((member) =>
      createMemberCard(member, `${isPast ? 'Expired' : 'Expires'} ${formatDate(member.membershipExpiry)}`, 'manage'),
    );
  const verb = isPast ? 'expired' : 'will expire';
  const answer =
    cards.length > 0
      ? createMemberListAnswer(
          `${formatCount(cards.length, 'membership')} ${verb} ${label}`,
          cards,
          isPast ? 'expiredMembers' : 'expiringMembers',
        )
      : { reply: `No membership ${verb} ${label}.` };
  return { ...answer, period: period?.range };
}

export async function answerPendingInvites({ context, roster }: HandlerInput): Promise<Answer> {
  const { pendingApproval } = await countMembersByFilter(context, context.caller.chapterId);
  const approvals = pendingApproval > 0 ? `You have ${formatCount(pendingApproval, 'induction')} to approve. ` : '';
  const cards = roster
    .filter(({ status }) => status === 'invited')
    .map((member) => createMemberCard(member, member.email ?? 'Invited', 'manage'));
  if (cards.length === 0) {
    return { reply: `${approvals}No invited member is waiting to sign in.`, cards: [createLinkCard('invitedMembers')] };
  }
  const waiting = `${formatCount(cards.length, 'invited member')} ${cards.length === 1 ? 'hasn’t' : 'haven’t'} signed in yet`;
  return createMemberListAnswer(approvals + waiting, cards, 'invitedMembers');
}

/** What counts as taking part. Receiving a referral does not, because it needs nothing from the member. */
function getActivityTest(words: string[]): { omission: string; isActive(figures: ActivityFigures): boolean } {
  const kind = findActivityKind(words);
  if (kind === 'referralGiven')
    return { omission: 'gave no referral', isActive: (figures) => figures.referralsGivenCount > 0 };
  if (kind === 'meeting') return { omission: 'had no 1-to-1', isActive: (figures) => figures.oneToOneCount > 0 };
  return {
    omission: 'logged no referral, 1-to-1, thank-you or induction',
    isActive: (figures) =>
      figures.referralsGivenCount + figures.oneToOneCount + figures.inductionCount > 0 ||
      toPaise(figures.businessClosedInr) > 0n,
  };
}

export function answerInactiveMembers(input: HandlerInput): Promise<Answer> {
  const { context, roster, message } = input;
  const { chapterId, today } = context.caller;
  const { omission, isActive } = getActivityTest(message.words);
  const defaultPeriod = {
    range: { from: addToDate(today, { days: -DEFAULT_PERIOD_DAYS }), to: today },
    label: `in the last ${DEFAULT_PERIOD_DAYS} days`,
  };
  return answerForPeriods(
    input,
    async (period) => {
      const range = toBoundedRange(period, today);
      const { rows } = await getChapterActivity(context, { chapterId, ...range });
      const activeIds = new Set(rows.filter(isActive).map(({ memberId }) => memberId));
      const cards = roster
        .filter(({ id, status, joinedOn }) => status === 'active' && joinedOn <= range.to && !activeIds.has(id))
        .map((member) => createMemberCard(member, member.businessName || member.city, 'manage'));
      if (cards.length === 0) return { reply: `There is no member who ${omission} ${period.label}.` };
      return createMemberListAnswer(
        `${formatCount(cards.length, 'member')} ${omission} ${period.label}`,
        cards,
        'chapterReport',
      );
    },
    defaultPeriod,
  );
}
