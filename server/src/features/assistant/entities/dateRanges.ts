import { format, parseISO, startOfISOWeek, startOfMonth, startOfQuarter, startOfYear } from 'date-fns';

import { addToDate, formatDate, toDateString } from '../../../utils/dates.js';
import type { DateRange } from '../../meetings/schemas.js';

export type CalendarUnit = 'day' | 'week' | 'fortnight' | 'month' | 'quarter' | 'year' | 'financial year';

const APRIL_INDEX = 3;

function startOfFinancialYear(date: Date): Date {
  return new Date(date.getFullYear() - (date.getMonth() < APRIL_INDEX ? 1 : 0), APRIL_INDEX, 1);
}

const CALENDAR_UNITS: Record<CalendarUnit, { days?: number; months?: number; getStart(date: Date): Date }> = {
  day: { days: 1, getStart: (date) => date },
  week: { days: 7, getStart: startOfISOWeek },
  fortnight: { days: 14, getStart: startOfISOWeek },
  month: { months: 1, getStart: startOfMonth },
  quarter: { months: 3, getStart: startOfQuarter },
  year: { months: 12, getStart: startOfYear },
  'financial year': { months: 12, getStart: startOfFinancialYear },
};

export function addUnits(date: string, unit: CalendarUnit, count: number): string {
  const { days = 0, months = 0 } = CALENDAR_UNITS[unit];
  return addToDate(date, { days: days * count, months: months * count });
}

/** The whole week, month, quarter or year that is `offset` units from the one that contains `date`. */
export function getCalendarRange(date: string, unit: CalendarUnit, offset = 0): DateRange {
  const from = addUnits(toDateString(CALENDAR_UNITS[unit].getStart(parseISO(date))), unit, offset);
  return { from, to: addToDate(addUnits(from, unit, 1), { days: -1 }) };
}

/** Such as "December 2026" for a whole month, or "1 Apr 2026 to 31 Mar 2027". */
export function formatRange({ from, to }: DateRange): string {
  if (from === to) return formatDate(from);
  const month = getCalendarRange(from, 'month');
  if (month.from === from && month.to === to) return format(parseISO(from), 'MMMM yyyy');
  return `${formatDate(from)} to ${formatDate(to)}`;
}
