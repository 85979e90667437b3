import type { ScoreKind } from '../../database/schema.generated.js';
import { findActivityKind } from './entities/activityKinds.js';
import { containsPhrase } from './entities/glossary.js';
import type { NameMention } from './entities/names.js';
import { hasAnyWord, type ParsedMessage } from './entities/parseMessage.js';
import { anchorPeriod } from './entities/periods.js';
import { createWordSet, isPlaceholder } from './entities/words.js';
import { HANDLERS } from './handlers/index.js';

/** An intent with the entities to answer it from. */
export interface Query {
  intentName: string;
  message: ParsedMessage;
}

const FILLER_WORDS = createWordSet(`
  and what about abt how for in on of to at from with by during over the a an is are was it that those them then now also
  too only just but so ok okay no not sorry oops wait i did do does have we meant mean make change instead rather same
  thing one ones any many much show check try there if be should were 's whole entire again amount date number as well
  ji bhai aur ka ki ke ko kya me mein liye bhi hai tha nahi kar batao kitna kitne wala accha`);
/** Words that narrow or widen the previous question without changing its subject. */
const QUALIFIER_WORDS = createWordSet(`
  given give gave passed received receive got get generated generate closed close mile diye total ever
  bronze silver gold platinum mine my myself mera mere meri first second third
  worldwide other others chapters chapter outside else elsewhere anywhere anyone someone more another
  zoom online virtual virtually person hot warm cold inside self after next expired already where when time venue cancelled rescheduled`);
const SELF_WORDS = createWordSet('mine my myself mera mere meri');
const MAX_BARE_NAME_WORDS = 3;
const ORDINALS = ['first', 'second', 'third'];
const CONTINUATION_PATTERN =
  /^(?:(?:ok|okay|thanks|great) )?(?:and|aur|also|same|then|now|(?:what|how) (?:about|abt))\b/;
const DRAFT_DETAIL_PATTERN =
  /^(?:and )?(?:yes|confirm|(?:save|send|submit) it|it was about|about|regarding|we (?:discussed|talked)|topics?|(?:he|she|they) (?:needs?|wants?)|(?:his|her|their) (?:number|phone|email) is)\b/;

export const FOLLOW_UP_WORDS = [...FILLER_WORDS, ...QUALIFIER_WORDS];

export const FIGURE_INTENTS: Partial<Record<ScoreKind, string>> = {
  referralGiven: 'referralCount',
  meeting: 'oneToOneCount',
  thankYouReceived: 'business',
  induction: 'inductionCount',
  attendance: 'attendance',
};
const HOW_TO_INTENTS: Partial<Record<ScoreKind, string>> = {
  referralGiven: 'howToReferral',
  meeting: 'howToOneToOne',
  thankYouReceived: 'howToThankYou',
  induction: 'howToInduction',
  testimonialWritten: 'howToWriteTestimonial',
};

function listTopicWords({ template }: ParsedMessage): string[] {
  return template.filter((word) => !isPlaceholder(word) && !FILLER_WORDS.has(word) && !QUALIFIER_WORDS.has(word));
}

/** Whether `message` opens as a continuation does, such as "and…" or "what about…". */
export function isContinuation({ template }: ParsedMessage): boolean {
  return CONTINUATION_PATTERN.test(template.join(' '));
}

/** Whether `message` has no topic of its own, as in "and last month?" or "make it 3 lakh". */
function isElliptical(message: ParsedMessage): boolean {
  const hasDetail = message.template.some((word) => isPlaceholder(word) || QUALIFIER_WORDS.has(word));
  return (hasDetail || message.template.at(-1) === 'me') && listTopicWords(message).length === 0;
}

export function mayDependOnHistory(message: ParsedMessage): boolean {
  return (
    isContinuation(message) ||
    isElliptical(readBareName(message)) ||
    DRAFT_DETAIL_PATTERN.test(message.template.join(' '))
  );
}

/** "Joshi", "the jeweller" or "the second one" chooses among the members that the previous name matched. */
function applyNameChoice(message: ParsedMessage, previousNames: NameMention[]): NameMention[] | undefined {
  const undecided = previousNames.find(({ candidates }) => candidates.length > 1);
  const ordinalIndex = ORDINALS.findIndex((ordinal) => message.words.includes(ordinal));
  const chosen = undecided?.candidates.filter(
    (member, index) =>
      index === ordinalIndex ||
      message.names[0]?.candidates.includes(member) ||
      containsPhrase(member.speciality, message.trade?.trade.names ?? []),
  );
  return chosen?.length
    ? previousNames.map((name) => (name === undecided ? { ...name, candidates: chosen } : name))
    : undefined;
}

function mergeNames(message: ParsedMessage, previousNames: NameMention[]): NameMention[] {
  const chosenNames = applyNameChoice(message, previousNames);
  if (chosenNames || message.names.length > 0) return chosenNames ?? message.names;
  return hasAnyWord(message, SELF_WORDS) || message.words.at(-1) === 'me' ? [] : previousNames;
}

/** Reads a short reply such as "Hitesh Doshi" as the name of someone outside the caller's chapter. */
function readBareName(message: ParsedMessage): ParsedMessage {
  const words = listTopicWords(message);
  const isName =
    message.names.length === 0 &&
    words.length <= MAX_BARE_NAME_WORDS &&
    words.every((word) => message.rareWords.includes(word));
  if (!isName || words[0] !== message.unfamiliarWords[0] || words.length === 0) return message;
  return { ...message, names: [{ words, candidates: [] }], template: ['{member}'] };
}

function mergeMessages(message: ParsedMessage, previous: ParsedMessage): ParsedMessage {
  const hasNewTarget = message.names.length > 0 || message.trade !== undefined;
  return {
    texts: [...message.texts, ...previous.texts],
    template: message.names.length > 0 && previous.names.length === 0 ? message.template : previous.template,
    words: [...message.words, ...previous.words],
    unfamiliarWords: hasNewTarget ? [] : previous.unfamiliarWords,
    rareWords: hasNewTarget ? [] : previous.rareWords,
    names: mergeNames(message, previous.names),
    periods:
      message.periods.length > 0
        ? message.periods.map((phrase) => anchorPeriod(phrase, previous.periods[0]))
        : previous.periods,
    amountInr: message.amountInr ?? previous.amountInr,
    contactInfo: message.contactInfo ?? previous.contactInfo,
    trade: message.trade ?? previous.trade,
    city: message.city ?? previous.city,
  };
}

/** The intent of a message such as "and 1-to-1s?", which asks the previous question about another activity. */
function switchActivity(message: ParsedMessage, previousIntentName: string): string | undefined {
  const topicWords = listTopicWords(message);
  const kind = findActivityKind(topicWords);
  const otherWords = topicWords.filter((word) => !findActivityKind([word]) && !['you', 'writing'].includes(word));
  if (!kind || otherWords.length > 0 || /\b(?:how (?:do|to)|what is|next)\b/.test(message.template.join(' ')))
    return undefined;
  if (hasAnyWord(message, SELF_WORDS) || message.words.includes('i')) return FIGURE_INTENTS[kind];
  if (previousIntentName === 'chapterTotals' && kind === 'attendance') return 'chapterAttendance';
  if (['scoringRules', 'chapterTotals', 'inactiveMembers'].includes(previousIntentName)) return previousIntentName;
  if (previousIntentName === 'howToEditRecord') return previousIntentName;
  return (Object.values(HOW_TO_INTENTS).includes(previousIntentName) ? HOW_TO_INTENTS : FIGURE_INTENTS)[kind];
}

/** Reads `message` as a change to `previous`. Returns undefined when it is a question of its own. */
export function resolveFollowUp(followUp: ParsedMessage, previous: Query): Query | undefined {
  const message = readBareName(followUp);
  const merged = mergeMessages(message, previous.message);
  const accepted = HANDLERS[previous.intentName]?.followUpEntities;
  const isDraftDetail =
    previous.intentName.startsWith('draft') && DRAFT_DETAIL_PATTERN.test(message.template.join(' '));
  const fitsPrevious = accepted && message.template.filter(isPlaceholder).every((entity) => accepted.includes(entity));
  const isNameChoice = applyNameChoice(message, previous.message.names) !== undefined;
  if (isDraftDetail || ((fitsPrevious || isNameChoice) && isElliptical(message)))
    return { intentName: previous.intentName, message: merged };

  const intentName = isContinuation(message) ? switchActivity(message, previous.intentName) : undefined;
  return intentName ? { intentName, message: { ...merged, amountInr: message.amountInr } } : undefined;
}
