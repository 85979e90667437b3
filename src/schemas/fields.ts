import { mixed, string, type MixedSchema, type StringSchema } from 'yup';

import type { MemberSummary } from '@/types/api';
import { formatNumber } from '@/utils/text';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@.]{2,}$/;
/** Ten digits after an optional 0 or Indian country code, or any other country code. */
const PHONE_DIGITS_PATTERN = /^((\+?91|0091)?0?[1-9]\d{9}|(\+|00)(?!91)\d{7,15})$/;

export function isEmailShaped(text: string): boolean {
  return EMAIL_PATTERN.test(text);
}

/** Checks the shape only. The server decides whether the number is valid. */
export function isPhoneShaped(text: string): boolean {
  return !/[a-z@]/i.test(text) && PHONE_DIGITS_PATTERN.test(text.replace(/[^+\d]/g, ''));
}

/** Trimmed text. With `requiredMessage` it must not be blank. */
export function createTextSchema(maxLength: number, requiredMessage?: string): StringSchema<string> {
  const schema = string()
    .trim()
    .max(maxLength, `Use at most ${formatNumber(maxLength)} characters`)
    .defined();
  return requiredMessage ? schema.required(requiredMessage) : schema;
}

export const emailSchema = string()
  .trim()
  .lowercase()
  .defined()
  .test('email', 'Enter a valid email address', isEmailShaped);

/** The value of a `MemberField`. */
export function createMemberSchema(requiredMessage: string): MixedSchema<MemberSummary> {
  return mixed<MemberSummary>().required(requiredMessage);
}
