import { groupDigits } from './text';

/** Formats the API's decimal string: "250000.00" gives "₹2,50,000", and "250000.5" gives "₹2,50,000.50". */
export function formatRupees(amountInr: string): string {
  const [rupees = '0', paise = ''] = amountInr.split('.');
  return `₹${groupDigits(rupees)}${Number(paise) > 0 ? `.${paise.padEnd(2, '0')}` : ''}`;
}
