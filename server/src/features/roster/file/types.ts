/** A workbook's date cell is its serial number. A blank cell is ''. */
export type Cell = string | number;

export interface SheetRow {
  /** As a spreadsheet program shows it, starting at 1. */
  rowNumber: number;
  cells: Cell[];
}

export interface Sheet {
  name: string;
  /** The rows that are not blank. */
  rows: SheetRow[];
}

export interface Workbook {
  sheets: Sheet[];
  /** True for CSV and tab-separated text. */
  isDelimited: boolean;
  /** Whether serial dates count from 1904, as in workbooks from older versions of Excel for Mac. */
  isDate1904: boolean;
}

export interface ZipEntry {
  name: string;
  content: Uint8Array;
}

/** `xls` is a binary workbook, or the SpreadsheetML or HTML that report tools save under that name. */
export type WorkerInput = { format: 'csv' | 'xls'; content: Uint8Array } | { format: 'xlsx'; entries: ZipEntry[] };

export type ReadFailure = 'tooLarge' | 'passwordProtected' | 'unclosedQuote' | 'unreadable';

export type WorkerResult = { workbook: Workbook } | { failure: ReadFailure };
