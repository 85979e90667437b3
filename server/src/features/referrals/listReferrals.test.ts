import { describe, expect, it } from 'vitest';

import { createChapterMembers, createMember } from '../../../test/fixtures.js';
import { createReferralFixture, postReferral, putReferralStatus } from '../../../test/referralFixtures.js';

describe('GET /referrals', () => {
  it('pages without repeats or gaps', async () => {
    const [giver, receiver] = await createChapterMembers({}, {});
    const responses = await Promise.all(Array.from({ length: 35 }, () => postReferral(giver, receiver)));

    const { body: firstPage } = await giver.api.get('/referrals?direction=given');
    const { body: lastPage } = await giver.api
      .get('/referrals')
      .query({ direction: 'given', cursor: firstPage.nextCursor });

    const listedIds = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
    expect(listedIds.toSorted()).toEqual(responses.map(({ body }) => body.id).toSorted());
    expect(lastPage).toMatchObject({ items: { length: 5 }, nextCursor: null });
  });

  it('filters by status', async () => {
    const { giver, receiver, referral } = await createReferralFixture();
    await postReferral(giver, receiver);
    await putReferralStatus(receiver, referral, 'contacted');

    const { body } = await receiver.api.get('/referrals?direction=received&status=contacted');

    expect(body.items).toMatchObject([{ id: referral.id }]);
  });

  it('refuses a malformed cursor', async () => {
    const member = await createMember();

    expect((await member.api.get('/referrals?direction=given&cursor=abc')).status).toBe(400);
  });
});

describe('GET /referrals/{id}', () => {
  it('hides a referral from the chapter’s President', async () => {
    const { giver, referral } = await createReferralFixture();
    const president = await createMember({ chapterId: giver.chapterId, role: 'president' });

    expect((await president.api.get(`/referrals/${referral.id}`)).status).toBe(404);
  });
});
