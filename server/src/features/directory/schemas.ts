import { z } from 'zod';

import { createCursorSchema, createPageSchema } from '../../http/pagination.js';
import { amountSchema, createTextSchema, dateSchema, idSchema } from '../../http/schemas.js';
import { memberCategorySchema, memberSchema } from '../members/schemas.js';
import { testimonialOverviewSchema } from '../testimonials/schemas.js';

const searchCursorSchema = z.object({ sortName: createTextSchema(2000), id: idSchema, allowsTypo: z.boolean() });

export const memberSearchQuerySchema = z.object({
  scope: z
    .enum(['chapter', 'worldwide'])
    .default('chapter')
    .describe('The caller’s chapter includes its invited and expired members. Worldwide lists active members only.'),
  search: createTextSchema(100).optional().describe('Word prefixes of a name, business, speciality or city.'),
  category: memberCategorySchema.optional(),
  cursor: createCursorSchema(searchCursorSchema),
});

export const memberPageSchema = createPageSchema(memberSchema)
  .extend({
    totalCount: z.int().nullable().describe('The number of matches in the chapter. Null for a worldwide search.'),
    isApproximate: z.boolean().describe('True when nothing matched exactly, so one typo a word was allowed.'),
  })
  .meta({ id: 'MemberPage' });

/** The records between the caller and another member, from the caller's side. */
const sharedActivitySchema = z
  .object({
    referralsGivenCount: z.int(),
    referralsReceivedCount: z.int(),
    businessGeneratedInr: amountSchema,
    businessClosedInr: amountSchema,
    oneToOneCount: z.int(),
    lastOneToOneDate: dateSchema.nullable(),
  })
  .meta({ id: 'SharedActivity' });

export const memberProfileSchema = z
  .object({
    ...memberSchema.shape,
    listing: z
      .enum(['listed', 'pendingApproval', 'revoked', 'deleted'])
      .describe('Unless the member is listed, only their leaders get their email, phone and website.'),
    tier: z.string(),
    tierIndex: z.int(),
    sharedActivity: sharedActivitySchema.optional(),
    testimonials: testimonialOverviewSchema,
  })
  .meta({ id: 'MemberProfile' });

export const memberOptionsSchema = z
  .object({
    recent: z.array(memberSchema).describe('The members whom the caller last logged a record with, newest first.'),
    chapter: z
      .array(memberSchema)
      .describe('The caller’s whole chapter by name, invited and expired members included.'),
  })
  .meta({ id: 'MemberOptions' });

export type MemberOptions = z.output<typeof memberOptionsSchema>;
export type MemberSearchQuery = z.output<typeof memberSearchQuerySchema>;
export type MemberPage = z.output<typeof memberPageSchema>;
export type MemberProfile = z.output<typeof memberProfileSchema>;
export type SharedActivity = z.output<typeof sharedActivitySchema>;
