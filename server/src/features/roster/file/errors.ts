import { createFieldError, createTooLargeError, type HttpError } from '../../../http/errors.js';
import type { ReadFailure } from './types.js';

export const ENCODING_FIX = 'Save the original sheet as .xlsx or as “CSV UTF-8” and choose it again.';

const FAILURE_MESSAGES: Record<ReadFailure, string> = {
  tooLarge: 'This file holds too much to import. Keep only the roster sheet, with at most 5,000 rows.',
  passwordProtected: 'This file is protected with a password. Save a copy without one and choose that.',
  unclosedQuote: 'This file has a quotation mark (") that is never closed. Remove it, or save the sheet as .xlsx.',
  unreadable: 'This file is damaged or isn’t a spreadsheet. Save the roster again as .xlsx or .csv.',
};

/** A cell that cannot be read. It fails its row only, and its message is in members' words. */
export class CellError extends Error {}

export function createFileError(message: string): HttpError {
  return createFieldError('file', message);
}

export function createReadError(failure: ReadFailure): HttpError {
  const message = FAILURE_MESSAGES[failure];
  return failure === 'tooLarge' ? createTooLargeError(message) : createFileError(message);
}
