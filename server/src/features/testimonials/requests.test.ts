import { describe, expect, it } from 'vitest';

import { createChapterMembers, createMember, expireMember, listNotifications } from '../../../test/fixtures.js';
import {
  createTestimonialFixture,
  listSegmentIds,
  postTestimonial,
  postTestimonialRequest,
  putTestimonialStatus,
} from '../../../test/testimonialFixtures.js';

const deleteRequest = (member, { id }) => member.api.delete(`/testimonials/requests/${id}`);

describe('requesting', () => {
  it.each(['author', 'subject'])('lists the request for its %s', async (party) => {
    const fixture = await createTestimonialFixture('requested');

    expect(await listSegmentIds(fixture[party], 'requests')).toEqual([fixture.testimonial.id]);
  });

  it('notifies the author once, also after a replay', async () => {
    const { author, subject, testimonial } = await createTestimonialFixture('requested');

    await postTestimonialRequest(subject, author, testimonial.id).expect(201);

    expect(await listNotifications(author)).toMatchObject([{ kind: 'testimonialRequested', actorId: subject.id }]);
  });

  it('refuses a second open request to the same member', async () => {
    const { author, subject } = await createTestimonialFixture('requested');

    expect((await postTestimonialRequest(subject, author)).body.code).toBe('alreadyRequested');
  });

  it('refuses a request to oneself', async () => {
    const member = await createMember();

    expect((await postTestimonialRequest(member, member)).status).toBe(400);
  });

  it('refuses a request to an expired member', async () => {
    const [subject, author] = await createChapterMembers({}, {});
    await expireMember(author);

    expect((await postTestimonialRequest(subject, author)).status).toBe(400);
  });

  it('cannot be approved', async () => {
    const { subject, testimonial } = await createTestimonialFixture('requested');

    expect((await putTestimonialStatus(subject, testimonial, 'verified')).status).toBe(404);
  });
});

describe('closing a request', () => {
  it('happens when the author writes the testimonial', async () => {
    const { author, subject } = await createTestimonialFixture('requested');

    await postTestimonial(author, subject).expect(201);

    expect(await listSegmentIds(author, 'requests')).toEqual([]);
  });

  it('notifies the subject of a decline once', async () => {
    const { author, subject, testimonial } = await createTestimonialFixture('requested');

    await deleteRequest(author, testimonial).expect(204);
    await deleteRequest(author, testimonial).expect(204);

    expect(await listNotifications(subject)).toMatchObject([{ kind: 'testimonialDeclined' }]);
  });

  it('notifies the author of a withdrawal', async () => {
    const { author, subject, testimonial } = await createTestimonialFixture('requested');

    await deleteRequest(subject, testimonial).expect(204);

    expect((await listNotifications(author)).at(-1).kind).toBe('testimonialRequestWithdrawn');
  });

  it('allows a new request', async () => {
    const { author, subject, testimonial } = await createTestimonialFixture('requested');
    await deleteRequest(subject, testimonial);

    expect((await postTestimonialRequest(subject, author)).status).toBe(201);
  });

  it('is not undone by a replay of the request', async () => {
    const { author, subject, testimonial } = await createTestimonialFixture('requested');
    await deleteRequest(author, testimonial);

    await postTestimonialRequest(subject, author, testimonial.id).expect(201);

    expect(await listSegmentIds(author, 'requests')).toEqual([]);
  });

  it('is refused to anyone but the two parties', async () => {
    const { president, testimonial } = await createTestimonialFixture('requested');

    expect((await deleteRequest(president, testimonial)).status).toBe(404);
  });
});
