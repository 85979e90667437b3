import { object, string, type InferType } from 'yup';

import { createMemberSchema, createTextSchema, emailSchema } from './fields';

export const inductionSchema = object({
  fullName: createTextSchema(100, 'Enter their full name'),
  email: emailSchema,
  inductedBy: createMemberSchema('Choose who brought them in'),
  date: string().required(),
});

export const inductionChangesSchema = inductionSchema.pick(['fullName', 'date']);

export type InductionValues = InferType<typeof inductionSchema>;
