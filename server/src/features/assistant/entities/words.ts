/** The token that stands for any punctuation that ends a clause. */
export const CLAUSE_BREAK = '.';

const ONE_TO_ONE_PATTERN =
  /(?<![\d,./₹-])\b(?:(?:1|one)[ -]?(?:to|2|on)[ -]?(?:1|one)|1[:-]1|o2o)(?:'?s)?\b(?![,./:-]\d)/g;

const CANONICAL_SPELLINGS: [RegExp, string][] = [
  [ONE_TO_ONE_PATTERN, 'onetoone'],
  [/\b(?:thank-?yous?|thank yous|thank (?:you|u)(?= (?:note|slip)))\b/g, 'thankyou'],
  [/\b(?:sign|log)[ -](in|out)\b(?! (?:a|an|my)\b)/g, 'log$1'],
  [/\bc\.a\b\.?/g, 'ca'],
  [/\b(mr|mrs|ms|dr|rs|no)\./g, '$1 '],
  [/\b(what|who|when|where|how|it|that|there|he|she)'s\b/g, '$1 is'],
  [/\bf\.y\b\.?/g, 'fy'],
  [/\b(?:no|nos|num) +of\b/g, 'number of'],
  [/\b(?:nhi|nahin|nai)\b/g, 'nahi'],
  [/\b(?:kese|kaisey|kayse)\b/g, 'kaise'],
  [/\b(?:kon|koun)\b/g, 'kaun'],
  [/\bhain\b/g, 'hai'],
  [/\bu\b/g, 'you'],
  [/\bur\b/g, 'your'],
  [/\bhw\b/g, 'how'],
  [/\b(?:shud|shd|shld)\b/g, 'should'],
  [/(?:#|\b(?:no|number) *)1\b/g, 'number one'],
  [/\bw\//g, 'with '],
  [/\b(?:tday|2day|todya)\b/g, 'today'],
  [/\bwh?at\b|\bwht\b/g, 'what'],
  [/\br\b/g, 'are'],
  [/\bi'?m\b/g, 'i am'],
  [/\bi'?ve\b/g, 'i have'],
  [/\b(what|who|when|where|how)s\b/g, '$1 is'],
  [/\b(?:pts|pints)\b/g, 'points'],
  [/\bref+e?r+[ae]?l(s?)\b/g, 'referral$1'],
  [/(?<=next |my )tire\b/g, 'tier'],
  [/\brefs?\b/g, 'referrals'],
  [/\b(?:mtg|meting)s?\b/g, 'meeting'],
  [/\bnxt\b/g, 'next'],
  [/\b(?:lst|lsat|lats|laast)\b/g, 'last'],
  [/\b(?:ths|tihs|thsi|dis)\b/g, 'this'],
  [/\b(?:mnth|mth|mont|monht|mnoth|moth|motnh)(s?)\b/g, 'month$1'],
  [/\b(?:yr|yaer|yeer|yera)(s?)\b/g, 'year$1'],
  [/\b(?:wk|wek|weeek)(s?)\b/g, 'week$1'],
  [/\b(?:yday|yest|ye?ste?r?da?y|yesturday|yesteday)\b/g, 'yesterday'],
  [/\b(?:tmrw|tomm?orr?ow)\b/g, 'tomorrow'],
];

/** Lower-cases `text` and removes the accents of Latin letters. Indian scripts keep their vowel signs. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’`]/g, "'")
    .replace(/[^\S\n]+/g, ' ')
    .toLowerCase();
}

/** Gives slang and abbreviations in folded text one spelling, such as "onetoone" for "121" and "1-2-1". */
export function canonicalizeSpelling(text: string): string {
  return CANONICAL_SPELLINGS.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

/** Splits folded text into words, placeholders such as `{member}`, the possessive `'s` and clause breaks. */
export function splitTokens(text: string): string[] {
  const tokens = text.replace(/'(?!s\b)/g, '').match(/\{\w+\}|'s|[\p{L}\p{M}\p{N}]+|[.?!,;\n]+/gu) ?? [];
  return tokens.map((token) => (/^[.?!,;\n]/.test(token) ? CLAUSE_BREAK : token));
}

export function splitWords(text: string): string[] {
  return splitTokens(foldText(text)).filter((token) => token !== CLAUSE_BREAK && token !== "'s");
}

export function isPlaceholder(token: string): boolean {
  return token.startsWith('{');
}

export function createWordSet(spaceSeparatedWords: string): Set<string> {
  return new Set(spaceSeparatedWords.trim().split(/\s+/));
}
