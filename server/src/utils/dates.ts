import { add, format, formatISO, parseISO, type Duration } from 'date-fns';

// Dates are `YYYY-MM-DD` strings throughout the server, so they compare correctly as text.

export function toDateString(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Adds calendar units to `date`; negative values subtract. 31 March minus one month is the last day of February. */
export function addToDate(date: string, duration: Duration): string {
  return toDateString(add(new Date(`${date}T00:00`), duration));
}

/** Formats `date` for members, such as "14 Jan 2027". */
export function formatDate(date: string): string {
  return format(parseISO(date), 'd MMM yyyy');
}
