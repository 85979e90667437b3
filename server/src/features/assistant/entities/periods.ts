import { addToDate, formatDate } from '../../../utils/dates.js';
import { formatRange } from './dateRanges.js';
import { LIFETIME, PERIOD_RULES, type Period, type PeriodReference } from './periodRules.js';
import { correctPeriodTypos } from './periodTypos.js';

const RULES = PERIOD_RULES.map((rule) => ({ ...rule, matcher: new RegExp(`^(?:${rule.pattern})$`) }));
const SINGLE_PERIOD_PATTERN = new RegExp(`\\b(?:${PERIOD_RULES.map(({ pattern }) => pattern).join('|')})\\b`, 'g');
/** One masked period, or two that form a range, with any word that makes it open-ended. */
const PHRASE_PATTERN =
  /(?:\b(since|after|before|between) )?<(\d+)>(?: ?(to|till|until|and|se|-|–) ?<(\d+)>)?( se\b| onwards?\b)?/g;

/** A period as the member wrote it. It is dated later, when the intent tells whether it looks back or ahead. */
export interface PeriodPhrase {
  start: string;
  end?: string;
  boundary?: 'since' | 'after' | 'before';
}

function resolveSinglePeriod(text: string, reference: PeriodReference): Period | undefined {
  for (const { matcher, resolve } of RULES) {
    const match = matcher.exec(text);
    if (match) return resolve(match.slice(1), reference);
  }
  return undefined;
}

function isLifetime({ start }: PeriodPhrase): boolean {
  return RULES[0]?.matcher.test(start) ?? false;
}

/** Replaces the periods and dates in folded `text` with `{period}`. */
export function extractPeriods(text: string): { maskedText: string; periods: PeriodPhrase[] } {
  const singles: string[] = [];
  const periods: PeriodPhrase[] = [];
  const maskedText = correctPeriodTypos(text)
    .replace(/[<>]/g, ' ')
    .replace(SINGLE_PERIOD_PATTERN, (match) => `<${singles.push(match) - 1}>`)
    .replace(PHRASE_PATTERN, (_match, prefix, startIndex, conjunction, endIndex, suffix) => {
      const [start = '', end] = [singles[startIndex], singles[endIndex]];
      if (end && conjunction === 'and' && prefix !== 'between') periods.push({ start }, { start: end });
      else if (end || prefix === 'between') periods.push({ start, end });
      else periods.push({ start, boundary: suffix ? 'since' : prefix });
      return ' {period} ';
    });
  // In "so far this month" only the month counts.
  const boundedPeriods = periods.filter((period) => !isLifetime(period));
  return { maskedText, periods: boundedPeriods.length > 0 ? boundedPeriods : periods.slice(0, 1) };
}

/** Reads "the month before" against the period of the previous question. Any other phrase is returned unchanged. */
export function anchorPeriod(phrase: PeriodPhrase, previous: PeriodPhrase | undefined): PeriodPhrase {
  const unit = /^(\w+) before(?: that)?$/.exec(phrase.start)?.[1];
  if (previous?.start === `this ${unit}`) return { start: `last ${unit}` };
  return previous?.start === `last ${unit}` ? { start: `${unit} before last` } : phrase;
}

/** Returns undefined when `phrase` cannot be dated. */
export function resolvePeriod({ start, end, boundary }: PeriodPhrase, reference: PeriodReference): Period | undefined {
  if (end) {
    const last = resolveSinglePeriod(end, reference);
    const to = last === LIFETIME ? reference.today : last?.range?.to;
    // A month without a year is the last one up to the range's end. "Last month" still counts from today.
    const isRelative = /last|this|ago|day/.test(start);
    const from =
      to && resolveSinglePeriod(start, isRelative ? reference : { today: to, direction: 'past' })?.range?.from;
    return from && to && from <= to ? { range: { from, to }, label: `from ${formatRange({ from, to })}` } : undefined;
  }
  const period = resolveSinglePeriod(start, reference);
  if (!boundary || !period?.range) return period;
  if (boundary === 'before') {
    const range = { from: reference.today, to: addToDate(period.range.from, { days: -1 }) };
    return range.from <= range.to ? { range, label: `before ${formatDate(period.range.from)}` } : undefined;
  }
  const from = boundary === 'after' ? addToDate(period.range.to, { days: 1 }) : period.range.from;
  return { range: { from, to: reference.today }, label: `since ${formatDate(from)}` };
}
