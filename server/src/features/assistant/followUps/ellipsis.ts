import { hasAnyWord, type ParsedMessage } from '../entities/parseMessage.js';
import { createWordSet, isPlaceholder } from '../entities/words.js';

const FILLER_WORDS = createWordSet(`
  and what about abt how for in on of to at from with by during over the a an is are was it that those them then now also
  too only just but so ok okay no not sorry oops wait i did do does have we meant mean make change instead rather same
  thing one ones any many much show check try there if be should were 's whole entire again amount date number as well
  ji bhai aur ka ki ke ko kya me mein liye bhi hai tha nahi kar batao kitna kitne wala accha sirf bas dikhao bata karo toh pura poora wahi
  full complete figure figures count data want need see tell compare compared versus vs this these which alone
  wrong mistake correction correct update increase reduce put keep said its happened value`);
/** Words that narrow or widen the previous question without changing its subject. */
const QUALIFIER_WORDS = createWordSet(`
  given give gave passed received receive got get generated generate closed close mile diye total ever
  bronze silver gold platinum mine my myself mera mere meri main mai far first second third
  worldwide other others chapters chapter outside else elsewhere anywhere anyone anybody someone somebody koi more another options
  zoom online virtual virtually person hot warm cold inside self after next expired already where when time venue cancelled rescheduled
  start baje kab kaha kahan our everyone`);
const SELF_WORDS = createWordSet('mine my myself mera mere meri main mai');
const MAX_BARE_NAME_WORDS = 3;
const CONTINUATION_PATTERN =
  /^(?:(?:ok|okay|thanks|great) )?(?:and|aur|also|same|then|now|(?:what|how) (?:about|abt))\b/;
/** The rejected value in "not Asha, Bala" or "40k nahi, 60k". */
const RETRACTION_PATTERN = /^(?:(?:no|sorry|oops)\W+)*(?:not (?:\S+ ){0,2}\S+(?:,| but) |(?:\S+ ){1,2}nahi,? )/i;

export const FOLLOW_UP_WORDS = [...FILLER_WORDS, ...QUALIFIER_WORDS];

export function removeRetraction(text: string): string {
  return text.replace(RETRACTION_PATTERN, '');
}

/** Whether `message` turns to the caller, as in "and mine?" or "what about me". */
export function refersToCaller(message: ParsedMessage): boolean {
  return hasAnyWord(message, SELF_WORDS) || message.words.at(-1) === 'me';
}

export function listTopicWords({ template }: ParsedMessage): string[] {
  return template.filter((word) => !isPlaceholder(word) && !FILLER_WORDS.has(word) && !QUALIFIER_WORDS.has(word));
}

/** Whether `message` opens as a continuation does, such as "and…" or "what about…". */
export function isContinuation({ template }: ParsedMessage): boolean {
  return CONTINUATION_PATTERN.test(template.join(' '));
}

/** Reads "what about points" as "points". */
export function removeContinuation(template: string[]): string[] {
  const remainder = template.join(' ').replace(CONTINUATION_PATTERN, '').trim();
  return remainder ? remainder.split(' ') : template;
}

/** Whether `message` has no topic of its own, as in "and last month?" or "make it 3 lakh". */
export function isElliptical(message: ParsedMessage): boolean {
  const hasDetail = message.template.some((word) => isPlaceholder(word) || QUALIFIER_WORDS.has(word));
  return (hasDetail || message.template.at(-1) === 'me') && listTopicWords(message).length === 0;
}

/** Reads a short reply such as "Hitesh Doshi" as the name of someone outside the caller's chapter. */
export function readBareName(message: ParsedMessage): ParsedMessage {
  const words = listTopicWords(message);
  const isName =
    message.names.length === 0 &&
    words.length <= MAX_BARE_NAME_WORDS &&
    words.every((word) => message.rareWords.includes(word));
  if (!isName || words[0] !== message.unfamiliarWords[0] || words.length === 0) return message;
  return { ...message, names: [{ words, candidates: [] }], template: ['{member}'] };
}
