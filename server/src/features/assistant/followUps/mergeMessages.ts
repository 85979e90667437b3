import { containsPhrase } from '../entities/glossary.js';
import type { NameMention } from '../entities/names.js';
import type { ParsedMessage } from '../entities/parseMessage.js';
import { anchorPeriod } from '../entities/periods.js';
import { refersToCaller } from './ellipsis.js';

const ORDINALS = ['first', 'second', 'third'];

/** "Joshi", "the jeweller" or "the second one" chooses among the members that the previous name matched. */
export function applyNameChoice(message: ParsedMessage, previousNames: NameMention[]): NameMention[] | undefined {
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
  return refersToCaller(message) ? [] : previousNames;
}

export function mergeMessages(message: ParsedMessage, previous: ParsedMessage): ParsedMessage {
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
