import { z } from 'zod';

import { amountSchema } from '../../http/schemas.js';

export const scoreKindSchema = z
  .enum(['meeting', 'referralGiven', 'thankYouReceived', 'induction', 'testimonialWritten', 'attendance'])
  .meta({ id: 'ScoreKind' });

export const scoringRuleSchema = z
  .object({
    kind: scoreKindSchema,
    points: z.int(),
    unitInr: amountSchema.nullable().describe('A thank-you note earns `points` for each full unit.'),
    maxPoints: z.int().nullable(),
  })
  .meta({ id: 'ScoringRule' });

export const tierSchema = z.object({ name: z.string(), minPoints: z.int() }).meta({ id: 'Tier' });

export const scoringTableSchema = z
  .object({ rules: z.array(scoringRuleSchema), tiers: z.array(tierSchema).describe('In ascending order.') })
  .meta({ id: 'ScoringTable' });

export type ScoringRule = z.output<typeof scoringRuleSchema>;
export type Tier = z.output<typeof tierSchema>;
export type ScoringTable = z.output<typeof scoringTableSchema>;
