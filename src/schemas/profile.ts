import { object, string, type InferType } from 'yup';

import type { MemberCategory } from '@/types/api';

import { createTextSchema, isPhoneShaped } from './fields';

export const MAX_PROFILE_TEXT_LENGTH = 100;

export const memberDetailsSchema = object({
  phone: createTextSchema(30).test('phone', 'Enter a full phone number', (text) => text === '' || isPhoneShaped(text)),
  businessName: createTextSchema(MAX_PROFILE_TEXT_LENGTH),
  speciality: createTextSchema(MAX_PROFILE_TEXT_LENGTH),
  category: string<MemberCategory>().required(),
  city: createTextSchema(MAX_PROFILE_TEXT_LENGTH, 'Enter your city'),
  website: createTextSchema(200),
});

export const profileSchema = memberDetailsSchema.shape({
  fullName: createTextSchema(MAX_PROFILE_TEXT_LENGTH, 'Enter your name'),
  photoUrl: string().nullable().defined(),
});

export type MemberDetailsValues = InferType<typeof memberDetailsSchema>;
export type ProfileValues = InferType<typeof profileSchema>;
