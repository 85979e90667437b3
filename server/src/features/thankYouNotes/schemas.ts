import { z } from 'zod';

import { amountSchema, createTextSchema, dateSchema, idSchema } from '../../http/schemas.js';
import { formatRupees, parseAmountInr, toPaise } from '../../utils/money.js';
import { activityListQuerySchema, activityRecordShape, occurredOnSchema } from '../activity/schemas.js';
import { memberSummarySchema } from '../members/schemas.js';

const MAX_AMOUNT_INR = '100000000';
const AMOUNT_FORMAT_MESSAGE = 'Enter an amount in rupees, with at most two decimals';

function getAmountError(text: string): string | undefined {
  const amountInr = parseAmountInr(text);
  if (amountInr === undefined) return AMOUNT_FORMAT_MESSAGE;
  if (toPaise(amountInr) === 0n) return 'Enter an amount above ₹0';
  if (toPaise(amountInr) > toPaise(MAX_AMOUNT_INR)) return `Enter at most ${formatRupees(MAX_AMOUNT_INR)}`;
  return undefined;
}

const editableShape = {
  amountInr: z
    .string(AMOUNT_FORMAT_MESSAGE)
    .superRefine((text, context) => {
      const message = getAmountError(text);
      if (message) context.addIssue(message);
    })
    .overwrite((text) => parseAmountInr(text) ?? text)
    .describe('Rupees as a string, such as `250000`, `2,50,000` or `Rs. 2,50,000.50`.'),
  note: createTextSchema(1000),
};

export const createThankYouNoteSchema = z
  .object({
    id: idSchema,
    toMemberId: idSchema,
    referralId: idSchema.nullish().describe('A referral that `toMemberId` gave the caller. It becomes closedWon.'),
    ...editableShape,
    note: editableShape.note.default(''),
    occurredOn: occurredOnSchema,
  })
  .meta({ id: 'CreateThankYouNote' });

export const updateThankYouNoteSchema = z
  .strictObject(editableShape, 'The member and the linked referral of a thank-you can’t be changed')
  .partial()
  .meta({ id: 'UpdateThankYouNote' });

export const thankYouNoteListQuerySchema = activityListQuerySchema.extend({
  direction: z.enum(['given', 'received']).describe('`given` lists the notes that the caller wrote.'),
});

export const thankYouNoteSchema = z
  .object({
    ...activityRecordShape,
    fromMemberId: idSchema,
    toMemberId: idSchema,
    fromMember: memberSummarySchema,
    toMember: memberSummarySchema,
    referralId: idSchema.nullable(),
    referralContactName: z.string().nullable(),
    hasClosedReferral: z.boolean().describe('Whether deleting the note reopens its referral.'),
    amountInr: amountSchema,
    note: z.string(),
    occurredOn: dateSchema,
  })
  .meta({ id: 'ThankYouNote' });

export type ThankYouNote = z.output<typeof thankYouNoteSchema>;
export type CreateThankYouNote = z.output<typeof createThankYouNoteSchema>;
export type UpdateThankYouNote = z.output<typeof updateThankYouNoteSchema>;
export type ThankYouNoteListQuery = z.output<typeof thankYouNoteListQuerySchema>;
