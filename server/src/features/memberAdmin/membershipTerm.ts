import { addToDate } from '../../utils/dates.js';

const TERM = { months: 12 };

export function addTerm(date: string): string {
  return addToDate(date, TERM);
}

/** Twelve months from the old expiry date, or from today when that would still be in the past. */
export function proposeExpiry(membershipExpiry: string, today: string): string {
  const extendedExpiry = addTerm(membershipExpiry);
  return extendedExpiry < today ? addTerm(today) : extendedExpiry;
}
