import { mixed, object, string, type InferType } from 'yup';

import type { LinkedReferral } from '@/types/referrals';
import { formatRupees, toPaise } from '@/utils/money';

import { createMemberSchema, createTextSchema } from './fields';

export const MAX_NOTE_LENGTH = 1000;
const MAX_AMOUNT_INR = '100000000';

export function getAmountError(amount: string): string | undefined {
  if (amount === '') return 'Enter the value of the business';
  if (!/^\d+(\.\d*)?$/.test(amount)) return 'Enter the amount in figures, such as 2,50,000';
  if (/\.\d{3}/.test(amount)) return 'Use at most two decimals';
  if (toPaise(amount) === 0) return 'Enter an amount above ₹0';
  if (toPaise(amount) > toPaise(MAX_AMOUNT_INR)) return `Enter at most ${formatRupees(MAX_AMOUNT_INR)}`;
  return undefined;
}

export const thankYouNoteSchema = object({
  amountInr: string()
    .defined()
    // Drops the leading zeros and the trailing decimal point that typing can leave.
    .transform((amount: string) => amount.replace(/^0+(?=\d)|\.$/g, ''))
    .test('amount', (amount, { createError }) => {
      const message = getAmountError(amount);
      return message === undefined || createError({ message });
    }),
  toMember: createMemberSchema('Choose who to thank'),
  referral: mixed<LinkedReferral>().nullable().defined(),
  note: createTextSchema(MAX_NOTE_LENGTH),
});

export type ThankYouNoteValues = InferType<typeof thankYouNoteSchema>;
