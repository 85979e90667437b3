import { z } from 'zod';

import {
  amountSchema,
  createNormalizedSchema,
  createTextSchema,
  dateSchema,
  emailSchema,
  idSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { normalizePhone } from '../../utils/phone.js';
import { activityListQuerySchema, activityRecordShape, occurredOnSchema } from '../activity/schemas.js';
import { memberSummarySchema } from '../members/schemas.js';

const referralTypeSchema = z.enum(['inside', 'outside', 'self']).meta({ id: 'ReferralType' });
const referralHeatSchema = z.enum(['cold', 'warm', 'hot']).meta({ id: 'ReferralHeat' });
export const referralStatusSchema = z
  .enum(['given', 'contacted', 'inProgress', 'closedWon', 'closedLost'])
  .meta({ id: 'ReferralStatus' });

function normalizeContact(text: string): string | undefined {
  return text.includes('@') ? emailSchema.safeParse(text).data : normalizePhone(text);
}

const editableShape = {
  contactName: createTextSchema(100, 'Enter the contact’s name'),
  contactInfo: createNormalizedSchema(normalizeContact, 'Enter a full phone number or an email'),
  need: createTextSchema(1000, 'Say what they need'),
  heat: referralHeatSchema,
};

export const createReferralSchema = z
  .object({
    id: idSchema,
    type: referralTypeSchema,
    receiverId: idSchema,
    ...editableShape,
    occurredOn: occurredOnSchema,
  })
  .meta({ id: 'CreateReferral' });

export const updateReferralSchema = z
  .strictObject(editableShape, 'The members and the type of a referral can’t be changed')
  .partial()
  .meta({ id: 'UpdateReferral' });

export const updateReferralStatusSchema = z.object({ status: referralStatusSchema });

export const referralListQuerySchema = activityListQuerySchema.extend({
  direction: z.enum(['given', 'received']),
  status: referralStatusSchema.optional(),
  thankable: z.stringbool().optional().describe('Only referrals that a new thank-you note can link.'),
});

export const referralSchema = z
  .object({
    ...activityRecordShape,
    type: referralTypeSchema,
    giverId: idSchema,
    receiverId: idSchema,
    giver: memberSummarySchema,
    receiver: memberSummarySchema,
    contactName: z.string(),
    contactInfo: z.string().describe('An E.164 phone number or an email address.'),
    need: z.string(),
    heat: referralHeatSchema,
    status: referralStatusSchema,
    statusLog: z.array(z.object({ status: referralStatusSchema, at: timestampSchema })),
    occurredOn: dateSchema,
    thankYouNote: z.object({ id: idSchema, amountInr: amountSchema }).nullable(),
  })
  .meta({ id: 'Referral' });

export type Referral = z.output<typeof referralSchema>;
export type CreateReferral = z.output<typeof createReferralSchema>;
export type UpdateReferral = z.output<typeof updateReferralSchema>;
export type ReferralListQuery = z.output<typeof referralListQuerySchema>;
