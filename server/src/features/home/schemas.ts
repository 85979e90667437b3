import { z } from 'zod';

import { amountSchema, dateSchema, idSchema } from '../../http/schemas.js';
import { highlightSchema } from '../highlights/schemas.js';
import { standingSchema } from '../leaderboard/schemas.js';
import { chapterMeetingSchema } from '../meetings/schemas.js';
import { memberRoleSchema, memberSummarySchema } from '../members/schemas.js';

const waitingGroupSchema = z
  .object({
    kind: z.enum(['uncontactedReferrals', 'unthankedReferrals', 'testimonialRequests', 'unapprovedTestimonials']),
    count: z.int().min(1),
    oldest: z.object({ id: idSchema, date: dateSchema, counterpart: memberSummarySchema }),
  })
  .meta({ id: 'WaitingGroup', description: 'The records of one kind that wait for the caller to act.' });

const recentActivitySchema = z
  .object({
    id: idSchema,
    kind: z.enum(['referralGiven', 'referralReceived', 'thankYouWritten', 'thankYouReceived', 'oneToOne', 'induction']),
    date: dateSchema,
    counterpart: memberSummarySchema,
    points: z.int().describe('What the record earned the caller.'),
    contactName: z.string().optional(),
    amountInr: amountSchema.optional(),
    mode: z.enum(['inPerson', 'virtual']).optional(),
  })
  .meta({ id: 'RecentActivity' });

export const homeSchema = z
  .object({
    standing: standingSchema,
    highlights: z.array(highlightSchema).describe('The live ones. The app shuffles them.'),
    nextMeeting: z.union([chapterMeetingSchema, z.null()]),
    waitingGroups: z.array(waitingGroupSchema),
    recentActivity: z.array(recentActivitySchema),
    unreadNotificationCount: z.int(),
    membershipExpiry: dateSchema,
    renewalContact: z
      .object({ id: idSchema, fullName: z.string(), role: memberRoleSchema, phone: z.string().nullable() })
      .nullable()
      .describe('The leader to ask about renewing. Null when the chapter has no other leader.'),
  })
  .meta({ id: 'Home' });

export type Home = z.output<typeof homeSchema>;
export type WaitingGroup = z.output<typeof waitingGroupSchema>;
export type RecentActivity = z.output<typeof recentActivitySchema>;
