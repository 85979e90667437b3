import { formatDate } from '../../../utils/dates.js';
import { listOpenReferrals } from '../../referrals/service.js';
import { createLinkCard, createListReply, MAX_LIST_LENGTH, type Answer, type HandlerInput } from './answer.js';
import { resolveSubject } from './privateFigures.js';
import { formatCount, joinDetails } from './wording.js';

const STATUS_LABELS = { given: 'Not yet contacted', contacted: 'Contacted', inProgress: 'In progress' };
const GIVEN_WORDS = ['gave', 'given', 'passed', 'sent', 'diye'];

export async function answerOpenReferrals(input: HandlerInput): Promise<Answer> {
  const { context, message } = input;
  const template = message.template.join(' ');
  const member = await resolveSubject(input);
  if (member && !/\b(?:from|to|gave) \{member\}|\{member\} (?:gave|sent|passed) me/.test(template)) {
    return {
      outcome: 'declined',
      reply: `I can’t show ${member.fullName}’s referrals. Only a referral’s giver and receiver can read it.`,
    };
  }

  const directionWord = message.words.find((word) => word === 'received' || GIVEN_WORDS.includes(word));
  const isGiven =
    GIVEN_WORDS.includes(directionWord ?? '') && !/\b(?:gave|given|sent|passed) (?:to )?me\b/.test(template);
  const direction = isGiven ? 'given' : 'received';
  const referrals = await listOpenReferrals(context, { direction, counterpartId: member?.id }, MAX_LIST_LENGTH);
  const openCount = referrals[0]?.openCount ?? 0;
  const scope = `that you ${isGiven ? 'gave' : 'received'}${member ? ` ${isGiven ? 'to' : 'from'} ${member.fullName}` : ''}`;
  if (openCount === 0) return { reply: `No referral ${scope} is still open.` };

  const cards = referrals.map((referral) => ({
    type: 'referral' as const,
    id: referral.id,
    title: referral.contactName || 'Referral',
    detail: joinDetails(
      STATUS_LABELS[referral.status],
      `${isGiven ? 'to' : 'from'} ${referral.counterpart.fullName}`,
      formatDate(referral.occurredOn),
    ),
  }));
  const ending = openCount > cards.length ? ` (first ${cards.length} shown):` : ':';
  return {
    ...createListReply(
      `${formatCount(openCount, 'referral')} ${scope} ${openCount === 1 ? 'is' : 'are'} still open${ending}`,
      cards.map(({ title, detail }) => `${title}: ${detail}`),
    ),
    cards: [...cards, createLinkCard(isGiven ? 'givenReferrals' : 'receivedReferrals')],
  };
}
