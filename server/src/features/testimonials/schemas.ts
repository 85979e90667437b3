import { z } from 'zod';

import { createCursorSchema } from '../../http/pagination.js';
import { createTextSchema, cursorTimestampSchema, idSchema, timestampSchema } from '../../http/schemas.js';
import { occurredOnSchema } from '../activity/schemas.js';
import { memberSummarySchema } from '../members/schemas.js';

export const MIN_TESTIMONIAL_LENGTH = 20;
const MAX_TESTIMONIAL_LENGTH = 800;

// PostgreSQL counts code points, and an emoji is two UTF-16 units.
const textSchema = createTextSchema(MAX_TESTIMONIAL_LENGTH).refine(
  (text) => Array.from(text).length >= MIN_TESTIMONIAL_LENGTH,
  `Write at least ${MIN_TESTIMONIAL_LENGTH} characters`,
);

export const createTestimonialSchema = z
  .object({ id: idSchema, aboutMemberId: idSchema, text: textSchema, occurredOn: occurredOnSchema })
  .meta({ id: 'CreateTestimonial' });

export const createTestimonialRequestSchema = z
  .object({ id: idSchema, authorId: idSchema.describe('The member who is asked to write.') })
  .meta({ id: 'CreateTestimonialRequest' });

export const updateTestimonialSchema = z.object({ text: textSchema });

export const updateTestimonialStatusSchema = z
  .object({
    status: z.enum(['verified', 'hidden']),
    reviewedText: createTextSchema(MAX_TESTIMONIAL_LENGTH)
      .optional()
      .describe('The text that the subject read. Approval of any other is a 409.'),
  })
  .meta({ id: 'UpdateTestimonialStatus' });

export const testimonialPageQuerySchema = z.object({
  cursor: createCursorSchema(z.object({ createdAt: cursorTimestampSchema, id: idSchema })),
});

export const testimonialListQuerySchema = testimonialPageQuerySchema.extend({
  segment: z.enum(['requests', 'received', 'written']).meta({ id: 'TestimonialSegment' }),
});

export const testimonialSchema = z
  .object({
    id: idSchema,
    aboutMemberId: idSchema,
    authorId: idSchema,
    aboutMember: memberSummarySchema,
    author: memberSummarySchema,
    text: z.string().nullable().describe('Null for a request.'),
    status: z.enum(['requested', 'written', 'verified', 'hidden']).meta({ id: 'TestimonialStatus' }),
    points: z.int().describe('What it earned its author. Anyone but the two parties reads 0.'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Testimonial' });

export const testimonialOverviewSchema = z
  .object({
    verifiedCount: z.int(),
    newest: z.array(testimonialSchema).describe('The three newest verified testimonials.'),
    writtenByCaller: testimonialSchema.nullable().describe('The caller’s newest one about this member.'),
    isRequestedByCaller: z.boolean().describe('Whether the caller is waiting for one from this member.'),
  })
  .meta({ id: 'TestimonialOverview' });

export type Testimonial = z.output<typeof testimonialSchema>;
export type TestimonialOverview = z.output<typeof testimonialOverviewSchema>;
export type CreateTestimonial = z.output<typeof createTestimonialSchema>;
export type CreateTestimonialRequest = z.output<typeof createTestimonialRequestSchema>;
export type UpdateTestimonialStatus = z.output<typeof updateTestimonialStatusSchema>;
export type TestimonialPageQuery = z.output<typeof testimonialPageQuerySchema>;
export type TestimonialListQuery = z.output<typeof testimonialListQuerySchema>;
