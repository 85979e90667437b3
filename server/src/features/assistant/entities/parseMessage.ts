import type { SpellChecker } from '../classifier/spelling.js';
import { extractAmount } from './amounts.js';
import { extractContact } from './contacts.js';
import { removeCourtesy } from './courtesy.js';
import { extractPhrases, type City, type Glossary, type TradeMention } from './glossary.js';
import { extractNames, isUnfamiliarWord, type NameIndex, type NameMention } from './names.js';
import { extractPeriods, type PeriodPhrase } from './periods.js';
import { canonicalizeSpelling, CLAUSE_BREAK, foldText, splitTokens } from './words.js';

/** A short capitalised word inside a sentence. It is more often a name than a typo, so it is not corrected. */
const PROPER_NOUN_PATTERN = /(?<=\p{L} )\p{Lu}\p{Ll}{2,6}(?!\p{L})/gu;
/** So is one after a verb that takes a person, unless it is a misspelt trade: "find renee" is not about renewing. */
const PERSON_OBJECT_PATTERN = /(?<=\b(?:thank|met|refer|find) )\p{L}{4,6}(?!\p{L})/giu;
const MAX_RARE_WORD_COUNT = 3;

export interface Vocabulary {
  glossary: Glossary;
  spelling: SpellChecker;
}

interface Values {
  periods: PeriodPhrase[];
  amountInr?: string;
  contactInfo?: string;
}

export interface ParsedMessage extends Values {
  /** The message as typed, followed by any earlier ones that it continues. */
  texts: string[];
  /** What the classifier reads: corrected words, with a placeholder for each entity. */
  template: string[];
  /** Like `template`, with trades and cities left as words. */
  words: string[];
  /** Words that may be a name. */
  unfamiliarWords: string[];
  /** Words that few examples have, which may be a business or a trade that the glossary lacks. */
  rareWords: string[];
  names: NameMention[];
  trade?: TradeMention;
  city?: City;
}

/** Tokenises `text`, with placeholders for contacts, periods and amounts. */
export function maskValues(text: string): Values & { tokens: string[] } {
  const { maskedText: withoutContacts, contactInfo } = extractContact(foldText(text));
  const { maskedText: withoutPeriods, periods } = extractPeriods(removeCourtesy(canonicalizeSpelling(withoutContacts)));
  const { maskedText, amountInr } = extractAmount(withoutPeriods);
  return { tokens: splitTokens(maskedText), periods, amountInr, contactInfo };
}

export function maskGlossaryPhrases(
  tokens: string[],
  glossary: Glossary,
): Pick<ParsedMessage, 'template' | 'trade' | 'city'> {
  const cities = extractPhrases(tokens, glossary.cities, '{city}');
  const trades = extractPhrases(cities.maskedTokens, glossary.tradesByName, '{trade}');
  // In "my restaurant's website" the topic is the website.
  const topicTokens = tokens.filter((_, index) => tokens[index + 1] !== "'s");
  const tradeMatch = trades.matches[0] ?? extractPhrases(topicTokens, glossary.tradesByTopic, '{trade}').matches[0];
  return {
    template: trades.maskedTokens.filter((token) => token !== CLAUSE_BREAK),
    trade: tradeMatch && { trade: tradeMatch.value, phrase: tradeMatch.phrase },
    city: cities.matches[0]?.value,
  };
}

/** Looks each word of one message up once. */
function createMessageSpellChecker(text: string, { spelling, glossary }: Vocabulary): SpellChecker {
  const findWords = (pattern: RegExp): string[] => (text.match(pattern) ?? []).map(foldText);
  const properNouns = [
    ...findWords(PROPER_NOUN_PATTERN),
    ...findWords(PERSON_OBJECT_PATTERN).filter((word) => !glossary.tradesByName.has(spelling.correctWord(word))),
  ];
  const corrections = new Map(properNouns.map((word) => [word, word]));
  return {
    ...spelling,
    correctWord(word) {
      const correction = corrections.get(word) ?? spelling.correctWord(word);
      corrections.set(word, correction);
      return correction;
    },
  };
}

export function parseMessage(text: string, vocabulary: Vocabulary, nameIndex: NameIndex): ParsedMessage {
  const spelling = createMessageSpellChecker(text, vocabulary);
  const { tokens, ...values } = maskValues(text.replace(/[{}]/g, ' '));
  const { maskedTokens, names } = extractNames(tokens, nameIndex, spelling);
  const correctedTokens = maskedTokens.map(spelling.correctWord);
  return {
    ...values,
    ...maskGlossaryPhrases(correctedTokens, vocabulary.glossary),
    texts: [text],
    words: correctedTokens.filter((token) => token !== CLAUSE_BREAK),
    unfamiliarWords: maskedTokens.filter((token) => isUnfamiliarWord(token, spelling)),
    rareWords: correctedTokens.filter(
      (token) => /^\p{L}.{2,30}$/u.test(token) && spelling.getWordCount(token) <= MAX_RARE_WORD_COUNT,
    ),
    names,
  };
}

export function hasAnyWord({ words }: Pick<ParsedMessage, 'words'>, candidates: Set<string>): boolean {
  return words.some((word) => candidates.has(word));
}
