import { describe, expect, it } from 'vitest';

import { listLeaderAccessCases } from '../../../test/accessCases.js';
import { postLinkedNote, postOneToOne } from '../../../test/activityFixtures.js';
import { createChapterMembers, createMember, getDateFromToday } from '../../../test/fixtures.js';
import { createReferralFixture, postReferral } from '../../../test/referralFixtures.js';
import { queryAsMember } from '../../../test/testServer.js';

const getRecords = (reader, query = {}) =>
  reader.api.get('/activity-records').query({ chapterId: reader.chapterId, ...query });

async function createReviewFixture() {
  const fixture = await createReferralFixture();
  return { ...fixture, leader: await createMember({ chapterId: fixture.giver.chapterId, role: 'president' }) };
}

describe('GET /activity-records', () => {
  it.each(listLeaderAccessCases())(
    'answers a %s with %i for their chapter and %i for another',
    async (role, ownStatus, otherStatus) => {
      const [reader, outsider] = [await createMember({ role }), await createMember()];

      expect((await getRecords(reader)).status).toBe(ownStatus);
      expect((await getRecords(reader, { chapterId: outsider.chapterId })).status).toBe(otherStatus);
    },
  );

  it('lists each record once, with its parties, amount and points', async () => {
    const fixture = await createReviewFixture();
    await postLinkedNote(fixture);
    await postOneToOne(fixture.receiver, fixture.giver);
    const [giver, receiver] = [{ id: fixture.giver.id }, { id: fixture.receiver.id }];

    expect((await getRecords(fixture.leader)).body.items).toMatchObject([
      { kind: 'oneToOne', author: receiver, counterpart: giver, amountInr: null, points: 5 },
      { kind: 'thankYouNote', author: receiver, counterpart: giver, amountInr: '250000.00', points: 25 },
      { kind: 'referral', author: giver, counterpart: receiver, amountInr: null, points: 10 },
    ]);
  });

  it('leaves out the text that only the parties may read', async () => {
    const [leader, author, partner] = await createChapterMembers({ role: 'vp' }, {}, {});
    await postReferral(author, partner, {
      contactName: 'Private',
      contactInfo: 'private@example.com',
      need: 'Private',
    });
    await postOneToOne(author, partner, { topics: 'Private' });

    const response = await getRecords(leader);

    expect(response.body.items).toHaveLength(2);
    expect(response.text).not.toMatch(/private/i);
  });

  it('shows a record that a member of another chapter logged', async () => {
    const [leader, receiver] = await createChapterMembers({ role: 'vp' }, {});
    const giver = await createMember();
    await postReferral(giver, receiver);

    expect((await getRecords(leader)).body.items).toMatchObject([
      { author: { id: giver.id }, counterpart: { id: receiver.id } },
    ]);
  });

  it('leaves out a record that its author deleted', async () => {
    const { leader, giver, referral } = await createReviewFixture();
    await giver.api.delete(`/referrals/${referral.id}`);

    expect((await getRecords(leader)).body.items).toEqual([]);
  });

  it('filters by kind', async () => {
    const fixture = await createReviewFixture();
    await postLinkedNote(fixture);

    expect((await getRecords(fixture.leader, { kind: 'thankYouNote' })).body.items).toMatchObject([
      { kind: 'thankYouNote' },
    ]);
  });

  it('pages through years of records without a gap', async () => {
    const [leader, partner] = await createChapterMembers({ role: 'vp' }, {});
    const dates = Array.from({ length: 33 }, (_, index) => getDateFromToday({ days: -index * index }));
    await Promise.all(dates.map((date) => postOneToOne(leader, partner, { date })));

    const { body: firstPage } = await getRecords(leader);
    const { body: lastPage } = await getRecords(leader, { cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...lastPage.items].map(({ occurredOn }) => occurredOn)).toEqual(dates);
  });
});

describe('direct SQL on activity_entries', () => {
  it('shows a member nothing of the others in their chapter', async () => {
    const { giver } = await createReferralFixture();
    const reader = await createMember({ chapterId: giver.chapterId });

    expect((await queryAsMember(reader, 'select * from activity_entries')).rows).toEqual([]);
  });

  it('shows a leader nothing of another chapter', async () => {
    await createReferralFixture();
    const reader = await createMember({ role: 'president' });

    expect((await queryAsMember(reader, 'select * from activity_entries')).rows).toEqual([]);
  });
});
