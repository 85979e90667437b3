import { describe, expect, it } from 'vitest';

import { postThankYouNote } from '../../../test/activityFixtures.js';
import { createChapterMembers, createMember, getDateFromToday, grantPoints } from '../../../test/fixtures.js';
import { createReferralFixture, postReferral } from '../../../test/referralFixtures.js';
import { dependencies } from '../../../test/testServer.js';
import { runMemberTransaction } from '../../database/transactions.js';
import { sumPoints } from './pointsSeries.js';
import { getMemberTotals } from './service.js';

async function getMetrics(member, period = 'lifetime') {
  return (await member.api.get('/metrics').query({ period }).expect(200)).body;
}

describe('GET /metrics', () => {
  it('returns zeros for a member with no activity', async () => {
    expect(await getMetrics(await createMember())).toMatchObject({
      oneToOneCount: 0,
      referralsGivenCount: 0,
      referralsReceivedCount: 0,
      businessGeneratedInr: '0.00',
      businessClosedInr: '0.00',
      inductionCount: 0,
      points: 0,
    });
  });

  it('counts a referral as given for one party and received for the other', async () => {
    const { giver, receiver } = await createReferralFixture();

    expect(await getMetrics(giver)).toMatchObject({ referralsGivenCount: 1, referralsReceivedCount: 0, points: 10 });
    expect(await getMetrics(receiver)).toMatchObject({ referralsGivenCount: 0, referralsReceivedCount: 1, points: 0 });
  });

  it('leaves out a deleted record', async () => {
    const { giver, referral } = await createReferralFixture();
    await giver.api.delete(`/referrals/${referral.id}`).expect(204);

    expect(await getMetrics(giver)).toMatchObject({ referralsGivenCount: 0, points: 0 });
  });

  it('adds amounts exactly', async () => {
    const [giver, receiver] = await createChapterMembers({}, {});
    await postThankYouNote(receiver, giver, { amountInr: '0.10' });
    await postThankYouNote(receiver, giver, { amountInr: '99999999.20' });

    expect(await getMetrics(giver)).toMatchObject({ businessGeneratedInr: '99999999.30', businessClosedInr: '0.00' });
  });

  it('counts a note to oneself only as business closed', async () => {
    const member = await createMember();
    const { body: referral } = await postReferral(member, member, { type: 'self' });
    await postThankYouNote(member, member, { amountInr: '50000', referralId: referral.id });

    expect(await getMetrics(member)).toMatchObject({ businessGeneratedInr: '0.00', businessClosedInr: '50000.00' });
  });

  it.each([
    { period: '6m', months: -6 },
    { period: '12m', months: -12 },
  ])('includes the first day of $period and not the day before', async ({ period, months }) => {
    const member = await createMember();
    await grantPoints(member, 1, getDateFromToday({ months }));
    await grantPoints(member, 10, getDateFromToday({ months, days: -1 }));

    expect((await getMetrics(member, period)).points).toBe(1);
  });

  it.each([
    { period: '6m', unit: 'month', bucketCount: 7, points: 3 },
    { period: '12m', unit: 'month', bucketCount: 13, points: 7 },
    { period: 'lifetime', unit: 'year', bucketCount: 4, points: 15 },
  ])('gives $period a series by $unit that adds up to its points', async ({ period, unit, bucketCount, points }) => {
    const member = await createMember();
    await grantPoints(member, 1);
    await grantPoints(member, 2, getDateFromToday({ months: -6 }));
    await grantPoints(member, 4, getDateFromToday({ months: -6, days: -1 }));
    await grantPoints(member, 8, getDateFromToday({ years: -3 }));

    const metrics = await getMetrics(member, period);

    expect(metrics).toMatchObject({ points, pointsSeries: { unit } });
    expect(metrics.pointsSeries.buckets).toHaveLength(bucketCount);
    expect(sumPoints(metrics.pointsSeries.buckets)).toBe(points);
  });

  it('refuses an unknown period', async () => {
    const member = await createMember();

    expect((await member.api.get('/metrics?period=3m')).status).toBe(400);
  });
});

describe('getMemberTotals', () => {
  it('includes both ends of a range and nothing outside it', async () => {
    const member = await createMember();
    const pointsByDate = { '2025-02-28': 1, '2025-03-01': 2, '2025-03-31': 4, '2025-04-01': 8 };
    for (const [date, points] of Object.entries(pointsByDate)) await grantPoints(member, points, date);

    const totals = await runMemberTransaction(dependencies.pool, member.id, (context) =>
      getMemberTotals(context, { from: '2025-03-01', to: '2025-03-31' }),
    );

    expect(totals.points).toBe(6);
  });
});
