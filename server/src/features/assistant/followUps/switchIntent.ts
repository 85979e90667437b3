import type { ScoreKind } from '../../../database/schema.generated.js';
import { findActivityKind } from '../entities/activityKinds.js';
import { hasAnyWord, type ParsedMessage } from '../entities/parseMessage.js';
import { createWordSet } from '../entities/words.js';
import { listTopicWords, refersToCaller } from './ellipsis.js';

const CHAPTER_WORDS = createWordSet('chapter our everyone');

const FIGURE_INTENTS: Partial<Record<ScoreKind, string>> = {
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
/** Intents that cover every kind of activity, and so stay the same when the kind changes. */
const ANY_ACTIVITY_INTENTS = ['scoringRules', 'chapterTotals', 'inactiveMembers', 'howToEditRecord'];
/** The same question about one member and about the chapter. The first pair that matches is used. */
const SCOPE_PAIRS = [
  { member: 'rank', chapter: 'leaderboard' },
  { member: 'points', chapter: 'leaderboard' },
  { member: 'attendance', chapter: 'chapterAttendance' },
  { member: 'membershipExpiry', chapter: 'expiringMembers' },
  { member: 'summary', chapter: 'chapterTotals' },
  { member: 'referralCount', chapter: 'chapterTotals' },
  { member: 'oneToOneCount', chapter: 'chapterTotals' },
  { member: 'business', chapter: 'chapterTotals' },
  { member: 'inductionCount', chapter: 'chapterTotals' },
];

export function isFigureIntent(intentName: string): boolean {
  return ['points', 'summary', 'chapterTotals', 'chapterAttendance', ...Object.values(FIGURE_INTENTS)].includes(
    intentName,
  );
}

/** The intent of "and the chapter?" after a member's figure, or of "and mine?" after the chapter's. */
export function switchScope(message: ParsedMessage, previousIntentName: string): string | undefined {
  if (hasAnyWord(message, CHAPTER_WORDS))
    return SCOPE_PAIRS.find(({ member }) => member === previousIntentName)?.chapter;
  const isAboutMember = refersToCaller(message) || message.names.length > 0;
  return isAboutMember ? SCOPE_PAIRS.find(({ chapter }) => chapter === previousIntentName)?.member : undefined;
}

/** The intent of a message such as "and 1-to-1s?", which asks the previous question about another activity. */
export function switchActivity(message: ParsedMessage, previousIntentName: string): string | undefined {
  const topicWords = listTopicWords(message);
  const kind = findActivityKind(topicWords);
  const otherWords = topicWords.filter((word) => !findActivityKind([word]) && !['you', 'writing'].includes(word));
  if (!kind || otherWords.length > 0 || /\b(?:how (?:do|to)|what is|next)\b/.test(message.template.join(' ')))
    return undefined;
  if (refersToCaller(message) || message.words.includes('i')) return FIGURE_INTENTS[kind];
  if (previousIntentName === 'chapterTotals' && kind === 'attendance') return 'chapterAttendance';
  if (ANY_ACTIVITY_INTENTS.includes(previousIntentName)) return previousIntentName;
  return (Object.values(HOW_TO_INTENTS).includes(previousIntentName) ? HOW_TO_INTENTS : FIGURE_INTENTS)[kind];
}
