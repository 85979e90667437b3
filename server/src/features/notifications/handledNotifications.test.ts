import { describe, expect, it } from 'vitest';

import { postLinkedNote } from '../../../test/activityFixtures.js';
import { postCompletion, postDeletionRequest } from '../../../test/deletionFixtures.js';
import { listNotifications } from '../../../test/fixtures.js';
import { createInductionFixture, postInductionDecision } from '../../../test/inductionFixtures.js';
import { createLeaderFixture } from '../../../test/memberAdminFixtures.js';
import { createReferralFixture, postReferral, putReferralStatus } from '../../../test/referralFixtures.js';
import { createTestimonialFixture, postTestimonial, putTestimonialStatus } from '../../../test/testimonialFixtures.js';

const listReadStates = async (member) => (await listNotifications(member)).map(({ readAt }) => readAt !== null);

describe('a notification becomes read when its member', () => {
  it('updates that referral, and not another', async () => {
    const { giver, receiver, referral } = await createReferralFixture();
    const { body: otherReferral } = await postReferral(giver, receiver);

    await putReferralStatus(receiver, referral, 'contacted');

    const unread = (await listNotifications(receiver)).filter(({ readAt }) => readAt === null);
    expect(unread).toMatchObject([{ targetId: otherReferral.id }]);
  });

  it('closes the referral with a thank-you note', async () => {
    const fixture = await createReferralFixture();

    await postLinkedNote(fixture);

    expect(await listReadStates(fixture.receiver)).toEqual([true]);
  });

  it('writes the requested testimonial', async () => {
    const { author, subject } = await createTestimonialFixture('requested');

    await postTestimonial(author, subject);

    expect(await listReadStates(author)).toEqual([true]);
  });

  it('declines the testimonial request', async () => {
    const { author, testimonial } = await createTestimonialFixture('requested');

    await author.api.delete(`/testimonials/requests/${testimonial.id}`);

    expect(await listReadStates(author)).toEqual([true]);
  });

  it.each(['verified', 'hidden'])('makes the testimonial %s', async (status) => {
    const { subject, testimonial } = await createTestimonialFixture();

    await putTestimonialStatus(subject, testimonial, status);

    expect(await listReadStates(subject)).toEqual([true]);
  });

  it.each(['approve', 'reject'])('chooses to %s the induction', async (decision) => {
    const { leader, induction } = await createInductionFixture();

    await postInductionDecision(leader, induction, decision);

    expect(await listReadStates(leader)).toEqual([true]);
  });

  it('completes the deletion request', async () => {
    const { leader, member } = await createLeaderFixture();
    const { body: request } = await postDeletionRequest(member);

    await postCompletion(leader, request);

    expect(await listReadStates(leader)).toEqual([true]);
  });
});

it('a refusal stays unread when its member withdraws the request without having seen it', async () => {
  const { author, subject, testimonial } = await createTestimonialFixture('requested');
  await author.api.delete(`/testimonials/requests/${testimonial.id}`);

  await subject.api.delete(`/testimonials/requests/${testimonial.id}`);

  expect(await listReadStates(subject)).toEqual([false]);
});
