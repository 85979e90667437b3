import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { postLinkedNote, postOneToOne } from '../../../test/activityFixtures.js';
import {
  createChapterMembers,
  createMember,
  expireMember,
  getDateFromToday,
  updateMember,
} from '../../../test/fixtures.js';
import { createHighlightFixture, postHighlight } from '../../../test/highlightFixtures.js';
import { createReferralFixture, postReferral, putReferralStatus } from '../../../test/referralFixtures.js';
import { createTestimonialFixture } from '../../../test/testimonialFixtures.js';

async function getHome(member) {
  return (await member.api.get('/home').expect(200)).body;
}

it('gives a new member of a new chapter an empty Home', async () => {
  expect(await getHome(await createMember())).toMatchObject({
    standing: { points: 0, rank: 1, tier: 'Bronze' },
    highlights: [],
    waitingGroups: [],
    recentActivity: [],
    unreadNotificationCount: 0,
    renewalContact: null,
  });
});

it('includes only live highlights, also for a leader', async () => {
  const { president, highlight } = await createHighlightFixture();
  await postHighlight(president, { active: false });

  expect((await getHome(president)).highlights).toEqual([highlight]);
});

it('counts unread notifications', async () => {
  const { receiver } = await createReferralFixture();

  expect((await getHome(receiver)).unreadNotificationCount).toBe(1);
});

it('includes the next meeting with the reason for its move', async () => {
  const [president, member] = await createChapterMembers({ role: 'president' }, {});
  const start = { date: getDateFromToday({ days: 1 }), time: '07:30' };
  const meeting = { id: randomUUID(), chapterId: member.chapterId, ...start };
  await president.api.post('/meetings').send(meeting).expect(201);
  const change = { ...start, time: '09:00', kind: 'emergency', reason: 'The hall is flooded' };
  await president.api.patch(`/meetings/${meeting.id}`).send(change).expect(200);

  expect((await getHome(member)).nextMeeting).toMatchObject(change);
});

describe('renewalContact', () => {
  const createLeadersAndMember = () =>
    createChapterMembers(
      { role: 'president', phone: '+919000000001' },
      { role: 'treasury', phone: '+919000000002' },
      {},
    );

  it('is the Treasury', async () => {
    const [, treasury, member] = await createLeadersAndMember();
    await expireMember(member);

    expect((await getHome(member)).renewalContact).toMatchObject({ id: treasury.id, phone: treasury.phone });
  });

  it('is another leader when the Treasury’s own membership has expired', async () => {
    const [president, treasury, member] = await createLeadersAndMember();
    await expireMember(treasury);

    expect((await getHome(member)).renewalContact).toMatchObject({ id: president.id });
  });
});

describe('waitingGroups', () => {
  it('counts the referrals not yet contacted, and names the oldest', async () => {
    const { giver, receiver, referral } = await createReferralFixture();
    const occurredOn = getDateFromToday({ days: -4 });
    const { body: oldest } = await postReferral(giver, receiver, { occurredOn });
    await postReferral(giver, receiver);
    await putReferralStatus(receiver, referral, 'contacted');

    expect((await getHome(receiver)).waitingGroups).toMatchObject([
      {
        kind: 'uncontactedReferrals',
        count: 2,
        oldest: { id: oldest.id, date: occurredOn, counterpart: { id: giver.id } },
      },
    ]);
  });

  it('has a won referral until it is thanked', async () => {
    const fixture = await createReferralFixture();
    await putReferralStatus(fixture.receiver, fixture.referral, 'closedWon');
    expect((await getHome(fixture.receiver)).waitingGroups).toMatchObject([{ kind: 'unthankedReferrals', count: 1 }]);

    await postLinkedNote(fixture);

    expect((await getHome(fixture.receiver)).waitingGroups).toEqual([]);
  });

  it('leaves out a won referral whose giver has left', async () => {
    const { giver, receiver, referral } = await createReferralFixture();
    await putReferralStatus(receiver, referral, 'closedWon');
    await updateMember(giver, { accessRevokedAt: new Date().toISOString() });

    expect((await getHome(receiver)).waitingGroups).toEqual([]);
  });

  it.each([
    ['testimonialRequests', 'author', 'requested'],
    ['unapprovedTestimonials', 'subject', 'written'],
  ])('has %s for the testimonial’s %s only', async (kind, party, status) => {
    const { author, subject } = await createTestimonialFixture(status);
    const [member, counterpart] = party === 'author' ? [author, subject] : [subject, author];

    expect((await getHome(member)).waitingGroups).toMatchObject([
      { kind, oldest: { counterpart: { id: counterpart.id } } },
    ]);
    expect((await getHome(counterpart)).waitingGroups).toEqual([]);
  });
});

describe('recentActivity', () => {
  it('shows each party their own side and their own points', async () => {
    const fixture = await createReferralFixture();
    await postLinkedNote(fixture);

    expect((await getHome(fixture.giver)).recentActivity).toMatchObject([
      { kind: 'thankYouReceived', points: 25, amountInr: '250000.00', counterpart: { fullName: 'Bala Receiver' } },
      { kind: 'referralGiven', points: 10, contactName: 'Sanjay Bhosale' },
    ]);
    expect((await getHome(fixture.receiver)).recentActivity).toMatchObject([
      { kind: 'thankYouWritten', points: 0 },
      { kind: 'referralReceived', points: 0 },
    ]);
  });

  it('has the five newest records, whoever logged them', async () => {
    const [member, other] = await createChapterMembers({}, {});
    const dates = [1, 2, 3, 4, 5, 6].map((days) => getDateFromToday({ days: -days }));
    for (const [index, date] of dates.entries()) {
      const [author, partner] = index % 2 === 0 ? [member, other] : [other, member];
      await postOneToOne(author, partner, { date });
    }

    expect((await getHome(member)).recentActivity.map(({ date }) => date)).toEqual(dates.slice(0, 5));
  });

  it('has a self referral once', async () => {
    const member = await createMember();
    await postReferral(member, member, { type: 'self' }).expect(201);

    expect((await getHome(member)).recentActivity).toMatchObject([{ kind: 'referralGiven' }]);
  });

  it('leaves out a deleted record', async () => {
    const { giver, receiver, referral } = await createReferralFixture();
    await giver.api.delete(`/referrals/${referral.id}`).expect(204);

    expect(await getHome(receiver)).toMatchObject({ recentActivity: [], waitingGroups: [] });
  });
});
