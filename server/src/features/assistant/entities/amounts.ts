import { parseAmountInr } from '../../../utils/money.js';
import { parseNumber, SPELLED_NUMBER } from './numberWords.js';

const UNITS = [
  { pattern: 'crores?|cr|karod', rupees: 10_000_000n },
  { pattern: 'millions?|mn', rupees: 1_000_000n },
  { pattern: 'lakhs?|laakh|lacks?|lacs?|laks?|lkh|l', rupees: 100_000n },
  { pattern: 'thousands?|haza+r|haja+r|k', rupees: 1_000n },
  { pattern: 'hundred', rupees: 100n },
].map(({ pattern, rupees }) => ({ pattern, rupees, matcher: new RegExp(`^(?:${pattern})$`) }));

const UNIT = `(?:${UNITS.map(({ pattern }) => pattern).join('|')})\\b`;
const DIGITS = '\\d+(?:,\\d+)*(?:\\.\\d+)?';
const SCALED_NUMBER = `(?:${DIGITS} ?|${SPELLED_NUMBER}(?: a)? |a )${UNIT}`;
const CURRENCY_PREFIX = '(?:₹|\\b(?:rs|inr|rupees)) *';
const CURRENCY_SUFFIX = ' ?(?:/-|(?:rs|inr|rupees?|rupa?ye)\\b)';
const NUMBER = `(?:${SCALED_NUMBER}(?: (?:and )?${SCALED_NUMBER}){0,3}(?: \\d{3}\\b)?|${DIGITS})`;

const AMOUNT_PATTERN = new RegExp(`(?:(${CURRENCY_PREFIX})|\\b)(${NUMBER})(${CURRENCY_SUFFIX})?`, 'g');
const TERM_PATTERN = new RegExp(`(${DIGITS}|${SPELLED_NUMBER}|\\ba\\b)(?: a)? ?(${UNIT})?`, 'g');
/** What follows a number that counts something other than rupees. */
const COUNTED_NOUN_PATTERN = /^(?:\p{L}| (?:more )?(?:points?|members?|referrals?|sq|units|pieces|pcs|seconds?)\b)/u;
const MIN_BARE_AMOUNT_DIGITS = 3;

/** Multiplies on integers, so "1.15 lakh" is exact. Returns undefined for bad grouping or a fraction of a paisa. */
function convertToPaise(number: string, unit = ''): bigint | undefined {
  if (number.includes(',') && !parseAmountInr(number)) return undefined;
  const decimal = /^\d/.test(number) ? number.replaceAll(',', '') : String(parseNumber(number));
  const [whole = '0', fraction = ''] = decimal.split('.');
  const scaled = BigInt(whole + fraction) * (UNITS.find(({ matcher }) => matcher.test(unit))?.rupees ?? 1n) * 100n;
  const divisor = 10n ** BigInt(fraction.length);
  return scaled % divisor === 0n ? scaled / divisor : undefined;
}

function parseAmountPhrase(phrase: string): string | undefined {
  let totalPaise = 0n;
  for (const [, number = '', unit] of phrase.matchAll(TERM_PATTERN)) {
    const paise = convertToPaise(number, unit);
    if (paise === undefined) return undefined;
    totalPaise += paise;
  }
  return `${totalPaise / 100n}.${String(totalPaise % 100n).padStart(2, '0')}`;
}

/**
 * Replaces the amounts in folded `text` with `{amount}`. `amountInr` is the first one that has a currency or a unit,
 * or else the last bare number. A negative amount has no value.
 */
export function extractAmount(text: string): { maskedText: string; amountInr?: string } {
  const explicitAmounts: (string | undefined)[] = [];
  const bareAmounts: (string | undefined)[] = [];
  const maskedText = text.replace(AMOUNT_PATTERN, (match, prefix, phrase: string, suffix, offset: number) => {
    const isExplicit = Boolean(prefix || suffix) || /[a-z]/.test(phrase);
    const isCount =
      phrase.length < MIN_BARE_AMOUNT_DIGITS || COUNTED_NOUN_PATTERN.test(text.slice(offset + match.length));
    if (!isExplicit && isCount) return match;
    const isNegative = text.endsWith(' -', offset) || text.endsWith('minus ', offset);
    (isExplicit ? explicitAmounts : bareAmounts).push(isNegative ? undefined : parseAmountPhrase(phrase));
    return ' {amount} ';
  });
  return { maskedText, amountInr: explicitAmounts.length > 0 ? explicitAmounts[0] : bareAmounts.at(-1) };
}
