// The worker thread that turns a file's bytes into rows of cells. It is JavaScript because Node starts
// it by its path, without the TypeScript loader that runs the other sources.
import { Buffer } from 'node:buffer';
import { parentPort, workerData } from 'node:worker_threads';

import { parse } from 'csv-parse/sync';

/** @import { Cell, ReadFailure, SheetRow, Workbook, WorkerInput } from './types.js' */

/** Leaves room for title rows and blank rows beside the most members that a file may have. */
const MAX_SHEET_ROWS = 20_000;
const MAX_COLUMNS = 256;
const MAX_CELLS = 300_000;
/** A workbook stores a repeated string once, but the message to the main thread copies it for each cell. */
const MAX_TOTAL_CHARACTERS = 5 * 1024 * 1024;
/** Longer than any member field allows, so a truncated cell still fails its check. */
const MAX_CELL_LENGTH = 1000;
const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_BYTES = 16 * 1024;
const CSV_OPTIONS = {
  bom: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

try {
  const input = /** @type {WorkerInput} */ (workerData);
  const workbook = input.format === 'csv' ? readCsv(toBuffer(input.content)) : await readSpreadsheet(input);
  const cells = workbook.sheets.flatMap(({ rows }) => rows).flatMap((row) => row.cells);
  const characterCount = cells.map((cell) => String(cell).length).reduce((sum, length) => sum + length, 0);
  const isTooLarge = cells.length > MAX_CELLS || characterCount > MAX_TOTAL_CHARACTERS;
  parentPort?.postMessage(isTooLarge ? { failure: 'tooLarge' } : { workbook });
} catch (error) {
  parentPort?.postMessage({ failure: classifyError(/** @type {NodeJS.ErrnoException} */ (error)) });
}

/** @type {(input: WorkerInput) => Promise<Workbook>} */
async function readSpreadsheet(input) {
  // Loading SheetJS takes longer than reading a CSV file does.
  const { CFB, read } = await import('@e965/xlsx');
  let bytes;
  if (input.format === 'xlsx') {
    const archive = CFB.utils.cfb_new();
    for (const { name, content } of input.entries) CFB.utils.cfb_add(archive, name, toBuffer(content));
    bytes = CFB.write(archive, { fileType: 'zip', type: 'buffer', compression: false });
  } else {
    bytes = toBuffer(input.content);
  }

  const { SheetNames, Sheets, Workbook } = read(bytes, {
    // The default type copies the bytes into a JavaScript array, which exhausts the heap.
    type: 'buffer',
    // Keeps an HTML table's dates as text, which SheetJS would otherwise read month first.
    raw: true,
    dense: true,
    cellHTML: false,
    cellText: false,
  });
  const sheets = SheetNames.filter((_, index) => !Workbook?.Sheets?.[index]?.Hidden).map((name) => {
    /** @type {import('@e965/xlsx').CellObject[][]} */
    const grid = Sheets[name]?.['!data'] ?? [];
    return { name, rows: toRows(grid, (cell) => (cell?.t === 'e' ? '#VALUE!' : toCell(cell?.v))) };
  });
  return { sheets, isDelimited: false, isDate1904: Boolean(Workbook?.WBProps?.date1904) };
}

/** @type {(bytes: Buffer) => Workbook} */
function readCsv(bytes) {
  const headerWidths = DELIMITERS.map((delimiter) => getHeaderWidth(bytes, delimiter));
  const delimiter = DELIMITERS[headerWidths.indexOf(Math.max(...headerWidths))];
  let cellCount = 0;
  /**
   * Stops at MAX_CELLS, and keeps no cell of a blank row, so that a larger file never fills the heap.
   *
   * @type {(cells: string[]) => string[]}
   */
  const limitCells = (cells) => {
    if (!cells.some(isFilled)) return [];
    cellCount += Math.min(cells.length, MAX_COLUMNS);
    if (cellCount > MAX_CELLS) throw createGridSizeError();
    return cells;
  };
  const grid = parse(bytes, { ...CSV_OPTIONS, delimiter, to: MAX_SHEET_ROWS + 1, on_record: limitCells });
  return { sheets: [{ name: '', rows: toRows(grid, toCell) }], isDelimited: true, isDate1904: false };
}

/**
 * Counts the cells into which `delimiter` splits the row that has the email heading.
 * Member rows would mislead: an address can hold more commas than its row has semicolons.
 *
 * @type {(bytes: Buffer, delimiter: string) => number}
 */
function getHeaderWidth(bytes, delimiter) {
  const sample = parse(bytes.subarray(0, DELIMITER_SAMPLE_BYTES), { ...CSV_OPTIONS, delimiter, quote: false });
  const headerRows = sample.filter((cells) => cells.some((cell) => /mail/i.test(cell) && !cell.includes('@')));
  return Math.max(0, ...headerRows.map((cells) => cells.length));
}

/**
 * The blank rows and cells of `grid` may be array holes. Throws rather than leave a cell unread.
 *
 * @type {<Source>(grid: Source[][], convertCell: (source: Source | undefined) => Cell) => SheetRow[]}
 */
function toRows(grid, convertCell) {
  if (grid.length > MAX_SHEET_ROWS || grid.some((row) => row.slice(MAX_COLUMNS).map(convertCell).some(isFilled))) {
    throw createGridSizeError();
  }
  return grid
    .map((row, index) => ({ rowNumber: index + 1, cells: Array.from(row.slice(0, MAX_COLUMNS), convertCell) }))
    .filter(({ cells }) => cells.some(isFilled));
}

/** @type {() => Error} */
function createGridSizeError() {
  return Object.assign(new Error('grid exceeds MAX_SHEET_ROWS, MAX_COLUMNS or MAX_CELLS'), { code: 'GRID_TOO_LARGE' });
}

/** @type {(cell: Cell) => boolean} */
function isFilled(cell) {
  return String(cell).trim() !== '';
}

/** @type {(value: unknown) => Cell} */
function toCell(value) {
  return typeof value === 'number' ? value : String(value ?? '').slice(0, MAX_CELL_LENGTH);
}

/** @type {(bytes: Uint8Array) => Buffer} */
function toBuffer({ buffer, byteOffset, byteLength }) {
  return Buffer.from(buffer, byteOffset, byteLength);
}

/** @type {(error: NodeJS.ErrnoException) => ReadFailure} */
function classifyError({ code, message }) {
  if (code === 'GRID_TOO_LARGE') return 'tooLarge';
  if (code === 'CSV_QUOTE_NOT_CLOSED') return 'unclosedQuote';
  return /password|encrypt/i.test(message) ? 'passwordProtected' : 'unreadable';
}
