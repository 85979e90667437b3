import { describe, expect, it } from 'vitest';

import {
  createChapterMembers,
  createMember,
  getDateFromToday,
  grantPoints,
  listNotifications,
} from '../../../test/fixtures.js';
import { createLeaderFixture, getMemberRow } from '../../../test/memberAdminFixtures.js';
import { listSentMail, runQueuedJobs } from '../../../test/testServer.js';
import { formatDate } from '../../utils/dates.js';
import { proposeExpiry } from './membershipTerm.js';

const NEXT_YEAR = getDateFromToday({ years: 1 });
const NEXT_WEEK = getDateFromToday({ days: 7 });
const YESTERDAY = getDateFromToday({ days: -1 });

function postRenewals(caller, members, membershipExpiry = NEXT_YEAR) {
  const renewals = members.map(({ id }) => ({ memberId: id, membershipExpiry }));
  return caller.api.post('/admin/members/renewals').send({ renewals });
}

function postReminders(caller, members) {
  return caller.api.post('/admin/members/reminders').send({ memberIds: members.map(({ id }) => id) });
}

describe('the proposed expiry date on 9 January 2027', () => {
  it.each([
    ['2027-01-21', '2028-01-21'],
    ['2026-12-31', '2027-12-31'],
    ['2026-01-09', '2027-01-09'],
    ['2026-01-08', '2028-01-09'],
    ['2028-02-29', '2029-02-28'],
  ])('follows %s with %s', (membershipExpiry, expected) => {
    expect(proposeExpiry(membershipExpiry, '2027-01-09')).toBe(expected);
  });
});

describe('a renewal', () => {
  it('reactivates an expired member at once, points intact', async () => {
    const { leader, member } = await createLeaderFixture({ membershipExpiry: YESTERDAY, status: 'expired' });
    await grantPoints(member, 80);

    await postRenewals(leader, [member]).expect(204);

    expect(await getMemberRow(member)).toMatchObject({ status: 'active', membershipExpiry: NEXT_YEAR, points: 80 });
  });

  it('gives each selected member their own date', async () => {
    const [leader, first, second] = await createChapterMembers({ role: 'treasury' }, {}, {});
    const renewals = [
      { memberId: first.id, membershipExpiry: '2098-01-01' },
      { memberId: second.id, membershipExpiry: '2099-01-01' },
    ];

    await leader.api.post('/admin/members/renewals').send({ renewals }).expect(204);

    expect((await getMemberRow(first)).membershipExpiry).toBe('2098-01-01');
    expect((await getMemberRow(second)).membershipExpiry).toBe('2099-01-01');
  });

  it('notifies once when it is retried', async () => {
    const { leader, member } = await createLeaderFixture();

    await Promise.all([1, 2].map(() => postRenewals(leader, [member]).expect(204)));

    expect(await listNotifications(member)).toMatchObject([{ kind: 'membershipRenewed' }]);
  });

  it('renews no one when the selection includes the leader', async () => {
    const { leader, member } = await createLeaderFixture();

    await postRenewals(leader, [member, leader]).expect(403);

    expect((await getMemberRow(member)).membershipExpiry).toBe(member.membershipExpiry);
  });

  it('lets an expired Super Admin renew their own membership', async () => {
    const superAdmin = await createMember({ role: 'superAdmin', membershipExpiry: YESTERDAY });

    await postRenewals(superAdmin, [superAdmin]).expect(204);
  });

  it('never shortens a membership', async () => {
    const { leader, member } = await createLeaderFixture();

    await postRenewals(leader, [member], NEXT_WEEK).expect(400);
  });

  it('refuses a date in the past', async () => {
    const { leader, member } = await createLeaderFixture({ membershipExpiry: '2020-01-01' });

    await postRenewals(leader, [member], YESTERDAY).expect(400);
  });

  it('refuses a member who is listed twice', async () => {
    const { leader, member } = await createLeaderFixture();

    await postRenewals(leader, [member, member]).expect(400);
  });
});

describe('a reminder', () => {
  it.each([
    ['expires', NEXT_WEEK],
    ['expired', YESTERDAY],
  ])('emails the date on which the membership %s', async (verb, membershipExpiry) => {
    const { leader, member } = await createLeaderFixture({ membershipExpiry });

    await postReminders(leader, [member]).expect(200, { sentCount: 1 });
    await runQueuedJobs();

    const subject = `Your Test Chapter membership ${verb} on ${formatDate(membershipExpiry)}`;
    expect(listSentMail(member.email)).toMatchObject([{ subject }]);
  });

  it('reaches a member at most once a day', async () => {
    const { leader, member } = await createLeaderFixture({ membershipExpiry: NEXT_WEEK });
    await postReminders(leader, [member]);

    await postReminders(leader, [member]).expect(200, { sentCount: 0 });

    expect(await listNotifications(member)).toHaveLength(1);
  });

  it('is refused for a membership that is not due', async () => {
    const { leader, member } = await createLeaderFixture();

    await postReminders(leader, [member]).expect(409);
  });
});
