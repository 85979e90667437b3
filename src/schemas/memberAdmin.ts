import { boolean, string, type InferType } from 'yup';

import { createTextSchema, emailSchema } from './fields';
import { MAX_PROFILE_TEXT_LENGTH, memberDetailsSchema } from './profile';

export const memberRecordSchema = memberDetailsSchema.shape({
  fullName: createTextSchema(MAX_PROFILE_TEXT_LENGTH, 'Enter their name'),
  email: emailSchema,
  city: createTextSchema(MAX_PROFILE_TEXT_LENGTH, 'Enter their city'),
  joinedOn: string().required(),
  membershipExpiry: string().required(),
});

export const inviteSchema = memberRecordSchema
  .pick(['fullName', 'email', 'phone', 'joinedOn', 'membershipExpiry'])
  .shape({ hasOwnDates: boolean().required(), sendInvitation: boolean().required() });

export type MemberRecordValues = InferType<typeof memberRecordSchema>;
export type InviteValues = InferType<typeof inviteSchema>;
