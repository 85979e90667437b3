import { z } from 'zod';

import { amountSchema, dateSchema } from '../../http/schemas.js';
import { periodSchema } from '../activity/schemas.js';

export const metricsQuerySchema = z.object({ period: periodSchema.optional() });

const memberTotalsSchema = z.object({
  oneToOneCount: z.int(),
  referralsGivenCount: z.int(),
  referralsReceivedCount: z.int(),
  businessGeneratedInr: amountSchema.describe('The notes that others wrote to the member.'),
  businessClosedInr: amountSchema.describe('The notes that the member wrote.'),
  inductionCount: z.int(),
  points: z.int(),
});

const pointsSeriesSchema = z
  .object({
    unit: z.enum(['month', 'year']),
    buckets: z
      .array(z.object({ startsOn: dateSchema, points: z.int() }))
      .describe('Consecutive calendar units, oldest first. Their points add up to `points`.'),
  })
  .meta({ id: 'PointsSeries' });

export const metricsSchema = memberTotalsSchema.extend({ pointsSeries: pointsSeriesSchema }).meta({ id: 'Metrics' });

export type MemberTotals = z.output<typeof memberTotalsSchema>;
export type PointsSeries = z.output<typeof pointsSeriesSchema>;
export type PointsBucket = PointsSeries['buckets'][number];
export type Metrics = z.output<typeof metricsSchema>;
