import { object } from 'yup';

import { createTextSchema } from './fields';

export const MAX_VOID_REASON_LENGTH = 300;

export const voidRecordSchema = object({
  reason: createTextSchema(MAX_VOID_REASON_LENGTH, 'Give the members a reason'),
});
