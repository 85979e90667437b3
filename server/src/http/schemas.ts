import { z } from 'zod';

import { normalizePhone } from '../utils/phone.js';
import type { FileResponse, UploadedFile } from './defineRoute.js';

const EARLIEST_DATE = '1900-01-01';
const LATEST_DATE = '2199-12-31';

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const chapterQuerySchema = z.object({ chapterId: idSchema });
export const timestampSchema = z.iso.datetime({ offset: true });
/** Only the form of `toISOString()`, because PostgreSQL refuses some other ISO forms. */
export const cursorTimestampSchema = z.iso.datetime({ precision: 3 }).refine((timestamp) => timestamp >= EARLIEST_DATE);
export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a valid time');
export const dateSchema = z.iso
  .date('Enter a valid date')
  .refine((date) => date >= EARLIEST_DATE && date <= LATEST_DATE, 'Enter a valid date');

export const dateOrderCheck = z.refine<{ from?: string; to?: string }>(({ from, to }) => !from || !to || from <= to, {
  path: ['to'],
  error: 'The end date can’t be before the start date',
});

/** An amount in a response: rupees as a decimal string with two decimals. */
export const amountSchema = z.string().meta({ example: '250000.00' });

export const emailSchema = z
  .string('Enter an email address')
  .trim()
  .toLowerCase()
  .max(254, 'Enter a valid email address')
  .regex(z.regexes.email, 'Enter a valid email address');

/** Takes a phone number as people type it, and outputs E.164. */
export const phoneSchema = createNormalizedSchema(normalizePhone, 'Enter a full phone number');

export const uploadedFileSchema = z.custom<UploadedFile>();
export const fileResponseSchema = z.custom<FileResponse>();

/** Text that `normalize` rewrites, or refuses with `message` by returning undefined. */
export function createNormalizedSchema(
  normalize: (text: string) => string | undefined,
  message: string,
): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    const normalizedText = normalize(text);
    if (normalizedText === undefined) context.addIssue(message);
    return normalizedText ?? z.NEVER;
  });
}

/** False for text that holds only white space and invisible characters. */
export function hasVisibleText(text: string): boolean {
  return /[^\s\p{Cf}\p{Cc}]/u.test(text);
}

/** Trimmed text that PostgreSQL can store. With `requiredMessage` it must not be blank. */
export function createTextSchema(maxLength: number, requiredMessage?: string): z.ZodString {
  return z
    .string(requiredMessage)
    .trim()
    .min(requiredMessage ? 1 : 0, requiredMessage)
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en-IN')} characters`)
    .refine((text) => !text.includes('\0') && text.isWellFormed(), 'This text has a character that can’t be saved')
    .refine((text) => !requiredMessage || hasVisibleText(text), requiredMessage);
}
