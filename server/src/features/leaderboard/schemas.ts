import { z } from 'zod';

import { createCursorSchema, createPageSchema } from '../../http/pagination.js';
import { createTextSchema, idSchema } from '../../http/schemas.js';

export const leaderboardQuerySchema = z.object({
  period: z.enum(['lifetime', 'month']).default('lifetime'),
  cursor: createCursorSchema(
    z.object({ points: z.int32().min(0), fullName: createTextSchema(100), memberId: idSchema }),
  ),
});

const leaderboardEntrySchema = z
  .object({
    memberId: idSchema,
    fullName: z.string(),
    photoUrl: z.string().nullable(),
    rank: z.int(),
    points: z.int().describe('Points in the requested period.'),
    lifetimePoints: z.int(),
    tier: z.string().describe('Decided by lifetime points in either period.'),
    tierIndex: z.int(),
  })
  .meta({ id: 'LeaderboardEntry' });

export const standingSchema = z
  .object({
    ...leaderboardEntrySchema.shape,
    rank: z.int().nullable().describe('Null for an expired member.'),
    rankedMemberCount: z.int(),
    monthPoints: z.int(),
    nextTier: z.string().nullable(),
    pointsToNextTier: z.int().nullable(),
  })
  .meta({ id: 'Standing' });

export const leaderboardSchema = createPageSchema(leaderboardEntrySchema)
  .extend({ currentMember: standingSchema })
  .meta({ id: 'Leaderboard' });

export type LeaderboardQuery = z.output<typeof leaderboardQuerySchema>;
export type Standing = z.output<typeof standingSchema>;
export type Leaderboard = z.output<typeof leaderboardSchema>;
