import { z } from 'zod';

import { amountSchema, createTextSchema, dateSchema, idSchema, timestampSchema } from '../../http/schemas.js';
import { activityListQuerySchema } from '../activity/schemas.js';
import { memberSummarySchema } from '../members/schemas.js';

const recordKindSchema = z.enum(['referral', 'thankYouNote', 'oneToOne', 'induction']).meta({ id: 'RecordKind' });

export const activityRecordListQuerySchema = activityListQuerySchema
  .pick({ cursor: true })
  .extend({ chapterId: idSchema, kind: recordKindSchema.optional() });

export const voidRecordSchema = z.object({ reason: createTextSchema(300, 'Give the members a reason') });

export const activityRecordSchema = z
  .object({
    id: idSchema,
    kind: recordKindSchema,
    author: memberSummarySchema,
    counterpart: memberSummarySchema,
    occurredOn: dateSchema,
    amountInr: amountSchema.nullable(),
    points: z.int(),
    voidedByName: z.string().nullable().describe('Set for a voided record.'),
    voidReason: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ActivityRecord' });

export type ActivityRecord = z.output<typeof activityRecordSchema>;
export type ActivityRecordListQuery = z.output<typeof activityRecordListQuerySchema>;
