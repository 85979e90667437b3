import { memberCategorySchema } from '../../members/schemas.js';
import { cleanText } from './cells.js';
import { findColumns, type ColumnIndexes } from './columns.js';
import { createFileError, ENCODING_FIX } from './errors.js';
import type { Sheet, SheetRow } from './types.js';

const HEADER_SEARCH_ROW_COUNT = 50;
const TOTAL_LABEL = /^(grand |sub[- ]?)?totals?( (members?|count|records|rows))*[ :=-]*(\d+( members)?)?$/i;

/** The part of a sheet that lists members. */
export interface RosterTable {
  sheetName: string;
  headings: string[];
  columns: ColumnIndexes;
  rows: SheetRow[];
}

/** Finds the first sheet that has a header row with members below it. */
export function findTable(sheets: Sheet[]): RosterTable {
  const tables = sheets.flatMap((sheet) => findSheetTable(sheet) ?? []);
  const table = tables.find(({ rows }) => rows.length > 0);
  if (table) return table;
  throw createFileError(tables.length > 0 ? 'This file has headings but no members.' : explainMissingHeader(sheets));
}

function findSheetTable({ name, rows }: Sheet): RosterTable | undefined {
  const countColumns = ({ columns }: { columns: ColumnIndexes }): number => Object.keys(columns).length;
  const [header] = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .filter(({ cells }) => /mail/i.test(cells.join()))
    .map((row) => ({ ...row, columns: findColumns(row.cells) }))
    .filter((candidate) => candidate.columns.email !== undefined && countColumns(candidate) > 1)
    .sort((first, second) => countColumns(second) - countColumns(first));
  if (!header) return undefined;

  const memberRows = rows.filter((row) => row.rowNumber > header.rowNumber && isMemberRow(row, header));
  return {
    sheetName: name,
    headings: header.cells.map((cell) => cleanText(cell)),
    columns: resolveCategoryColumn(header.columns, memberRows),
    rows: memberRows,
  };
}

/** False for a Total row, a rule of dashes, and the header repeated on each page of a report. */
function isMemberRow({ cells }: SheetRow, header: SheetRow): boolean {
  const rowText = cells.join('');
  if (rowText.includes('@')) return true;
  const isTotal = cells.some((cell) => TOTAL_LABEL.test(cleanText(cell)));
  return !isTotal && /[\p{L}\d?\uFFFD]/u.test(rowText) && rowText !== header.cells.join('');
}

/** Many rosters head the profession "Category". A column that mostly holds other values than ours is one of those. */
function resolveCategoryColumn({ category, ...columns }: ColumnIndexes, rows: SheetRow[]): ColumnIndexes {
  if (category === undefined) return columns;
  const categories: string[] = memberCategorySchema.options;
  const values = rows.map(({ cells }) => cleanText(cells[category]).toLowerCase()).filter(Boolean);
  const categoryCount = values.filter((value) => categories.includes(value)).length;
  return categoryCount >= values.length / 2 ? { ...columns, category } : { speciality: category, ...columns };
}

function explainMissingHeader(sheets: Sheet[]): string {
  const [firstRow] = sheets.flatMap(({ rows }) => rows);
  if (!firstRow) return 'This file is empty.';
  if (/[\0\uFFFD]/.test(firstRow.cells.join())) {
    return `This file isn’t a spreadsheet, or its text encoding can’t be read. ${ENCODING_FIX}`;
  }
  return 'No row of headings was found. Choose a .csv, .xlsx or .xls file with columns headed Name and Email.';
}
