import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  createChapterMembers,
  createMember,
  expireMember,
  getPoints,
  listNotifications,
} from '../../../test/fixtures.js';
import {
  createTestimonialFixture,
  listSegmentIds,
  postTestimonial,
  putTestimonialStatus,
  TESTIMONIAL_TEXT,
} from '../../../test/testimonialFixtures.js';

const EDITED_TEXT = 'They delivered early, and under the quote.';

const patchText = (member, { id }, text = EDITED_TEXT) => member.api.patch(`/testimonials/${id}`).send({ text });
const listKinds = async (member) => (await listNotifications(member)).map(({ kind }) => kind);

async function listProfileTexts(reader, subject) {
  const { body } = await reader.api.get(`/members/${subject.id}/testimonials`).expect(200);
  return body.items.map(({ text }) => text);
}

describe('writing', () => {
  it('earns 5 points before approval, also across chapters', async () => {
    const author = await createMember();

    const { body } = await postTestimonial(author, await createMember()).expect(201);

    expect(body).toMatchObject({ status: 'written', points: 5 });
    expect(await getPoints(author)).toBe(5);
  });

  it('lists it as written for the author and received for the subject', async () => {
    const { author, subject, testimonial } = await createTestimonialFixture();

    expect(await listSegmentIds(author, 'written')).toEqual([testimonial.id]);
    expect(await listSegmentIds(subject, 'received')).toEqual([testimonial.id]);
  });

  it('scores and notifies once under concurrent replays', async () => {
    const [author, subject] = await createChapterMembers({}, {});
    const id = randomUUID();

    await Promise.all(Array.from({ length: 10 }, () => postTestimonial(author, subject, { id }).expect(201)));

    expect(await getPoints(author)).toBe(5);
    expect(await listKinds(subject)).toEqual(['testimonialWritten']);
  });

  it('scores once for each author and subject under concurrent reciprocal writes', async () => {
    const [first, second] = await createChapterMembers({}, {});

    await Promise.all(
      Array.from({ length: 5 }).flatMap(() => [
        postTestimonial(first, second).expect(201),
        postTestimonial(second, first).expect(201),
      ]),
    );

    expect([await getPoints(first), await getPoints(second)]).toEqual([5, 5]);
  });

  it.each([
    ['19 characters', 400, 'a'.repeat(19)],
    ['20 characters', 201, 'a'.repeat(20)],
    ['800 characters', 201, 'a'.repeat(800)],
    ['801 characters', 400, 'a'.repeat(801)],
    ['padding around a short text', 400, `Good${' '.repeat(20)}`],
    ['ten emoji', 400, '👍'.repeat(10)],
  ])('answers %s with %i', async (_description, status, text) => {
    const [author, subject] = await createChapterMembers({}, {});

    expect((await postTestimonial(author, subject, { text })).status).toBe(status);
  });

  it('refuses one about oneself', async () => {
    const author = await createMember();

    expect((await postTestimonial(author, author)).body.fields).toHaveProperty('aboutMemberId');
  });

  it('refuses an expired author', async () => {
    const [author, subject] = await createChapterMembers({}, {});
    await expireMember(author);

    expect((await postTestimonial(author, subject)).body.code).toBe('membershipExpired');
  });

  it('refuses the id of another author’s testimonial', async () => {
    const { president, subject, testimonial } = await createTestimonialFixture('verified');

    expect((await postTestimonial(president, subject, { id: testimonial.id })).status).toBe(409);
  });
});

describe('approving and hiding', () => {
  it.each([
    ['written', []],
    ['verified', [TESTIMONIAL_TEXT]],
    ['hidden', []],
  ])('shows a %s one on the profile as %j', async (status, expectedTexts) => {
    const { author, subject } = await createTestimonialFixture(status);

    expect(await listProfileTexts(author, subject)).toEqual(expectedTexts);
  });

  it('shows a hidden one again', async () => {
    const { president, subject, testimonial } = await createTestimonialFixture('hidden');

    await putTestimonialStatus(subject, testimonial, 'verified').expect(200);

    expect(await listProfileTexts(president, subject)).toEqual([TESTIMONIAL_TEXT]);
  });

  it('notifies the author of each change, and not of a repeat', async () => {
    const { author, subject, testimonial } = await createTestimonialFixture('verified');

    await putTestimonialStatus(subject, testimonial, 'verified').expect(200);
    await putTestimonialStatus(subject, testimonial, 'hidden').expect(200);

    expect(await listKinds(author)).toEqual(['testimonialApproved', 'testimonialHidden']);
  });

  it.each([
    ['author', 403],
    ['president', 404],
  ])('answers the %s’s approval with %i', async (party, status) => {
    const fixture = await createTestimonialFixture();

    expect((await putTestimonialStatus(fixture[party], fixture.testimonial, 'verified')).status).toBe(status);
  });

  it.each([
    ['hidden', 200],
    ['verified', 403],
  ])('answers an expired subject who sets %s with %i', async (newStatus, status) => {
    const { subject, testimonial } = await createTestimonialFixture();
    await expireMember(subject);

    expect((await putTestimonialStatus(subject, testimonial, newStatus)).status).toBe(status);
  });

  it('refuses to approve a text that changed after the subject read it', async () => {
    const { author, subject, testimonial } = await createTestimonialFixture();
    await patchText(author, testimonial);

    const { body } = await putTestimonialStatus(subject, testimonial, 'verified', { reviewedText: TESTIMONIAL_TEXT });

    expect(body.code).toBe('testimonialChanged');
  });
});

describe('editing', () => {
  it('takes it off the profile until it is approved again', async () => {
    const { author, subject, testimonial } = await createTestimonialFixture('verified');

    const { body } = await patchText(author, testimonial);

    expect(body).toMatchObject({ text: EDITED_TEXT, status: 'written' });
    expect(await listProfileTexts(author, subject)).toEqual([]);
  });

  it('notifies the subject', async () => {
    const { author, subject, testimonial } = await createTestimonialFixture('hidden');

    await patchText(author, testimonial);

    expect(await listKinds(subject)).toEqual(['testimonialWritten', 'testimonialWritten']);
  });

  it('keeps it verified when the text is unchanged', async () => {
    const { author, testimonial } = await createTestimonialFixture('verified');

    expect((await patchText(author, testimonial, TESTIMONIAL_TEXT)).body.status).toBe('verified');
  });

  it('refuses the subject', async () => {
    const { subject, testimonial } = await createTestimonialFixture();

    expect((await patchText(subject, testimonial)).status).toBe(403);
  });
});

it('pages a list without repeats or gaps', async () => {
  const [author, subject] = await createChapterMembers({}, {});
  await Promise.all(Array.from({ length: 32 }, () => postTestimonial(author, subject)));

  const { body: first } = await author.api.get('/testimonials').query({ segment: 'written' });
  const { body: second } = await author.api
    .get('/testimonials')
    .query({ segment: 'written', cursor: first.nextCursor });

  expect([first.items.length, second.items.length]).toEqual([30, 2]);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(32);
});
