/** Converts a non-negative decimal string of rupees, with at most two decimals, to whole paise. */
export function toPaise(amountInr: string): bigint {
  const [rupees = '0', paise = ''] = amountInr.split('.');
  return BigInt(rupees) * 100n + BigInt(paise.padEnd(2, '0'));
}

function fromPaise(totalPaise: bigint): string {
  return `${totalPaise / 100n}.${String(totalPaise % 100n).padStart(2, '0')}`;
}

export function sumInr(amountsInr: string[]): string {
  return fromPaise(amountsInr.reduce((sum, amountInr) => sum + toPaise(amountInr), 0n));
}

/** Formats a decimal string of rupees with Indian grouping, such as "₹2,50,000" or "₹2,50,000.50". */
export function formatRupees(amountInr: string): string {
  const totalPaise = toPaise(amountInr);
  const paise = totalPaise % 100n;
  const fraction = paise === 0n ? '' : `.${String(paise).padStart(2, '0')}`;
  return `₹${(totalPaise / 100n).toLocaleString('en-IN')}${fraction}`;
}

const CURRENCY_MARKS = /^(₹|rs\.?|inr)\s*|\s*\/-$/gi;
/** Rupees without grouping, with Indian grouping or with Western grouping, then at most two decimals. */
const AMOUNT_PATTERN = /^(\d{1,12}|\d{1,2}(,\d{2}){0,4},\d{3}|\d{1,3}(,\d{3}){1,3})(\.\d{1,2})?$/;

/**
 * Parses an amount as people write it, such as `250,000` or `Rs. 2,50,000.50`, into a string with two decimals.
 * Returns undefined for anything else, including `2,50`, whose comma could be a decimal separator.
 */
export function parseAmountInr(text: string): string | undefined {
  const amount = text.trim().replace(CURRENCY_MARKS, '');
  if (!AMOUNT_PATTERN.test(amount)) return undefined;
  return fromPaise(toPaise(amount.replaceAll(',', '')));
}
