import { createTooLargeError } from '../../../http/errors.js';
import { mapInBatches } from '../mapInBatches.js';
import { cleanText, quoteText, readName, readPhone, readText } from './cells.js';
import type { ColumnName, RosterField } from './columns.js';
import { inspectDateColumn, readDate, type DateColumn } from './dates.js';
import { CellError } from './errors.js';
import { findTable, type RosterTable } from './findTable.js';
import type { Cell, SheetRow, Workbook } from './types.js';

const MAX_MEMBER_ROWS = 5000;
const DATE_COLUMN_NAMES = ['joinedOn', 'membershipExpiry'] as const;
const SHIFTED_ROW_MESSAGE =
  'This row has more values than there are headings. Put quotation marks around a value that has a comma.';

type DateColumns = Record<(typeof DATE_COLUMN_NAMES)[number], DateColumn>;

export interface RosterRow {
  rowNumber: number;
  /** Text that has yet to pass the member field schemas. A blank or unreadable cell is ''. */
  values: Record<RosterField, string>;
  /** Why cells of this row could not be read. */
  errors: string[];
}

interface Roster {
  rows: RosterRow[];
  ignoredColumns: string[];
  /** The choices made in reading the file, which the leader should check. */
  warnings: string[];
}

export async function readRoster(workbook: Workbook, timeZone: string): Promise<Roster> {
  const table = findTable(workbook.sheets);
  if (table.rows.length > MAX_MEMBER_ROWS) {
    throw createTooLargeError('This file has more than 5,000 rows. Split it and import each part.');
  }

  const inspectColumn = (name: ColumnName): DateColumn =>
    inspectDateColumn(
      table.rows.map((row) => getCell(table, row.cells, name)),
      { isDate1904: workbook.isDate1904, timeZone },
    );
  const dateColumns = { joinedOn: inspectColumn('joinedOn'), membershipExpiry: inspectColumn('membershipExpiry') };
  return {
    rows: await mapInBatches(table.rows, (row) => readRow(row, table, dateColumns, workbook.isDelimited)),
    ignoredColumns: listIgnoredColumns(table),
    warnings: listWarnings(workbook, table, dateColumns),
  };
}

function getCell({ columns }: RosterTable, cells: Cell[], name: ColumnName): Cell | undefined {
  const index = columns[name];
  return index === undefined ? undefined : cells[index];
}

function readRow(
  { rowNumber, cells }: SheetRow,
  table: RosterTable,
  dateColumns: DateColumns,
  isDelimited: boolean,
): RosterRow {
  const isShifted = isDelimited && cells.slice(table.headings.length).some((cell) => cleanText(cell) !== '');
  const errors = isShifted ? [SHIFTED_ROW_MESSAGE] : [];

  function readColumn(name: ColumnName, readCell: (cell: Cell | undefined) => string = readText): string {
    try {
      return readCell(getCell(table, cells, name));
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      const isReported = isShifted || errors.some((message) => message.endsWith(error.message));
      if (!isReported) errors.push(`${getCell(table, table.headings, name)}: ${error.message}`);
      return '';
    }
  }

  const values = {
    fullName: joinName(
      readColumn('fullName', readName),
      readColumn('firstName', readName),
      readColumn('middleName', readName),
      readColumn('lastName', readName),
    ),
    email: readColumn('email')
      .toLowerCase()
      .replace(/^mailto:/, ''),
    phone: readColumn('phone', readPhone),
    businessName: readColumn('businessName'),
    speciality: readColumn('speciality'),
    category: readColumn('category').toLowerCase(),
    city: readColumn('city'),
    website: readColumn('website'),
    joinedOn: readColumn('joinedOn', (cell) => readDate(cell, dateColumns.joinedOn)),
    membershipExpiry: readColumn('membershipExpiry', (cell) => readDate(cell, dateColumns.membershipExpiry)),
  };
  return { rowNumber, values, errors };
}

/** Beside a Surname column, a Name column may hold either the full name or the first name. */
function joinName(name: string, firstName: string, middleName: string, lastName: string): string {
  const hasLastName = lastName === '' || ` ${name} `.toLowerCase().includes(` ${lastName.toLowerCase()} `);
  if (name !== '' && hasLastName) return name;
  return [firstName || name, middleName, lastName].filter(Boolean).join(' ');
}

function listIgnoredColumns({ headings, columns }: RosterTable): string[] {
  const usedIndexes = Object.values(columns);
  return headings.filter((heading, index) => heading !== '' && !usedIndexes.includes(index));
}

function listWarnings({ sheets }: Workbook, table: RosterTable, dateColumns: DateColumns): string[] {
  const warnings = DATE_COLUMN_NAMES.filter((name) => dateColumns[name].isMonthFirst).map(
    (name) => `${getCell(table, table.headings, name)} is written month first, so 03/04 there is read as 4 March.`,
  );
  const otherSheetNames = sheets
    .filter(({ name, rows }) => name !== table.sheetName && rows.length > 0)
    .map(({ name }) => quoteText(name));
  if (otherSheetNames.length > 0) {
    warnings.push(`Only the sheet ${quoteText(table.sheetName)} was read, not ${otherSheetNames.join(' or ')}.`);
  }
  return warnings;
}
