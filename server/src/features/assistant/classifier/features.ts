import { stemmer } from 'stemmer';

const CHARACTER_GRAM_SIZES = [3, 4];
const MAX_PAIRED_CONCEPTS = 12;
const UNKNOWN_WORD = '{unknown}';
const DOMAIN_MARK = '*';
/** Chosen by the accuracy on examples that were left out of training. */
const GROUP_WEIGHTS = { stems: 0.7, stemBigrams: 0.5, characters: 1, concepts: 0.7, conceptPairs: 0.7 };

/** Each group is normalised on its own, so the many character grams do not outweigh the words. */
export interface FeatureGroup {
  grams: Set<string>;
  /** The length of the group's part of the vector. */
  weight: number;
}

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

function isDomainConcept(concept: string): boolean {
  return concept === '{member}' || concept.startsWith(DOMAIN_MARK);
}

export function hasDomainConcept(words: string[], concepts: Lexicon['concepts']): boolean {
  return words.some((word) => isDomainConcept(concepts.get(stemmer(word)) ?? word));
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

/** Keeps a word apart from a concept or a character gram with the same spelling. */
function addPrefix(prefix: string, grams: string[]): Set<string> {
  return new Set(grams.map((gram) => prefix + gram));
}

/** Stemmed word 1–2-grams, character 3–4-grams, and the words' concepts singly, in sequence and in pairs. */
export function listFeatures(words: string[], { concepts, isKnownWord }: Lexicon): FeatureGroup[] {
  const stems = words.map((word) => stemmer(word));
  const conceptSequence = words.flatMap((word, index) => {
    if (word.startsWith('{')) return word;
    return concepts.get(stems[index] ?? '') ?? (isKnownWord(word) ? [] : UNKNOWN_WORD);
  });
  const scope = conceptSequence.some(isDomainConcept) ? [] : ['noDomain'];
  const scopedConcepts = [...scope, ...conceptSequence];
  const conceptPairs = [...listBigrams(conceptSequence), ...listPairs(scopedConcepts)];
  return [
    { weight: GROUP_WEIGHTS.stems, grams: addPrefix('word:', stems) },
    { weight: GROUP_WEIGHTS.stemBigrams, grams: addPrefix('word:', listBigrams(stems)) },
    { weight: GROUP_WEIGHTS.characters, grams: new Set(listCharacterGrams(words)) },
    { weight: GROUP_WEIGHTS.concepts, grams: addPrefix('concept:', scopedConcepts) },
    { weight: GROUP_WEIGHTS.conceptPairs, grams: addPrefix('concept:', conceptPairs) },
  ];
}
