import { array, object, string } from 'yup';

import { createTextSchema } from './fields';

export const MAX_TIER_COUNT = 8;
const MAX_TIER_NAME_LENGTH = 20;

const wholeNumberSchema = string().trim().matches(/^\d+$/, 'Enter a whole number').defined();

export const scoringRuleSchema = object({
  points: wholeNumberSchema,
  unitInr: string().defined(),
  maxPoints: wholeNumberSchema,
});

export const tiersSchema = object({
  tiers: array(
    object({ name: createTextSchema(MAX_TIER_NAME_LENGTH, 'Enter a name'), minPoints: wholeNumberSchema }),
  ).required(),
});
