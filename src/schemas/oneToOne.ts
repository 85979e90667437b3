import { object, string, type InferType } from 'yup';

import type { OneToOneMode } from '@/types/api';

import { createMemberSchema, createTextSchema } from './fields';

export const MAX_TOPICS_LENGTH = 1000;

export const oneToOneSchema = object({
  withMember: createMemberSchema('Choose who you met'),
  date: string().required(),
  mode: string<OneToOneMode>().required(),
  topics: createTextSchema(MAX_TOPICS_LENGTH, 'Say what you talked about'),
});

export type OneToOneValues = InferType<typeof oneToOneSchema>;
