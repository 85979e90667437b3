import type { Caller } from '../../database/transactions.js';
import { createConflictError, createFieldError, createForbiddenError } from '../../http/errors.js';
import { addToDate } from '../../utils/dates.js';
import type { Period } from './schemas.js';

const MAX_BACKDATE_DAYS = 30;

/** The first day of `period`, or undefined for lifetime. */
export function getPeriodStart(today: string, period: Period = 'lifetime'): string | undefined {
  return period === 'lifetime' ? undefined : addToDate(today, { months: period === '6m' ? -6 : -12 });
}

export function clampOccurredOn(today: string, occurredOn: string = today): string {
  const earliestDate = addToDate(today, { days: -MAX_BACKDATE_DAYS });
  if (occurredOn < earliestDate) return earliestDate;
  return occurredOn > today ? today : occurredOn;
}

/** Refuses, on the `date` field, a date after today in the caller's chapter. */
export function assertNotFuture({ today }: Caller, date: string): void {
  if (date > today) throw createFieldError('date', 'Choose today or an earlier date');
}

/** Refuses an edit or a deletion by anyone but the author, or after the record's edit deadline. */
export function assertEditable(caller: Caller, authorId: string, editableUntil: string): void {
  if (caller.id !== authorId) throw createForbiddenError('Only the member who logged this can change it');
  if (new Date(editableUntil) < new Date()) {
    throw createConflictError('recordLocked', 'This is locked because it was logged more than 7 days ago');
  }
}
