import type { Member } from '../../members/schemas.js';
import { isTypoOf, type SpellChecker } from '../classifier/spelling.js';
import { createWordSet, splitWords } from './words.js';

const WORDS_BEFORE_NAME = createWordSet('thank thanks thankyou tyfcb met with did has does mr mrs ms dr shri');
const WORDS_AFTER_NAME = createWordSet("'s ka ki ke ko ne se ji bhai ben");
const FIGURE_WORDS = createWordSet(
  'points score rank tier referrals business attendance onetoone inductions expiry stats figures number contact details profile',
);
const MAX_NAME_WORDS = 4;
const MIN_SHORT_FORM_LENGTH = 6;

export const FIRST_PERSON_WORDS = createWordSet('i me my mine myself maine main mujhe mera mere meri apna');
export const PRONOUNS = createWordSet('he she him her his hers uska uske uski unka unke unki usne unhone usko unko');

export interface NameMention {
  words: string[];
  /** The members of the caller's chapter who have this name. Empty for anyone else. */
  candidates: Member[];
}

/** The members of a chapter under each word of their names. */
export type NameIndex = Map<string, Member[]>;

export function createNameIndex(roster: Member[]): NameIndex {
  const index: NameIndex = new Map();
  for (const member of roster) {
    for (const word of new Set(splitWords(member.fullName))) index.set(word, [...(index.get(word) ?? []), member]);
  }
  return index;
}

/** Whether `token` is neither English nor in any example, and no typo of such a word. */
export function isUnfamiliarWord(token: string, { isKnownWord, isEnglishWord, correctWord }: SpellChecker): boolean {
  return /^[\p{L}\p{M}]{3,30}$/u.test(token) && !isKnownWord(correctWord(token)) && !isEnglishWord(token);
}

/** Whether the tokens from `start` up to `end` stand where a person's name would, as in "points of Asha". */
function hasNameCue(tokens: string[], start: number, end: number): boolean {
  const [secondBefore = '', before = '', after = ''] = [tokens[start - 2], tokens[start - 1], tokens[end]];
  return (
    WORDS_BEFORE_NAME.has(before) ||
    (WORDS_AFTER_NAME.has(after) && tokens[end + 1] !== 'liye') ||
    (['of', 'by'].includes(before) && FIGURE_WORDS.has(secondBefore))
  );
}

/** Also matches a short form, such as "Venkat" for "Venkataraman". */
function findByTypo(word: string, index: NameIndex): Member[] {
  const isShortForm = (nameWord: string): boolean => word.length >= MIN_SHORT_FORM_LENGTH && nameWord.startsWith(word);
  const similarWords = [...index.keys()].filter(
    (nameWord) => word[0] === nameWord[0] && (isShortForm(nameWord) || isTypoOf(word, nameWord)),
  );
  return [...new Set(similarWords.flatMap((nameWord) => index.get(nameWord) ?? []))];
}

function matchName(tokens: string[], start: number, index: NameIndex, spelling: SpellChecker): NameMention | undefined {
  const findMembers = (word: string, isFirstWord: boolean): Member[] => {
    const canBeTypo = isFirstWord ? isUnfamiliarWord(word, spelling) : !spelling.isKnownWord(word);
    // "priyas" and "priyaji" are Priya.
    const typoMatches = () => index.get(word.replace(/(?:s|ji|bhai)$/, '')) ?? findByTypo(word, index);
    return index.get(word) ?? (canBeTypo ? typoMatches() : []);
  };

  const words: string[] = [];
  let candidates: Member[] = [];
  for (const word of tokens.slice(start, start + MAX_NAME_WORDS)) {
    const members = findMembers(word, words.length === 0);
    const remaining = words.length === 0 ? members : candidates.filter((member) => members.includes(member));
    // "Priya Sharma" is not Priya Nair, so an unfamiliar second word belongs to the name.
    const isOffRosterSurname =
      words.length === 1 &&
      candidates.length === 0 &&
      /^\p{L}/u.test(word) &&
      !spelling.isKnownWord(spelling.correctWord(word));
    const isOtherName = isOffRosterSurname || (words.length < 2 && isUnfamiliarWord(word, spelling));
    if (remaining.length === 0 && !isOtherName) break;
    words.push(word);
    candidates = remaining;
  }

  const [firstWord] = words;
  if (!firstWord) return undefined;
  const isOrdinaryWord = words.length === 1 && (spelling.isKnownWord(firstWord) || firstWord.length < 3);
  const isRosterName = !isOrdinaryWord && (candidates.length > 0 || index.has(firstWord));
  const hasCue = firstWord.length > 1 && hasNameCue(tokens, start, start + words.length);
  return isRosterName || hasCue ? { words, candidates } : undefined;
}

/** Replaces the names in `tokens` with `{member}`: those of the roster, and unfamiliar words that stand as a name. */
export function extractNames(
  tokens: string[],
  index: NameIndex,
  spelling: SpellChecker,
): { maskedTokens: string[]; names: NameMention[] } {
  const maskedTokens = [...tokens];
  const names: NameMention[] = [];
  for (let start = 0; start < maskedTokens.length; start += 1) {
    const mention = matchName(maskedTokens, start, index, spelling);
    if (!mention) continue;
    names.push(mention);
    maskedTokens.splice(start, mention.words.length, '{member}');
  }
  return { maskedTokens, names };
}
