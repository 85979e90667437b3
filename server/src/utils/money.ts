/** Converts a non-negative decimal string of rupees, with at most two decimals, to whole paise. */
export function toPaise(amountInr: string): bigint {
  const [rupees = '0', paise = ''] = amountInr.split('.');
  return BigInt(rupees) * 100n + BigInt(paise.padEnd(2, '0'));
}

/** Formats a decimal string of rupees with Indian grouping, such as "₹2,50,000" or "₹2,50,000.50". */
export function formatRupees(amountInr: string): string {
  const totalPaise = toPaise(amountInr);
  const paise = totalPaise % 100n;
  const fraction = paise === 0n ? '' : `.${String(paise).padStart(2, '0')}`;
  return `₹${(totalPaise / 100n).toLocaleString('en-IN')}${fraction}`;
}
