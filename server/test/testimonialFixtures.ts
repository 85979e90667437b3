import { randomUUID } from 'node:crypto';

import { createChapterMembers } from './fixtures.js';

export const TESTIMONIAL_TEXT = 'They turned our festive order around in nine days.';

export function postTestimonial(author, subject, overrides = {}) {
  return author.api
    .post('/testimonials')
    .send({ id: randomUUID(), aboutMemberId: subject.id, text: TESTIMONIAL_TEXT, ...overrides });
}

export function postTestimonialRequest(subject, author, id = randomUUID()) {
  return subject.api.post('/testimonials/requests').send({ id, authorId: author.id });
}

export function putTestimonialStatus(member, testimonial, status, overrides = {}) {
  return member.api.put(`/testimonials/${testimonial.id}/status`).send({ status, ...overrides });
}

/** A testimonial in `status`, with its two parties and their President, who is not a party. */
export async function createTestimonialFixture(status = 'written') {
  const [author, subject, president] = await createChapterMembers({}, {}, { role: 'president' });
  const creation = status === 'requested' ? postTestimonialRequest(subject, author) : postTestimonial(author, subject);
  const { body: testimonial } = await creation.expect(201);
  if (status !== testimonial.status) await putTestimonialStatus(subject, testimonial, status).expect(200);
  return { author, subject, president, testimonial };
}

export async function listSegmentIds(member, segment) {
  const { body } = await member.api.get('/testimonials').query({ segment }).expect(200);
  return body.items.map(({ id }) => id);
}
