import { GB as britishDateParser } from 'chrono-node/en';
import { parseISO } from 'date-fns';

import { formatDate, toDateString } from '../../../utils/dates.js';
import type { DateRange } from '../../meetings/schemas.js';
import { addUnits, formatRange, getCalendarRange, type CalendarUnit } from './dateRanges.js';
import { parseNumber, SPELLED_NUMBER } from './numberWords.js';

export interface Period {
  /** Undefined for lifetime. */
  range?: DateRange;
  /** Completes a sentence, such as "last month (December 2026)". */
  label: string;
}

export interface PeriodReference {
  today: string;
  /** Decides which March "March" is, and whether "kal" is yesterday or tomorrow. */
  direction: 'past' | 'future';
}

type Groups = (string | undefined)[];

interface PeriodRule {
  /** Regular expression source, whose groups are passed to `resolve`. */
  pattern: string;
  /** Returns undefined when the phrase cannot be dated. */
  resolve(groups: Groups, reference: PeriodReference): Period | undefined;
}

export const LIFETIME: Period = { label: 'so far' };

const MONTH_PREFIXES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH =
  '(?:jan(?:uary)?|feb(?:r?uary)?|mar(?:ch)?|apr(?:il)?|(?<!\\b(?:i|you|we|it|who|they|he|she) )may(?! (?:i|we|be|you|have|not|need)\\b)|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
const DAY = '\\d{1,2}(?:st|nd|rd|th)?';
const YEAR = '20[1-9]\\d';
const FINANCIAL_YEAR = '(?:(?:financial|fiscal|fin|finacial|finanical) year|fiscal|fy)';
const UNIT = `(?:${FINANCIAL_YEAR}|(?:day|week|fortnight|month|quarter|qtr|(?:calendar )?year)s?|din|haft[ae]|mah(?:i|ee)n[aeo]n?|saal)`;
const CURRENT = '(?:this|current|present|ongoing|running|iss?)';
const PREVIOUS = '(?:last|previous|prev|pich+le|pich+la|gaye)';
const NEXT = '(?:next|coming|upcoming|agle)';
const OCCASION =
  '(?:diwali|holi|navratri|dussehra|ganpati|ganesh chaturthi|eid|christmas|pongal|onam|monsoons?|summer|winter|lockdown|covid|(?:festive|festival|wedding|rainy) season|holidays)';

const UNIT_PATTERNS: [RegExp, CalendarUnit][] = [
  [/^(?:fi|fy)/, 'financial year'],
  [/^d/, 'day'],
  [/^[wh]/, 'week'],
  [/^fo/, 'fortnight'],
  [/^m/, 'month'],
  [/^q/, 'quarter'],
];

function parseUnit(text = ''): CalendarUnit {
  return UNIT_PATTERNS.find(([pattern]) => pattern.test(text))?.[1] ?? 'year';
}

function createCalendarRule(pattern: string, adjective: string, offset: number): PeriodRule {
  return {
    pattern,
    resolve([unitText], { today }) {
      const unit = parseUnit(unitText);
      const range = getCalendarRange(today, unit, offset);
      const isRunning = offset === 0 && unit !== 'month';
      return {
        range,
        label: `${adjective} ${unit} (${isRunning ? `from ${formatDate(range.from)}` : formatRange(range)})`,
      };
    },
  };
}

function createRollingRule(pattern: string, fixedDirection?: PeriodReference['direction']): PeriodRule {
  return {
    pattern,
    resolve([countText = '1', unitText], { today, direction }) {
      const [count, unit] = [parseNumber(countText), parseUnit(unitText)];
      const length = count === 1 ? unit : `${count} ${unit}s`;
      if ((fixedDirection ?? direction) === 'future') {
        return { range: { from: today, to: addUnits(today, unit, count) }, label: `in the next ${length}` };
      }
      const from = addUnits(today, unit, -count);
      return { range: { from, to: today }, label: `in the last ${length} (from ${formatDate(from)})` };
    },
  };
}

function createDayPeriod(date: string): Period {
  return { range: { from: date, to: date }, label: `on ${formatDate(date)}` };
}

/** V8 compiles chrono's regular expressions on their second use, which blocks the process for half a second. */
export function warmUpDateParser(): void {
  britishDateParser.parse('yesterday');
  britishDateParser.parse('3 days ago');
}

function resolveDate([phrase = '']: Groups, { today, direction }: PeriodReference): Period | undefined {
  const [result] = britishDateParser.parse(phrase, parseISO(`${today}T12:00`), { forwardDate: direction === 'future' });
  const isWeekday = result?.start.isCertain('weekday');
  if (!result || !(isWeekday || result.start.isCertain('day'))) return undefined;
  const date = toDateString(result.start.date());
  // chrono picks the nearest weekday or day of the year, which may be ahead.
  const isAheadByDefault = direction === 'past' && date > today && !result.start.isCertain('year');
  if (!isAheadByDefault || /next|coming/.test(phrase)) return createDayPeriod(date);
  return createDayPeriod(addUnits(date, isWeekday ? 'week' : 'year', -1));
}

function resolveMonth([modifier, name = '', year]: Groups, reference: PeriodReference): Period {
  const { today, direction } = reference;
  const month = String(MONTH_PREFIXES.indexOf(name.slice(0, 3)) + 1).padStart(2, '0');
  const currentMonth = today.slice(5, 7);
  let yearNumber = Number(today.slice(0, 4));
  if (year) yearNumber = Number(year) || yearNumber - (year === 'last year' ? 1 : 0);
  else if (direction === 'future' && modifier !== 'last') yearNumber += month < currentMonth ? 1 : 0;
  else if (month > currentMonth || (month === currentMonth && modifier === 'last')) yearNumber -= 1;
  const range = getCalendarRange(`${yearNumber}-${month}-01`, 'month');
  return { range, label: `in ${formatRange(range)}` };
}

function resolveHindiDay([word = '']: Groups, { today, direction }: PeriodReference): Period {
  const dayCount = ['aaj', 'kal', 'parso'].indexOf(word);
  return createDayPeriod(addUnits(today, 'day', direction === 'past' ? -dayCount : dayCount));
}

function resolveUnitsAgo([count = '', unit]: Groups, { today }: PeriodReference): Period {
  const range = getCalendarRange(today, parseUnit(unit), -parseNumber(count));
  return { range, label: `in ${formatRange(range)}` };
}

/** "FY 2025-26" and "FY26" both start on 1 April 2025. */
function resolveFinancialYear([firstYear = '', secondYear]: Groups): Period {
  const range = getCalendarRange(`20${firstYear}-04-01`, 'financial year', secondYear ? 0 : -1);
  return { range, label: `in the financial year from ${formatRange(range)}` };
}

/** Where two rules match at one position, the earlier one wins. */
export const PERIOD_RULES: PeriodRule[] = [
  {
    pattern:
      'life ?time|all[ -]time|overall|(?:till|until|to|as o[fn]) (?:date|now|today)|so far|since (?:i |i have |my )?(?:join(?:ed|ing)|started|became a member)|shuru se|(?:since|from) (?:the )?(?:beginning|start|day one)|ab(?:hi)? tak|aaj tak',
    resolve: () => LIFETIME,
  },
  { pattern: `${FINANCIAL_YEAR} ?(?:20)?(\\d\\d)(?: ?[-/–] ?(?:20)?(\\d\\d))?`, resolve: resolveFinancialYear },
  {
    pattern: `(${[
      '(?:day before )?yesterday|today|tomorrow',
      `(?:\\d{1,3}|${SPELLED_NUMBER}|a) days? (?:ago|before)`,
      `(?:(?:last|this|next|coming) )?${WEEKDAY}`,
      `${DAY} ?(?:of )?${MONTH}(?:,? ${YEAR})?`,
      `${MONTH} ${DAY}(?![.,]\\d| ?(?:lakh|lac|cr|k\\b))(?:,? ${YEAR})?`,
      '\\d{4}-\\d\\d-\\d\\d|\\d{1,2}[/.-]\\d{1,2}[/.-](?:20)?\\d\\d|\\d{1,2}/\\d{1,2}',
    ].join('|')})`,
    resolve: resolveDate,
  },
  {
    pattern: '(this|last) (?:morning|afternoon|evening|night)|tonight',
    resolve: ([modifier], { today }) => createDayPeriod(addUnits(today, 'day', modifier === 'last' ? -1 : 0)),
  },
  { pattern: '20(\\d\\d)[-–](?:20)?(\\d\\d)', resolve: resolveFinancialYear },
  {
    pattern: `(\\d{1,3}|${SPELLED_NUMBER}) (?:days? back|din pehle)`,
    resolve: ([count = ''], { today }) => createDayPeriod(addUnits(today, 'day', -parseNumber(count))),
  },
  { pattern: '(aaj|kal|parso)n?', resolve: resolveHindiDay },
  createCalendarRule(`last to last (${UNIT})`, 'in the earlier', -2),
  createCalendarRule(`(${UNIT}) before last`, 'in the earlier', -2),
  createCalendarRule('(y|m)(?:td|ear to date|onth to date)', 'this', 0),
  createCalendarRule(`${CURRENT} (${UNIT})`, 'this', 0),
  createCalendarRule('for the (week|month|quarter|year|financial year)(?! of| before| \\d)', 'this', 0),
  createCalendarRule('(?:full|whole|complete|entire) (month|year|financial year|fy)(?! of| \\d)', 'this', 0),
  createCalendarRule(`${PREVIOUS} (${UNIT})`, 'last', -1),
  createCalendarRule(`${NEXT} (${UNIT})`, 'next', 1),
  createRollingRule(`${NEXT} (\\d{1,3}|${SPELLED_NUMBER}) ?(${UNIT})`, 'future'),
  createRollingRule(`(?:${PREVIOUS}|past) (?:(\\d{1,3}|${SPELLED_NUMBER}) ?)?(${UNIT}|m)`, 'past'),
  { pattern: `(\\d{1,2}|${SPELLED_NUMBER}|a) (${UNIT}) (?:ago|back)`, resolve: resolveUnitsAgo },
  createRollingRule(`(?<!after |than |first )(\\d{1,3}|${SPELLED_NUMBER})[ -]?(${UNIT}|(?<=6|12)m)`),
  { pattern: `(?:(last|this) )?(${MONTH})(?: month)?(?:,? (${YEAR}|last year|this year))?`, resolve: resolveMonth },
  {
    pattern: `(?<!₹ ?|rs +|[\\d,])(?:year )?(20[12]\\d|203[0-5])(?![,.]\\d| ?(?:rs|rupees|/-|points))`,
    resolve: ([year]) => ({ range: getCalendarRange(`${year}-01-01`, 'year'), label: `in ${year}` }),
  },
  {
    // Festivals move, seasons vary by region, and Q1 is January for some members and April for others.
    pattern: [
      `(?:last |this )?(?<!happy |for )${OCCASION}(?! gift| hamper| sweet| order| box)`,
      '(?:last|this|previous) (?:season|term|semester|tenure|half)',
      '[qh][1-4]|(?:first|second|third|fourth|1st|2nd|3rd|4th) (?:quarter|half)',
      `(?:last |past |a )?(?:few|couple of|several|some) ${UNIT}(?: ago| back)?`,
      '(?<=the )(?:week|month|quarter|year) before(?: that)?',
      'recently|lately|the other day|(?:a while|some ?time) (?:ago|back)|back then',
      '(?<=since |during |before |after |on (?=my birthday))(?:the |my |our )?(?:last |previous )?(?:birthday|wedding|renewal|vacation|trip|conclave|expo|elections?)',
      '(?<=since )(?:the |our )?(?:last|previous) meeting',
      // An event in the member's own life that ends the question, as in "since we moved office".
      '(?<=since )(?:i|we|my|our)(?! am | are | need | want )(?: [a-z]+){1,4}(?=[ .?!]*$)',
      '(?:when|while) i was (?:in|on|away|abroad|travelling|president|vp|treasurer)(?: [a-z]+){0,2}(?=[ .?!]*$)',
    ].join('|'),
    resolve: () => undefined,
  },
];
