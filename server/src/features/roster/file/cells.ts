import { CellError, ENCODING_FIX } from './errors.js';
import type { Cell } from './types.js';

/** Zero-width spaces and direction marks. The joiners U+200C and U+200D stay, because Indian scripts spell with them. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
/** The apostrophe that marks a cell as text, which our own export puts before a formula character. */
const TEXT_MARKER = /^'(?=[=+\-@＝＋－＠\d])/;
const TEXT_FORMULA = /^="(.*)"$/;
const BLANK_PLACEHOLDER = /^([-–—]+|#?n\/a|n\.?a\.?|nil|none|null)$/i;
const FORMULA_ERROR = /^#(REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|ERROR!|#+)$/;
/** U+FFFD, control characters, the question marks that Excel saves for other scripts, and UTF-8 read as Windows-1252. */
const UNDECODED_TEXT = /[\uFFFD\p{Cc}]|\?\?|[ÂÃ][¡-¿]|à[¤-·]|â€/u;
const HTML_ENTITY = /&(#x?[\da-f]+|[a-z]{2,8});/;
/** 9.19822E+11, and the 919822000000 that it becomes when the file is saved again. */
const ROUNDED_PHONE = /^(\d([.,]\d+)?E\+?\d+|91\d{4}0{6})$/i;
const MAX_QUOTED_LENGTH = 40;

export function cleanText(cell: Cell = ''): string {
  return String(cell)
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize()
    .replace(TEXT_FORMULA, '$1')
    .replace(TEXT_MARKER, '');
}

/** Quotes a cell's text for a message. */
export function quoteText(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

/** Returns '' for a blank cell, and for a placeholder such as "N/A". */
export function readText(cell: Cell | undefined): string {
  const text = cleanText(cell);
  if (BLANK_PLACEHOLDER.test(text)) return '';
  if (FORMULA_ERROR.test(text)) throw new CellError('The cell shows a spreadsheet error. Type its value in.');
  if (UNDECODED_TEXT.test(text)) throw createEncodingError();
  if (HTML_ENTITY.test(text)) throw new CellError(`${quoteText(text)} has web page code in it. Type it as plain text.`);
  return text;
}

export function readName(cell: Cell | undefined): string {
  const name = readText(cell);
  if (name.includes('?')) throw createEncodingError();
  return name;
}

export function readPhone(cell: Cell | undefined): string {
  const phone = readText(cell).replace(/^(\d{10,})\.0+$/, '$1');
  if (ROUNDED_PHONE.test(phone)) {
    throw new CellError(
      `Excel rounded this number to ${quoteText(phone)} and lost its digits. Format the column as Text and type it again.`,
    );
  }
  return phone;
}

function createEncodingError(): CellError {
  return new CellError(`Some letters were lost to the file’s text encoding. ${ENCODING_FIX}`);
}
