import { describe, expect, it } from 'vitest';

import { postOneToOne, postThankYouNote } from '../../../test/activityFixtures.js';
import { createMember, getDateFromToday, grantPoints, updateMember } from '../../../test/fixtures.js';
import { createInductionFixture } from '../../../test/inductionFixtures.js';
import { addMeeting, createRollCallFixture, findRow, getReport, patchMarks } from '../../../test/meetingFixtures.js';
import { postReferral, putReferralStatus } from '../../../test/referralFixtures.js';

const today = getDateFromToday();

async function getChapterReport(leader, query = {}) {
  const { body } = await getReport(leader, '/reports/chapter', query).expect(200);
  return body;
}

describe('GET /reports/chapter', () => {
  it('counts referrals given and received, and the share won', async () => {
    const { leader, member, otherMember } = await createRollCallFixture();
    const { body: referral } = await postReferral(member, otherMember);
    await putReferralStatus(otherMember, referral, 'closedWon');
    await postReferral(member, await createMember());

    const report = await getChapterReport(leader);

    expect(findRow(report, member)).toMatchObject({ referralsGivenCount: 2, referralsWonCount: 1, points: 20 });
    expect(findRow(report, otherMember)).toMatchObject({ referralsGivenCount: 0, referralsReceivedCount: 1 });
    expect(report.totals).toMatchObject({ referralsGivenCount: 2, referralsWonPercentage: 50, points: 20 });
  });

  it('leaves out a deleted record', async () => {
    const { leader, member, otherMember } = await createRollCallFixture();
    const { body: referral } = await postReferral(member, otherMember);

    await member.api.delete(`/referrals/${referral.id}`).expect(204);

    const { totals } = await getChapterReport(leader);
    expect(totals).toMatchObject({
      referralsGivenCount: 0,
      referralsWonPercentage: null,
      businessGeneratedInr: '0.00',
    });
  });

  it('counts a 1-to-1 for both members, and once in the total', async () => {
    const { leader, member, otherMember } = await createRollCallFixture();
    await postOneToOne(member, otherMember);
    await postOneToOne(member, await createMember());

    const report = await getChapterReport(leader);

    const figures = [findRow(report, member), findRow(report, otherMember), report.totals];
    expect(figures.map(({ oneToOneCount }) => oneToOneCount)).toEqual([2, 1, 2]);
  });

  it('sums business exactly', async () => {
    const { leader, member, otherMember } = await createRollCallFixture();
    for (const amountInr of ['99999999.10', '0.20']) await postThankYouNote(otherMember, member, { amountInr });

    const report = await getChapterReport(leader);

    expect(findRow(report, member)).toMatchObject({ businessGeneratedInr: '99999999.30', businessClosedInr: '0.00' });
    expect(report.totals).toMatchObject({ businessGeneratedInr: '99999999.30', businessClosedInr: '99999999.30' });
  });

  it('counts an induction for the inducting member', async () => {
    const { leader, member } = await createInductionFixture();

    expect(findRow(await getChapterReport(leader), member).inductionCount).toBe(1);
  });

  it('includes attendance', async () => {
    const { leader, member, meeting } = await createRollCallFixture();
    await patchMarks(leader, meeting, [[member, 'present']]);

    const report = await getChapterReport(leader);

    expect([findRow(report, member).attendancePercentage, report.totals.attendancePercentage]).toEqual([100, 33]);
  });

  it('has a row for a member who lost access only if they have activity', async () => {
    const { leader, member, otherMember } = await createRollCallFixture();
    await postReferral(member, leader);

    await Promise.all([member, otherMember].map((revoked) => updateMember(revoked, { accessRevokedAt: new Date() })));

    const { rows } = await getChapterReport(leader);
    expect(new Set(rows.map(({ memberId }) => memberId))).toEqual(new Set([leader.id, member.id]));
  });

  it('without a range runs from the last meeting before today', async () => {
    const { leader, member, meeting } = await createRollCallFixture();
    await addMeeting(leader, 0);
    await grantPoints(member, 7, meeting.date);
    await grantPoints(member, 100, getDateFromToday({ days: -2 }));

    const report = await getChapterReport(leader, { from: undefined, to: undefined });

    expect(report).toMatchObject({ from: meeting.date, to: today, totals: { points: 7 } });
  });
});
