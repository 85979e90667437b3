import { object, string, type InferType } from 'yup';

import type { ReferralHeat, ReferralType } from '@/types/api';

import { createMemberSchema, createTextSchema, isEmailShaped, isPhoneShaped } from './fields';

export const MAX_NEED_LENGTH = 1000;

export const referralSchema = object({
  type: string<ReferralType>().required(),
  receiver: createMemberSchema('Choose who gets this referral').when('type', {
    is: 'self',
    then: (schema) => schema.optional(),
  }),
  contactName: createTextSchema(100, 'Enter the contact’s name'),
  contactInfo: createTextSchema(254).test(
    'contact',
    'Enter a full phone number or an email',
    (text) => isPhoneShaped(text) || isEmailShaped(text),
  ),
  need: createTextSchema(MAX_NEED_LENGTH, 'Say what they need'),
  heat: string<ReferralHeat>().required(),
});

export type ReferralValues = InferType<typeof referralSchema>;
