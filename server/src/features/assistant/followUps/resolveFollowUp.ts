import type { ParsedMessage } from '../entities/parseMessage.js';
import { isPlaceholder } from '../entities/words.js';
import { HANDLERS } from '../handlers/index.js';
import { isContinuation, isElliptical, readBareName } from './ellipsis.js';
import { applyNameChoice, mergeMessages } from './mergeMessages.js';
import { switchActivity, switchScope } from './switchIntent.js';

/** An intent with the entities to answer it from. */
export interface Query {
  intentName: string;
  message: ParsedMessage;
}

const DRAFT_DETAIL_PATTERN =
  /^(?:and )?(?:yes|confirm|(?:save|send|submit) it|it was about|about|regarding|we (?:discussed|talked)|topics?|(?:he|she|they) (?:needs?|wants?)|(?:his|her|their) (?:number|phone|email) is)\b/;

export function mayDependOnHistory(message: ParsedMessage): boolean {
  return (
    isContinuation(message) ||
    isElliptical(readBareName(message)) ||
    DRAFT_DETAIL_PATTERN.test(message.template.join(' '))
  );
}

/** Reads `message` as a change to `previous`. Returns undefined when it is a question of its own. */
export function resolveFollowUp(followUp: ParsedMessage, previous: Query): Query | undefined {
  const message = readBareName(followUp);
  const merged = mergeMessages(message, previous.message);
  const rescopedIntentName = isElliptical(message) ? switchScope(message, previous.intentName) : undefined;
  if (rescopedIntentName) return { intentName: rescopedIntentName, message: { ...message, periods: merged.periods } };

  const accepted = HANDLERS[previous.intentName]?.followUpEntities;
  const isDraftDetail =
    previous.intentName.startsWith('draft') && DRAFT_DETAIL_PATTERN.test(message.template.join(' '));
  const fitsPrevious = accepted && message.template.filter(isPlaceholder).every((entity) => accepted.includes(entity));
  const isNameChoice = applyNameChoice(message, previous.message.names) !== undefined;
  // After the points, "the next one" is the next tier.
  if (previous.intentName === 'points' && isElliptical(message) && message.template.includes('next'))
    return { intentName: 'nextTier', message: merged };
  if (isDraftDetail || ((fitsPrevious || isNameChoice) && isElliptical(message)))
    return { intentName: previous.intentName, message: merged };

  const intentName = isContinuation(message) ? switchActivity(message, previous.intentName) : undefined;
  return intentName ? { intentName, message: { ...merged, amountInr: message.amountInr } } : undefined;
}
