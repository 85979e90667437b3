import { z } from 'zod';

import { createCursorSchema } from '../../http/pagination.js';
import { cursorTimestampSchema, dateSchema, idSchema, timestampSchema } from '../../http/schemas.js';
import { memberSummarySchema } from '../members/schemas.js';

export const deletionRequestSchema = z
  .object({
    id: idSchema,
    memberId: idSchema,
    member: memberSummarySchema,
    requestedAt: timestampSchema,
    dueOn: dateSchema.describe('The day on which a job completes the request if no leader has.'),
    state: z.enum(['open', 'done', 'cancelled']),
    completionBlockedReason: z.string().nullable().describe('Why the caller, as a leader, cannot complete it.'),
  })
  .meta({ id: 'DeletionRequest' });

export const deletionQueueQuerySchema = z.object({
  chapterId: idSchema.optional().describe('The caller’s chapter by default.'),
  cursor: createCursorSchema(z.object({ requestedAt: cursorTimestampSchema, id: idSchema })),
});

export type DeletionRequest = z.output<typeof deletionRequestSchema>;
export type DeletionQueueQuery = z.output<typeof deletionQueueQuerySchema>;
