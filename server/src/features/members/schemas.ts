import { z } from 'zod';

import {
  createNormalizedSchema,
  createTextSchema,
  dateSchema,
  emailSchema,
  idSchema,
  phoneSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { normalizeWebsite } from '../../utils/website.js';

export const memberCategorySchema = z
  .enum(['retail', 'services', 'tech', 'manufacturing', 'other'])
  .meta({ id: 'MemberCategory' });
export const memberRoleSchema = z
  .enum(['member', 'president', 'vp', 'treasury', 'superAdmin'])
  .meta({ id: 'MemberRole' });
export const memberStatusSchema = z.enum(['invited', 'active', 'expired']).meta({ id: 'MemberStatus' });

const websiteSchema = createTextSchema(200).pipe(
  createNormalizedSchema(normalizeWebsite, 'Enter a web address, such as example.com'),
);

/** Blank text, like null, clears the field. */
function createClearableSchema(schema: z.ZodType<string, string>) {
  return z
    .string()
    .trim()
    .nullable()
    .transform((text) => text || null)
    .pipe(schema.nullable());
}

/** The rule for each field that a person types, shared by the forms' routes and the roster import. */
export const memberFieldSchemas = {
  fullName: createTextSchema(100, 'Enter a name').overwrite((name) => name.replace(/\s+/g, ' ')),
  email: emailSchema,
  phone: createClearableSchema(phoneSchema),
  businessName: createTextSchema(100),
  speciality: createTextSchema(100),
  category: memberCategorySchema,
  city: createTextSchema(100, 'Enter a city'),
  website: createClearableSchema(websiteSchema),
  joinedOn: dateSchema,
  membershipExpiry: dateSchema,
};

/** What a row needs in order to show a person. */
export const memberSummarySchema = z
  .object({
    id: idSchema,
    fullName: z.string(),
    businessName: z.string(),
    photoUrl: z.string().nullable().describe('A path on this API.'),
  })
  .meta({ id: 'MemberSummary' });

export const memberSchema = z
  .object({
    ...memberSummarySchema.shape,
    chapterId: idSchema,
    chapterName: z.string(),
    email: z.string().nullable().describe('Null after the member’s data has been deleted.'),
    phone: z.string().nullable(),
    speciality: z.string(),
    category: memberCategorySchema,
    city: z.string(),
    website: z.string().nullable(),
    role: memberRoleSchema,
    status: memberStatusSchema,
    joinedOn: dateSchema,
    membershipExpiry: dateSchema,
    points: z.int(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Member' });

export const currentMemberSchema = z
  .object({
    ...memberSchema.shape,
    authId: idSchema.nullable().describe('Set by the first sign-in.'),
    isProfileComplete: z.boolean(),
    utcOffsetMinutes: z.int().describe('The current offset of the chapter’s time zone, which decides “today”.'),
  })
  .meta({ id: 'CurrentMember' });

export type MemberSummary = z.output<typeof memberSummarySchema>;
export type Member = z.output<typeof memberSchema>;
export type CurrentMember = z.output<typeof currentMemberSchema>;
