import getEditDistance from 'damerau-levenshtein';
import { stemmer } from 'stemmer';

const MIN_CORRECTABLE_LENGTH = 4;
const MAX_CORRECTABLE_LENGTH = 20;
/** From this length a word may be two edits from its correction, or differ in its first letter. */
const LONG_WORD_LENGTH = 7;
/** Many short names are one edit from some word, so a short word is corrected only to one that recurs. */
const MIN_SHORT_CORRECTION_COUNT = 2;

export interface SpellChecker {
  getWordCount(word: string): number;
  /** Whether the corpus has `word`. */
  isKnownWord(word: string): boolean;
  isEnglishWord(word: string): boolean;
  /** Returns the nearest known word, or `word` itself when it is known, is another English word, or nothing is near. */
  correctWord(word: string): string;
}

/** `word`, and each string that lacks one of its characters. Two words one edit apart always share one of these. */
function listDeletions(word: string): string[] {
  return [word, ...Array.from(word, (_, index) => word.slice(0, index) + word.slice(index + 1))];
}

/** The keys under which `word` is indexed. Collapsing doubled letters matches "refferal" with "referral". */
function listIndexKeys(word: string): string[] {
  return [...listDeletions(word), word.replace(/(.)\1+/g, '$1')];
}

export function isTypoOf(word: string, target: string): boolean {
  if (word.length < MIN_CORRECTABLE_LENGTH || Math.abs(word.length - target.length) > 2) return false;
  // A typo rarely changes both ends of a word, and this check is far cheaper than the edit distance.
  if (word.slice(0, 2) !== target.slice(0, 2) && word.at(-1) !== target.at(-1)) return false;
  if (word.length >= LONG_WORD_LENGTH) return getEditDistance(word, target).steps <= 2;
  return word[0] === target[0] && getEditDistance(word, target).steps <= 1;
}

/** `corpusWords` has repeats: of two corrections, the more frequent one wins. */
export function createSpellChecker(corpusWords: string[], englishStems: Set<string>): SpellChecker {
  const wordCounts = new Map<string, number>();
  for (const word of corpusWords) wordCounts.set(word, (wordCounts.get(word) ?? 0) + 1);

  const wordsByKey = new Map<string, string[]>();
  for (const word of wordCounts.keys()) {
    for (const key of new Set(listIndexKeys(word))) wordsByKey.set(key, [...(wordsByKey.get(key) ?? []), word]);
  }

  const getWordCount = (word: string): number => wordCounts.get(word) ?? 0;
  const isEnglishWord = (word: string): boolean => englishStems.has(stemmer(word));
  return {
    getWordCount,
    isEnglishWord,
    isKnownWord: (word) => wordCounts.has(word),
    correctWord(word) {
      if (wordCounts.has(word) || word.length > MAX_CORRECTABLE_LENGTH) return word;
      const minCount = word.length >= LONG_WORD_LENGTH ? 1 : MIN_SHORT_CORRECTION_COUNT;
      const [correction = word] = [...new Set(listIndexKeys(word).flatMap((key) => wordsByKey.get(key) ?? []))]
        .filter((candidate) => getWordCount(candidate) >= minCount && isTypoOf(word, candidate))
        .sort((first, second) => getWordCount(second) - getWordCount(first));
      // A misspelt ending, as in "attendence", leaves an English stem.
      return isEnglishWord(word) && stemmer(word) !== stemmer(correction) ? word : correction;
    },
  };
}
