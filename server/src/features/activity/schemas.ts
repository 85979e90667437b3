import { z } from 'zod';

import { createCursorSchema } from '../../http/pagination.js';
import { cursorTimestampSchema, dateSchema, idSchema, timestampSchema } from '../../http/schemas.js';

export const periodSchema = z.enum(['6m', '12m', 'lifetime']).meta({ id: 'Period' });

const activityCursorSchema = z.object({ date: dateSchema, createdAt: cursorTimestampSchema, id: idSchema });

/** The query parameters that every list of activity records takes. */
export const activityListQuerySchema = z.object({
  period: periodSchema.optional(),
  cursor: createCursorSchema(activityCursorSchema),
});

/** The fields that every referral, thank-you note and 1-to-1 has. */
export const activityRecordShape = {
  id: idSchema,
  points: z.int().describe('What the record earned each member who scored by it.'),
  createdAt: timestampSchema,
  editableUntil: timestampSchema.describe('The author can edit or delete the record until this time.'),
};

export const occurredOnSchema = dateSchema
  .optional()
  .describe('The day on which the entry was saved offline. It is clamped to the last 30 days.');

export type Period = z.output<typeof periodSchema>;
export type ActivityListQuery = z.output<typeof activityListQuerySchema>;
