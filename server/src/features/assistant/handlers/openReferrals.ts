import { runPipelined } from '../../../database/pipeline.js';
import type { RequestContext } from '../../../database/transactions.js';
import { formatDate } from '../../../utils/dates.js';
import type { Referral, ReferralListQuery } from '../../referrals/schemas.js';
import { listReferrals } from '../../referrals/service.js';
import { createLinkCard, createListReply, MAX_LIST_LENGTH, type Answer, type HandlerInput } from './answer.js';
import { resolveSubject } from './privateFigures.js';
import { formatCount, joinDetails } from './wording.js';

const OPEN_STATUSES = [
  { status: 'given', label: 'Not yet contacted' },
  { status: 'contacted', label: 'Contacted' },
  { status: 'inProgress', label: 'In progress' },
] as const;
const GIVEN_WORDS = ['gave', 'given', 'passed', 'sent', 'diye'];

/** Reads one page of each open status. `isComplete` is false when a status has more. */
async function listOpenReferrals(context: RequestContext, direction: ReferralListQuery['direction']) {
  const pages = await runPipelined(
    OPEN_STATUSES.map(async ({ status, label }) => {
      const { items, nextCursor } = await listReferrals(context, { direction, status });
      return { items: items.map((referral) => ({ statusLabel: label, ...referral })), nextCursor };
    }),
  );
  return { referrals: pages.flatMap(({ items }) => items), isComplete: pages.every(({ nextCursor }) => !nextCursor) };
}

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
  const getOtherParty = (referral: Referral) => (isGiven ? referral.receiver : referral.giver);
  const { referrals, isComplete } = await listOpenReferrals(context, isGiven ? 'given' : 'received');
  const matches = referrals.filter((referral) => !member || getOtherParty(referral).id === member.id);
  const scope = `that you ${isGiven ? 'gave' : 'received'}${member ? ` ${isGiven ? 'to' : 'from'} ${member.fullName}` : ''}`;
  if (matches.length === 0 && isComplete) return { reply: `No referral ${scope} is still open.` };

  const cards = matches.slice(0, MAX_LIST_LENGTH).map((referral) => ({
    type: 'referral' as const,
    id: referral.id,
    title: referral.contactName || 'Referral',
    detail: joinDetails(
      referral.statusLabel,
      `${isGiven ? 'to' : 'from'} ${getOtherParty(referral).fullName}`,
      formatDate(referral.occurredOn),
    ),
  }));
  const count = `${isComplete ? '' : 'At least '}${formatCount(matches.length, 'referral')}`;
  const ending = matches.length > cards.length ? ` (first ${cards.length} shown):` : ':';
  return {
    ...createListReply(
      `${count} ${scope} ${matches.length === 1 ? 'is' : 'are'} still open${ending}`,
      cards.map(({ title, detail }) => `${title}: ${detail}`),
    ),
    cards: [...cards, createLinkCard(isGiven ? 'givenReferrals' : 'receivedReferrals')],
  };
}
