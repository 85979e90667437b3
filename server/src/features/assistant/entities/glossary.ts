import { readDataFile, splitCommaList, splitLines } from '../dataFiles.js';
import { splitWords } from './words.js';

const MAX_PHRASE_WORDS = 3;

interface Trade {
  /** What the directory is searched for. */
  searchTerms: string[];
  /** What members call the trade. */
  names: string[];
  /** Words that point to the trade in a search but have other uses, such as "website" and "tax". */
  topics: string[];
}

export interface TradeMention {
  trade: Trade;
  /** The member's own words for it. */
  phrase: string;
}

/** A city's spellings, the current one first. */
export type City = string[];

type PhraseTable<Value> = Map<string, Value>;

export interface Glossary {
  tradesByName: PhraseTable<Trade>;
  tradesByTopic: PhraseTable<Trade>;
  cities: PhraseTable<City>;
  words: string[];
}

/** A full stemmer would merge "accountant" with "account". */
function toSingular(word: string): string {
  return word.replace(/(?<=\w[^s])s$/, '');
}

function toPhraseKey(words: string[]): string {
  return words.map(toSingular).join(' ');
}

function createPhraseTable<Value>(values: Value[], listPhrases: (value: Value) => string[]): PhraseTable<Value> {
  const entries = values.flatMap((value) =>
    listPhrases(value).map((phrase) => [toPhraseKey(splitWords(phrase)), value] as const),
  );
  // Reversed, so that the first line that has a phrase keeps it.
  return new Map(entries.reverse());
}

export async function loadGlossary(): Promise<Glossary> {
  const trades = splitLines(await readDataFile('trades.txt')).map((line) => {
    const [searchTerms = [], names = [], topics = []] = line.split('|').map((column) => splitCommaList(column));
    return { searchTerms, names, topics };
  });
  const cities = splitLines(await readDataFile('cities.txt')).map((line) => splitCommaList(line));
  return {
    tradesByName: createPhraseTable(trades, ({ names }) => names),
    tradesByTopic: createPhraseTable(trades, ({ topics }) => topics),
    cities: createPhraseTable(cities, (spellings) => spellings),
    words: [...trades.flatMap(({ names, topics }) => [...names, ...topics]), ...cities.flat()].flatMap(splitWords),
  };
}

/** Replaces each phrase of `table` in `tokens` with `placeholder`, longest phrase first. */
export function extractPhrases<Value>(
  tokens: string[],
  table: PhraseTable<Value>,
  placeholder: string,
): { maskedTokens: string[]; matches: { value: Value; phrase: string }[] } {
  const maskedTokens = [...tokens];
  const singulars = tokens.map(toSingular);
  const matches = [];
  for (let start = 0; start < maskedTokens.length; start += 1) {
    for (let length = MAX_PHRASE_WORDS; length > 0; length -= 1) {
      const value = table.get(singulars.slice(start, start + length).join(' '));
      if (value === undefined) continue;
      matches.push({ value, phrase: maskedTokens.slice(start, start + length).join(' ') });
      maskedTokens.splice(start, length, placeholder);
      singulars.splice(start, length, placeholder);
      break;
    }
  }
  return { maskedTokens, matches };
}

/** Whether `text` contains any of `phrases` as whole words, in the singular or the plural. */
export function containsPhrase(text: string, phrases: string[]): boolean {
  const textKey = ` ${toPhraseKey(splitWords(text))} `;
  return phrases.some((phrase) => textKey.includes(` ${toPhraseKey(phrase.toLowerCase().split(' '))} `));
}
