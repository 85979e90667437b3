import { object, type InferType } from 'yup';

import { createMemberSchema, createTextSchema } from './fields';

export const MIN_TESTIMONIAL_LENGTH = 20;
export const MAX_TESTIMONIAL_LENGTH = 800;

export const testimonialSchema = object({
  aboutMember: createMemberSchema('Choose who this is about'),
  text: createTextSchema(MAX_TESTIMONIAL_LENGTH).min(
    MIN_TESTIMONIAL_LENGTH,
    `Write at least ${MIN_TESTIMONIAL_LENGTH} characters`,
  ),
});

export type TestimonialValues = InferType<typeof testimonialSchema>;
