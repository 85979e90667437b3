import type { ScoreKind } from '../../../database/schema.generated.js';
import { createMembershipExpiredError } from '../../../http/errors.js';
import { formatDate } from '../../../utils/dates.js';
import { formatRupees } from '../../../utils/money.js';
import type { Member } from '../../members/schemas.js';
import { calculatePoints } from '../../scoring/points.js';
import { getScoringTable } from '../../scoring/service.js';
import { createThankYouNoteSchema } from '../../thankYouNotes/schemas.js';
import { extractContactName, extractNeed, extractPurpose, extractTopics } from '../entities/draftDetails.js';
import type { NameMention } from '../entities/names.js';
import { resolvePeriod } from '../entities/periods.js';
import { createWordSet, foldText, splitWords } from '../entities/words.js';
import type { DraftCard } from '../schemas.js';
import { ClarificationError, toMemberSummary, type Answer, type Handler, type HandlerInput } from './answer.js';
import { resolveMention, resolveOtherMember } from './resolveMembers.js';
import { formatCount, getFirstName } from './wording.js';

const VIRTUAL_WORDS = createWordSet('zoom online virtual virtually video teams google gmeet skype webex phone call');
const IN_PERSON_WORDS = createWordSet('person face offline');
const RECEIVER_CUE_PATTERN = /^(?:to|for|with|give|send) |(?: ko| ke)$/;

interface Draft {
  /** Follows "Here’s a draft", such as "thank-you to Asha Rao for ₹5,000". */
  description: string;
  card: DraftCard;
}

function createDraftHandler(buildDraft: (input: HandlerInput) => Promise<Draft>): Handler {
  return async (input): Promise<Answer> => {
    if (input.context.caller.status === 'expired') {
      return {
        outcome: 'declined',
        reply: `${createMembershipExpiredError().message}. You can log activity again once it is renewed.`,
        suggestions: ['How do I renew my membership?', 'Who are my chapter’s leaders?'],
      };
    }
    const { description, card } = await buildDraft(input);
    const closing = `${card.member ? '' : 'Tell me the member’s name, or choose them in the form. '}Nothing is sent until you save it.`;
    return {
      reply: `Here’s a draft ${description}. ${closing}`,
      shortReply: `Here’s a draft. ${closing}`,
      cards: [card],
    };
  };
}

async function formatPoints({ context }: HandlerInput, kind: ScoreKind, amountInr?: string): Promise<string> {
  const rule = (await getScoringTable(context)).rules.find((candidate) => candidate.kind === kind);
  return formatCount(rule ? calculatePoints(rule, amountInr) : 0, 'point');
}

/** The newest of the message's texts in which `extract` finds something. */
function findDetail({ message }: HandlerInput, extract: (text: string) => string | undefined): string | undefined {
  return message.texts.map(extract).find(Boolean);
}

function listNameWords({ message }: HandlerInput, member?: Member): string[] {
  const typedWords = message.names
    .filter(({ candidates }) => member && candidates.includes(member))
    .flatMap(({ words }) => words);
  return [...typedWords, ...splitWords(member?.fullName ?? '')];
}

export const answerDraftThankYou = createDraftHandler(async (input) => {
  const { amountInr } = input.message;
  const member = await resolveOtherMember(input);
  const amountError = amountInr && createThankYouNoteSchema.shape.amountInr.safeParse(amountInr).error?.issues[0];
  if (amountError) throw new ClarificationError(`A thank-you can’t take that amount. ${amountError.message}.`);

  const note = findDetail(input, (text) => extractPurpose(text, listNameWords(input, member)));
  const detail = amountInr
    ? `${member ? getFirstName(member) : 'The giver'} earns ${await formatPoints(input, 'thankYouReceived', amountInr)}`
    : 'Add the amount in the form';
  return {
    description: `thank-you${member ? ` to ${member.fullName}` : ''}${amountInr ? ` for ${formatRupees(amountInr)}` : ''}`,
    card: { type: 'thankYouNoteDraft', member: member && toMemberSummary(member), detail, draft: { amountInr, note } },
  };
});

function resolveMeetingDate({ context: { caller }, message }: HandlerInput): string {
  const { today } = caller;
  if (message.periods.length === 0) return today;
  const ranges = message.periods.map((phrase) => resolvePeriod(phrase, { today, direction: 'past' })?.range);
  const date = ranges.find((range) => range && range.from === range.to)?.from;
  if (date && date <= today) return date;
  const isAhead = ranges.some((range) => range && range.from > today);
  throw new ClarificationError(
    isAhead
      ? 'A 1-to-1 is logged after it happens, so I can’t book one ahead. If you have already met, which day was it?'
      : 'Which day did you meet?',
    ['Today', 'Yesterday'],
  );
}

export const answerDraftOneToOne = createDraftHandler(async (input) => {
  const member = await resolveOtherMember(input);
  const topics = findDetail(input, extractTopics);
  // In "about the March launch" the month is a topic, not the date.
  const periods = input.message.periods.filter(({ start }) => !foldText(topics ?? '').includes(start));
  const date = resolveMeetingDate({ ...input, message: { ...input.message, periods } });
  const topicWords = splitWords(topics ?? '');
  const modeWord = input.message.words.find(
    (word) => !topicWords.includes(word) && (VIRTUAL_WORDS.has(word) || IN_PERSON_WORDS.has(word)),
  );
  const mode = VIRTUAL_WORDS.has(modeWord ?? '') ? 'virtual' : 'inPerson';
  return {
    description: `${mode === 'virtual' ? 'virtual ' : ''}1-to-1${member ? ` with ${member.fullName}` : ''} on ${formatDate(date)}`,
    card: {
      type: 'oneToOneDraft',
      member: member && toMemberSummary(member),
      detail: `You each earn ${await formatPoints(input, 'meeting')}`,
      draft: { date, mode, topics },
    },
  };
});

/** In "refer Rohit to Asha" the receiver is the name after "to", even if a member is also called Rohit. */
function findReceiverMention({ message: { template, names } }: HandlerInput): NameMention | undefined {
  if (names.length < 2) return undefined;
  const surroundings = template.flatMap((token, index) =>
    token === '{member}' ? `${template[index - 1]} ${template[index + 1]}` : [],
  );
  return names.find(
    ({ candidates }, index) => candidates.length > 0 && RECEIVER_CUE_PATTERN.test(surroundings[index] ?? ''),
  );
}

async function resolveReceiver(input: HandlerInput): Promise<Member | undefined> {
  const { message, roster, context } = input;
  if (message.words.includes('self')) return roster.find(({ id }) => id === context.caller.id);
  const mention = findReceiverMention(input);
  const receiver = await (mention ? resolveMention(input, mention) : resolveOtherMember(input));
  if (receiver?.status === 'expired') {
    throw new ClarificationError(
      `${receiver.fullName}’s membership has expired, so they can’t get new referrals. Who else could take it?`,
    );
  }
  return receiver;
}

export const answerDraftReferral = createDraftHandler(async (input) => {
  const { words, names, unfamiliarWords, contactInfo, template } = input.message;
  const receiver = await resolveReceiver(input);
  const receiverWords = listNameWords(input, receiver);
  const nameWords = [...names.flatMap((name) => name.words), ...unfamiliarWords].filter(
    (word) => !receiverWords.includes(word),
  );
  const draft = {
    type: (['self', 'inside', 'outside'] as const).find((type) => words.includes(type)),
    contactName: findDetail(input, (text) => extractContactName(text, (word) => nameWords.includes(foldText(word)))),
    contactInfo,
    need: findDetail(input, (text) => extractNeed(text, receiverWords)),
    // "Cold storage" is a trade, so "cold" counts only when it is still a word in the template.
    heat:
      (['hot', 'warm'] as const).find((heat) => words.includes(heat)) ??
      (template.includes('cold') ? ('cold' as const) : undefined),
  };
  return {
    description: `referral${receiver ? ` to ${receiver.fullName}` : ''}${draft.contactName ? `, with ${draft.contactName} as the contact` : ''}`,
    card: {
      type: 'referralDraft',
      member: receiver && toMemberSummary(receiver),
      detail: `You earn ${await formatPoints(input, 'referralGiven')}`,
      draft,
    },
  };
});
