import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { postOneToOne, postThankYouNote } from '../../../test/activityFixtures.js';
import { createChapterMembers, createMember, getDateFromToday, grantPoints } from '../../../test/fixtures.js';
import { createReferralFixture } from '../../../test/referralFixtures.js';
import { createTestimonialFixture, TESTIMONIAL_TEXT } from '../../../test/testimonialFixtures.js';

const REVOKED = { accessRevokedAt: new Date().toISOString(), phone: '+919000000401' };

const getProfile = async (viewer, { id }) => (await viewer.api.get(`/members/${id}`).expect(200)).body;

describe('GET /members/{id}', () => {
  it('gives a member of another chapter the contact details and the tier', async () => {
    const member = await createMember();
    await grantPoints(member, 200);

    const profile = await getProfile(await createMember(), member);

    expect(profile).toMatchObject({ email: member.email, listing: 'listed', points: 200, tier: 'Silver' });
  });

  it('totals only the records between the viewer and the member', async () => {
    const { giver: viewer, receiver: member } = await createReferralFixture();
    const date = getDateFromToday({ days: -3 });
    await postThankYouNote(member, viewer, { amountInr: '1500.50' }).expect(201);
    await postOneToOne(member, viewer, { date }).expect(201);
    await postOneToOne(viewer, await createMember()).expect(201);

    expect((await getProfile(viewer, member)).sharedActivity).toEqual({
      referralsGivenCount: 1,
      referralsReceivedCount: 0,
      businessGeneratedInr: '1500.50',
      businessClosedInr: '0.00',
      oneToOneCount: 1,
      lastOneToOneDate: date,
    });
  });

  it('leaves a deleted record out of the totals', async () => {
    const { giver, receiver, referral } = await createReferralFixture();
    await giver.api.delete(`/referrals/${referral.id}`).expect(204);

    expect((await getProfile(giver, receiver)).sharedActivity.referralsGivenCount).toBe(0);
  });

  it('includes verified testimonials with their authors', async () => {
    const { author, subject, president } = await createTestimonialFixture('verified');

    expect((await getProfile(president, subject)).testimonials).toMatchObject({
      verifiedCount: 1,
      newest: [{ text: TESTIMONIAL_TEXT, authorId: author.id, author: { fullName: author.fullName } }],
      writtenByCaller: null,
    });
  });

  it('tells the author that theirs awaits approval, without showing it', async () => {
    const { author, subject } = await createTestimonialFixture();

    expect((await getProfile(author, subject)).testimonials).toMatchObject({
      newest: [],
      writtenByCaller: { status: 'written' },
    });
  });

  it('tells the viewer of their open request', async () => {
    const { author, subject } = await createTestimonialFixture('requested');

    expect((await getProfile(subject, author)).testimonials.isRequestedByCaller).toBe(true);
  });

  it('withholds a revoked member’s contact details from a member', async () => {
    const [viewer, member] = await createChapterMembers({}, REVOKED);

    expect(await getProfile(viewer, member)).toMatchObject({ listing: 'revoked', email: null, phone: null });
  });

  it('gives a revoked member’s contact details to their leader', async () => {
    const [leader, member] = await createChapterMembers({ role: 'vp' }, REVOKED);

    expect((await getProfile(leader, member)).phone).toBe(REVOKED.phone);
  });

  it('answers 404 for an unknown id', async () => {
    const { api } = await createMember();

    expect((await api.get(`/members/${randomUUID()}`)).status).toBe(404);
  });
});
