import { stringify } from 'csv-stringify/sync';

/**
 * Serialises `rows` for Excel: the byte order mark makes it read UTF-8, and a leading
 * apostrophe keeps a cell that starts with `=`, `+`, `-` or `@` from running as a formula.
 */
export function toCsv(rows: (string | number | null)[][]): string {
  return stringify(rows, { bom: true, escape_formulas: true, record_delimiter: 'windows', quoted_match: /[\r\n]/ });
}
