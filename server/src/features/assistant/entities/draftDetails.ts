// The free text of a draft is cut from the message as typed, so that it keeps its spelling and capitals.
import { CONTACT_PATTERN } from './contacts.js';
import { maskValues } from './parseMessage.js';

const MAX_DETAIL_LENGTH = 500;

const TOPICS_PATTERN =
  /\b(?:talked about|spoke about|to discuss|discussed(?: about)?|discussing|about|abt|regarding|re:|topics?(?: was| were| is)?:?)\s+(.+)/is;
const HINGLISH_TOPICS_PATTERN = /(?:,|\bmil[aie](?: th[aie])?|\bhui|\bkiya|\bpe)\s+([^,]{2,80}?) ke baa?re me/i;
const NEED_PATTERN =
  /\b(?:needs?|wants?|requires?|requirement(?: is)?:?|looking for|interested in|regarding|about)\s+(.+)/is;
const PURPOSE_PATTERN = /\b(?:for|on)\s+((?:(?!\b(?:for|on)\b).)+)/gis;
const CONTACT_NAME_PATTERN =
  /\b(?:refer|introduce|connect|pass|contact(?: is| name)?:?|prospect|named|called|friend|cousin|client|customer|neighbou?r|colleague|uncle|brother|sister)\s+(?=(\p{L}+(?: \p{L}+)?))/giu;
const NAME_BEFORE_CONTACT_PATTERN = new RegExp(`((?:\\p{L}+ )?\\p{L}+)[ ,(:-]+(?:${CONTACT_PATTERN.source})`, 'u');
/** Where free text ends and instructions to the assistant resume. */
const TRAILING_INSTRUCTION_PATTERN =
  /[,.;]\s*(?:(?:please|pls|kindly|can you)\b|(?:log|record|refer|pass|add) (?:it|this|him|her|to)\b|(?:his |her |their )?(?:number|phone|mobile|contact|email)\b|(?:very )?(?:hot|warm|cold)(?: lead| referral)?\W*$|thanks?\b).*|\s+(?:yesterday|today|on zoom|in person|please|pls)\W*$/is;

function cleanDetail(text: string | undefined): string | undefined {
  const detail = text
    ?.replace(TRAILING_INSTRUCTION_PATTERN, '')
    .replace(CONTACT_PATTERN, '')
    .slice(0, MAX_DETAIL_LENGTH)
    .replace(/[\s,.;:(-]+$/, '')
    .trim();
  return detail ? detail.charAt(0).toUpperCase() + detail.slice(1) : undefined;
}

export function extractTopics(text: string): string | undefined {
  return cleanDetail((TOPICS_PATTERN.exec(text) ?? HINGLISH_TOPICS_PATTERN.exec(text))?.[1]);
}

/** The last "for …" phrase that holds no amount or period and none of `excludedWords`. */
export function extractPurpose(text: string, excludedWords: string[]): string | undefined {
  const excludedTokens = ['{amount}', '{period}', 'him', 'her', 'me', ...excludedWords];
  const phrases = [...text.matchAll(PURPOSE_PATTERN)].flatMap(([, phrase]) => cleanDetail(phrase) ?? []);
  return phrases.findLast((phrase) => !maskValues(phrase).tokens.some((token) => excludedTokens.includes(token)));
}

export function extractNeed(text: string, excludedWords: string[]): string | undefined {
  const statement = text.replace(/\b(?:want|need) to (?:give|pass|refer|log|add|send|record)\b/gi, '');
  return cleanDetail(NEED_PATTERN.exec(statement)?.[1]) ?? extractPurpose(text, excludedWords);
}

/** The prospect's name: words that `isNameWord` accepts, after a cue such as "my friend" or before a phone number. */
export function extractContactName(text: string, isNameWord: (word: string) => boolean): string | undefined {
  const matches = [...text.matchAll(CONTACT_NAME_PATTERN), NAME_BEFORE_CONTACT_PATTERN.exec(text)];
  return matches
    .map((match) => (match?.[1] ?? '').split(' ').filter(isNameWord).map(cleanDetail).join(' '))
    .find(Boolean);
}
