import { stemmer } from 'stemmer';

const CHARACTER_GRAM_SIZES = [3, 4];
const MAX_PAIRED_CONCEPTS = 12;
const UNKNOWN_WORD = '{unknown}';
const DOMAIN_MARK = '*';

/** Each group is normalised on its own, so the many character grams do not outweigh the words. */
export type FeatureGroups = string[][];

interface Lexicon {
  /** The concept of each word stem. */
  concepts: Map<string, string>;
  isKnownWord(word: string): boolean;
}

/** `lines` have the form `concept: word word word`. */
export function parseConcepts(lines: string[]): Lexicon['concepts'] {
  const entries = lines.flatMap((line) => {
    const [concept = '', ...words] = line.split(/:? /);
    return words.map((word) => [stemmer(word), concept] as const);
  });
  return new Map(entries.reverse());
}

export function hasDomainConcept(words: string[], concepts: Lexicon['concepts']): boolean {
  return words.some((word) => word === '{member}' || concepts.get(stemmer(word))?.startsWith(DOMAIN_MARK));
}

/** `^` and `$` mark the ends of the text. */
function listBigrams(terms: string[]): string[] {
  return [...terms, '$'].map((term, index) => `${terms[index - 1] ?? '^'} ${term}`);
}

/** A placeholder such as `{member}` has no spelling, so it has no character grams. */
function listCharacterGrams(words: string[]): string[] {
  const grams: string[] = [];
  for (const word of words.filter((candidate) => !candidate.startsWith('{'))) {
    const padded = ` ${word} `;
    for (const size of CHARACTER_GRAM_SIZES) {
      for (let start = 0; start + size <= padded.length; start += 1) grams.push(padded.slice(start, start + size));
    }
  }
  return grams;
}

/** Every pair regardless of order, so that "referral kaise du" matches "how do I give a referral". */
function listPairs(terms: string[]): string[] {
  const sorted = [...new Set(terms)].slice(0, MAX_PAIRED_CONCEPTS).sort();
  return sorted.flatMap((first, index) => sorted.slice(index + 1).map((second) => `${first}+${second}`));
}

/** Stemmed word 1–2-grams, character 3–4-grams, and the words' concepts singly, in sequence and in pairs. */
export function listFeatures(words: string[], { concepts, isKnownWord }: Lexicon): FeatureGroups {
  const stems = words.map((word) => stemmer(word));
  const conceptSequence = words.flatMap((word, index) => {
    if (word.startsWith('{')) return word;
    return concepts.get(stems[index] ?? '') ?? (isKnownWord(word) ? [] : UNKNOWN_WORD);
  });
  const scope = hasDomainConcept(words, concepts) ? [] : ['noDomain'];
  const conceptGrams = [
    ...scope,
    ...conceptSequence,
    ...listBigrams(conceptSequence),
    ...listPairs([...scope, ...conceptSequence]),
  ];
  return [
    [...stems, ...listBigrams(stems)].map((gram) => `word:${gram}`),
    listCharacterGrams(words),
    conceptGrams.map((gram) => `concept:${gram}`),
  ].map((grams) => [...new Set(grams)]);
}
