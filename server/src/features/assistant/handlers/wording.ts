import { differenceInCalendarDays, parseISO } from 'date-fns';

import { foldText } from '../entities/words.js';

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;
const listFormat = new Intl.ListFormat('en-IN');

export function pluralize(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

/** Such as "1 referral" or "1,250 points". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-IN')} ${pluralize(count, noun)}`;
}

/** Such as "a, b and c". */
export function formatList(items: string[]): string {
  return listFormat.format(items);
}

export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Quotes `foldedPhrase`, with each of its words in the case in which `typedTexts` first has it. */
export function quoteAsTyped(foldedPhrase: string, typedTexts: string[]): string {
  const typedWords: string[] = typedTexts.join(' ').match(WORD_PATTERN) ?? [];
  const findTypedWord = (foldedWord: string): string =>
    typedWords.find((word) => foldText(word) === foldedWord) ?? foldedWord;
  return `“${foldedPhrase.replace(WORD_PATTERN, findTypedWord)}”`;
}

export function getFirstName({ fullName }: { fullName: string }): string {
  return fullName.split(' ')[0] ?? fullName;
}

/** "today", "tomorrow" or such as "in 5 days". `date` is not before `today`. */
export function formatDaysUntil(date: string, today: string): string {
  const dayCount = differenceInCalendarDays(parseISO(date), parseISO(today));
  return ['today', 'tomorrow'][dayCount] ?? `in ${formatCount(dayCount, 'day')}`;
}
