import { beforeAll, describe, expect, it } from 'vitest';

import { createChapterMembers, expireMember, getDateFromToday } from '../../../test/fixtures.js';
import { createLeaderFixture, getAdminMember } from '../../../test/memberAdminFixtures.js';

async function listMembers(leader, query = {}) {
  return (
    await leader.api
      .get('/admin/members')
      .query({ chapterId: leader.chapterId, ...query })
      .expect(200)
  ).body;
}

const getNames = ({ items }) => items.map(({ fullName }) => fullName);

describe('GET /admin/members', () => {
  let leader;
  beforeAll(async () => {
    [leader] = await createChapterMembers(
      { fullName: 'Asha', role: 'president', membershipExpiry: getDateFromToday({ days: 31 }) },
      { fullName: 'Bala', membershipExpiry: getDateFromToday({ days: 30 }), businessName: '100% Cotton' },
      { fullName: 'Chitra', membershipExpiry: getDateFromToday(), phone: '+919822012345' },
      { fullName: 'Dev', membershipExpiry: getDateFromToday({ days: -1 }), email: 'dev@patel.in' },
      { fullName: 'Esha', authId: null },
      { fullName: 'Farhan', authId: null, isPendingApproval: true },
      { fullName: 'Gauri', accessRevokedAt: new Date() },
      { fullName: 'Former member', email: null, accessRevokedAt: new Date(), anonymisedAt: new Date() },
    );
  });

  it.each([
    ['all', ['Asha', 'Bala', 'Chitra', 'Dev', 'Esha', 'Farhan']],
    ['active', ['Asha', 'Bala', 'Chitra']],
    ['expiring', ['Chitra', 'Bala']],
    ['expired', ['Dev']],
    ['invited', ['Esha', 'Farhan']],
    ['pendingApproval', ['Farhan']],
    ['revoked', ['Gauri']],
  ])('lists and counts the members under %s', async (filter, expectedNames) => {
    const page = await listMembers(leader, { filter });

    expect(getNames(page)).toEqual(expectedNames);
    expect(page.counts[filter]).toBe(expectedNames.length);
  });

  it.each([
    ['CHIT', 'Chitra'],
    ['cotton bala', 'Bala'],
    ['%', 'Bala'],
    ['98220 12345', 'Chitra'],
    ['@patel.in', 'Dev'],
  ])('finds %s', async (search, expectedName) => {
    expect(getNames(await listMembers(leader, { search }))).toEqual([expectedName]);
  });

  it('counts only the matches of a search', async () => {
    expect((await listMembers(leader, { search: 'gauri' })).counts).toMatchObject({ all: 0, revoked: 1 });
  });

  it('pages through members who share a name without repeating one', async () => {
    const [president] = await createChapterMembers({ role: 'president' }, ...Array(34).fill({}));

    const firstPage = await listMembers(president);
    const secondPage = await listMembers(president, { cursor: firstPage.nextCursor });

    expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(35);
    expect(secondPage.nextCursor).toBeNull();
  });

  it('pages through expiring members with the soonest first', async () => {
    const expiries = Array.from({ length: 31 }, (_, days) => getDateFromToday({ days }));
    const members = expiries.map((membershipExpiry) => ({ membershipExpiry }));
    const [president] = await createChapterMembers({ role: 'president' }, ...members);

    const firstPage = await listMembers(president, { filter: 'expiring' });
    const secondPage = await listMembers(president, { filter: 'expiring', cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items]).toMatchObject(members);
  });
});

describe('the actions offered to a leader', () => {
  it.each([
    ['an active member', {}, 'edit changeDates renew assignOffice revoke'],
    ['an expired member', { membershipExpiry: '2020-01-01' }, 'edit changeDates renew remind assignOffice revoke'],
    ['an invite', { authId: null }, 'edit changeEmail changeDates renew sendInvitation assignOffice revoke'],
    ['a pending induction', { authId: null, isPendingApproval: true }, 'edit changeEmail changeDates revoke'],
    ['a revoked member', { accessRevokedAt: new Date() }, 'restore'],
    ['a Super Admin', { role: 'superAdmin' }, ''],
  ])('suit %s', async (_description, overrides, expectedActions) => {
    const { leader, member } = await createLeaderFixture(overrides);

    expect((await getAdminMember(leader, member)).allowedActions.join(' ')).toBe(expectedActions);
  });

  it('are only a profile edit on their own record', async () => {
    const { leader } = await createLeaderFixture();

    expect((await getAdminMember(leader, leader)).allowedActions).toEqual(['edit']);
  });

  it('are none after the leader’s own expiry, with the reason', async () => {
    const { leader, member } = await createLeaderFixture();
    await expireMember(leader);

    expect(await getAdminMember(leader, member)).toMatchObject({
      allowedActions: [],
      assignableRoles: [],
      restriction: 'Your own membership has expired, so you can’t manage members',
    });
  });
});
