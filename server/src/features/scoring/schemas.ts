import { z } from 'zod';

import { amountSchema, createTextSchema, dateSchema, idSchema, timestampSchema } from '../../http/schemas.js';
import { memberSummarySchema } from '../members/schemas.js';

const MAX_TIER_COUNT = 8;

function createPointsSchema(maximum: number): z.ZodInt {
  const message = `Enter a whole number from 0 to ${maximum.toLocaleString('en-IN')}`;
  return z.int(message).min(0, message).max(maximum, message);
}

const scoreKindSchema = z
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

export const tierSchema = z
  .object({ name: createTextSchema(20, 'Enter a name'), minPoints: createPointsSchema(1_000_000) })
  .meta({ id: 'Tier' });

export const scoringTableSchema = z
  .object({ rules: z.array(scoringRuleSchema), tiers: z.array(tierSchema).describe('In ascending order.') })
  .meta({ id: 'ScoringTable' });

export const scoreKindParamsSchema = z.object({ kind: scoreKindSchema });

export const updateScoringRuleSchema = z
  .object({
    points: createPointsSchema(1000),
    unitInr: z.string().regex(/^[1-9]\d{0,7}(\.\d{1,2})?$/, 'Enter an amount from ₹1 to ₹9,99,99,999'),
    maxPoints: createPointsSchema(10_000),
  })
  .partial()
  .meta({ id: 'UpdateScoringRule' });

export const replaceTiersSchema = z.object({
  tiers: z
    .array(tierSchema)
    .max(MAX_TIER_COUNT, `Use at most ${MAX_TIER_COUNT} tiers`)
    .refine((tiers) => tiers.some(({ minPoints }) => minPoints === 0), 'One tier must start at 0 points')
    .superRefine((tiers, context) => {
      for (const [index, { name, minPoints }] of tiers.entries()) {
        const earlierTiers = tiers.slice(0, index);
        if (earlierTiers.some((tier) => tier.name.toLowerCase() === name.toLowerCase())) {
          context.addIssue({ code: 'custom', path: [index, 'name'], message: 'Another tier has this name' });
        }
        if (earlierTiers.some((tier) => tier.minPoints === minPoints)) {
          context.addIssue({ code: 'custom', path: [index, 'minPoints'], message: 'Another tier starts here' });
        }
      }
    }),
});

export const scoreEventSchema = z
  .object({
    id: idSchema,
    kind: scoreKindSchema,
    sourceId: idSchema.describe('The record that earned the points; for attendance, the chapter meeting.'),
    points: z.int(),
    counterpart: z.union([memberSummarySchema, z.null()]),
    amountInr: amountSchema.nullable().describe('The amount of a thank-you note.'),
    occurredOn: dateSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'ScoreEvent' });

export type ScoreEvent = z.output<typeof scoreEventSchema>;
export type UpdateScoringRule = z.output<typeof updateScoringRuleSchema>;
export type ScoringRule = z.output<typeof scoringRuleSchema>;
export type Tier = z.output<typeof tierSchema>;
export type ScoringTable = z.output<typeof scoringTableSchema>;
