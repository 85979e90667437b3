import { TZDate } from '@date-fns/tz';
import { addDays, isExists, isValid, parseISO } from 'date-fns';

import { toDateString } from '../../../utils/dates.js';
import { cleanText, quoteText, readText } from './cells.js';
import { CellError } from './errors.js';
import type { Cell } from './types.js';

const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');
const MAX_DATE_LENGTH = 60;
/** A two-digit year below this one is in the 2000s. */
const CENTURY_PIVOT = 70;
/** Fewer day-first text dates than this beside real dates are taken for typing, not for a failed conversion. */
const MIN_UNCONVERTED_COUNT = 3;

/** Five digits cover 1927 to 2173, and keep a bare year from being read as a serial. */
const SERIAL = /^(\d{5})([.,]\d+)?$/;
const ZONED_TIMESTAMP = /^\d{4}-\d\d-\d\d[T ]\d\d:[\d:.]+(Z|[+-]\d\d(:?\d\d)?)$/;
const TIME_SUFFIX = /(t|,? )\d\d?:\d\d(:\d\d(\.\d+)?)? ?([ap]m)?$/;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;

interface DateSettings {
  isDate1904: boolean;
  /** Decides the date of a timestamp that has a UTC offset. */
  timeZone: string;
}

/** How all the dates of one column are read. */
export interface DateColumn extends DateSettings {
  isMonthFirst: boolean;
  /**
   * Excel, set to the other date order, converts 03/04/2027 the wrong way round and leaves 15/08/2027 as text.
   * Then no real date in the column has a day past 12, and every text date has.
   */
  isHalfConverted: boolean;
}

export function inspectDateColumn(cells: (Cell | undefined)[], settings: DateSettings): DateColumn {
  const texts = cells.map((cell) => cleanText(cell));
  const serialDays = texts.flatMap((text) => parseSerial(text, settings)?.getDate() ?? []);
  const numericDates = texts
    .map((text) => splitDate(text).map(Number))
    .flatMap(([first = NaN, second = NaN]) => (first <= 31 && second <= 31 ? { first, second } : []));
  const dayFirstCount = numericDates.filter(({ first, second }) => first > 12 && second <= 12).length;
  const monthFirstCount = numericDates.filter(({ first, second }) => first <= 12 && second > 12).length;

  const isMonthFirst = monthFirstCount > dayFirstCount;
  const isHalfConverted =
    (isMonthFirst || dayFirstCount >= MIN_UNCONVERTED_COUNT) &&
    dayFirstCount + monthFirstCount === numericDates.length &&
    serialDays.every((day) => day <= 12);
  return { ...settings, isMonthFirst, isHalfConverted };
}

/** Returns `YYYY-MM-DD`, or '' for a blank cell. */
export function readDate(cell: Cell | undefined, column: DateColumn): string {
  const text = readText(cell);
  if (text === '') return '';

  const serialDate = parseSerial(text, column);
  if (serialDate && column.isHalfConverted && serialDate.getDate() !== serialDate.getMonth() + 1) {
    throw new CellError('Excel may have swapped the day and the month of this date. Type the column like 15 Aug 2027.');
  }
  const date = serialDate ?? parseTimestamp(text, column) ?? parseWrittenDate(text, column);
  if (date) return toDateString(date);

  const example = column.isMonthFirst ? 'month first, as this column does: 08/15/2027' : 'day first: 15/08/2027';
  throw new CellError(`${quoteText(text)} isn’t a valid date. Write the ${example}.`);
}

function parseSerial(text: string, { isDate1904 }: DateSettings): Date | undefined {
  const dayCount = SERIAL.exec(text)?.[1];
  if (!dayCount) return undefined;
  return addDays(isDate1904 ? new Date(1904, 0, 1) : new Date(1899, 11, 30), Number(dayCount));
}

function parseTimestamp(text: string, { timeZone }: DateSettings): Date | undefined {
  return ZONED_TIMESTAMP.test(text) && isValid(parseISO(text)) ? new TZDate(parseISO(text), timeZone) : undefined;
}

function parseWrittenDate(text: string, { isMonthFirst }: DateColumn): Date | undefined {
  const { year, month, day } = nameDateParts(splitDate(text), isMonthFirst);
  if (!/^(\d\d){1,2}$/.test(year) || !/^\d\d?$/.test(day)) return undefined;

  const century = Number(year) < CENTURY_PIVOT ? 2000 : 1900;
  const fullYear = Number(year) + (year.length === 2 ? century : 0);
  const monthIndex = /^\d\d?$/.test(month) ? Number(month) - 1 : findMonthIndex(month);
  return isExists(fullYear, monthIndex, Number(day)) ? new Date(fullYear, monthIndex, Number(day)) : undefined;
}

/** Returns a date's three parts in their written order, or none for other text. */
function splitDate(text: string): string[] {
  if (text.length > MAX_DATE_LENGTH) return [];
  const parts = text
    .toLowerCase()
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY_PREFIX, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1-$2-$3')
    .split(/[ ,./'’–-]+/);
  return parts.length === 3 ? parts : [];
}

function nameDateParts([first = '', second = '', third = '']: string[], isMonthFirst: boolean) {
  if (/^\d{4}$/.test(first)) return { year: first, month: second, day: third };
  const startsWithMonth = findMonthIndex(first) >= 0 || (isMonthFirst && findMonthIndex(second) < 0);
  return startsWithMonth ? { month: first, day: second, year: third } : { day: first, month: second, year: third };
}

function findMonthIndex(word: string): number {
  return word.length < 3 ? -1 : MONTH_NAMES.findIndex((name) => name.startsWith(word));
}
