import { groupDigits } from './text';

/** Formats the API's decimal string: "250000.00" gives "₹2,50,000", and "250000.5" gives "₹2,50,000.50". */
export function formatRupees(amountInr: string): string {
  const [rupees = '0', paise = ''] = amountInr.split('.');
  return `₹${groupDigits(rupees)}${Number(paise) > 0 ? `.${paise.padEnd(2, '0')}` : ''}`;
}

const LARGE_UNITS = [
  { name: 'crore', rupeeCount: 10_000_000 },
  { name: 'lakh', rupeeCount: 100_000 },
  { name: 'thousand', rupeeCount: 1000 },
];

/** Converts a decimal string of rupees to whole paise. Decimals after the second are dropped. */
export function toPaise(amountInr: string): number {
  const [rupees = '', paise = ''] = amountInr.split('.');
  return Number(rupees + paise.padEnd(2, '0').slice(0, 2));
}

/** "2.5 lakh", or "About 1.23 lakh" when two decimals are not exact. Undefined below one thousand. */
export function formatAmountInWords(amountInr: string): string | undefined {
  const totalPaise = toPaise(amountInr);
  const unit = LARGE_UNITS.find(({ rupeeCount }) => totalPaise >= rupeeCount * 100);
  if (!unit) return undefined;
  const unitHundredths = totalPaise / unit.rupeeCount;
  const words = `${Math.floor(unitHundredths) / 100} ${unit.name}`;
  return Number.isInteger(unitHundredths) ? words : `About ${words}`;
}
