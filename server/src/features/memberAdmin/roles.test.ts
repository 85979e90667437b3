import { describe, expect, it } from 'vitest';

import { createChapterMembers, createMember, listNotifications } from '../../../test/fixtures.js';
import {
  createLeaderFixture,
  getAdminMember,
  getMemberRow,
  patchMember,
  resetSuperAdmins,
} from '../../../test/memberAdminFixtures.js';
import { queryAsMember } from '../../../test/testServer.js';

async function getRoles(...members) {
  return (await Promise.all(members.map(getMemberRow))).map(({ role }) => role);
}

describe('assigning an office', () => {
  it('replaces its holder', async () => {
    const [president, holder, successor] = await createChapterMembers({ role: 'president' }, { role: 'vp' }, {});

    await patchMember(president, successor, { role: 'vp' }).expect(200);

    expect(await getRoles(holder, successor)).toEqual(['member', 'vp']);
  });

  it('notifies the successor and the previous holder', async () => {
    const [president, holder, successor] = await createChapterMembers({ role: 'president' }, { role: 'vp' }, {});

    await patchMember(president, successor, { role: 'vp' });

    expect(await listNotifications(successor)).toMatchObject([{ title: '{actor} changed your role to VP' }]);
    expect(await listNotifications(holder)).toMatchObject([{ title: '{actor} changed your role to Member' }]);
  });

  it('lets a President hand over their own', async () => {
    const { leader, member } = await createLeaderFixture({ role: 'vp' });

    await patchMember(leader, member, { role: 'president' }).expect(200);

    expect(await getRoles(leader, member)).toEqual(['member', 'president']);
  });

  it('ends the previous holder’s rights while their token still claims them', async () => {
    const { leader, member } = await createLeaderFixture();

    await patchMember(leader, member, { role: 'president' });

    await leader.api.get(`/admin/members/${member.id}`).expect(403).expect('X-Stale-Claims', 'true');
  });

  it('leaves one holder after concurrent assignments', async () => {
    const [president, ...candidates] = await createChapterMembers({ role: 'president' }, {}, {}, {});

    await Promise.all(candidates.map((candidate) => patchMember(president, candidate, { role: 'vp' }).expect(200)));

    expect((await getRoles(...candidates)).sort()).toEqual(['member', 'member', 'vp']);
  });

  it('lets a Super Admin replace the holder in any chapter', async () => {
    const { leader, member } = await createLeaderFixture();

    await patchMember(await createMember({ role: 'superAdmin' }), member, { role: 'president' }).expect(200);

    expect(await getRoles(leader, member)).toEqual(['member', 'president']);
  });

  it('is refused while the member’s induction awaits approval', async () => {
    const { leader, member } = await createLeaderFixture({ authId: null, isPendingApproval: true });

    await patchMember(leader, member, { role: 'vp' }).expect(409);
  });
});

describe('a leader', () => {
  it('can give up their office', async () => {
    const { leader } = await createLeaderFixture();

    await patchMember(leader, leader, { role: 'member' }).expect(200);

    expect(await getRoles(leader)).toEqual(['member']);
  });

  it('cannot grant superAdmin', async () => {
    const { leader, member } = await createLeaderFixture();

    await patchMember(leader, member, { role: 'superAdmin' }).expect(403);
  });

  it('is told which roles they can assign, and who holds each', async () => {
    const { leader, member } = await createLeaderFixture();

    expect((await getAdminMember(leader, member)).assignableRoles).toEqual([
      { role: 'president', holder: { id: leader.id, fullName: 'Priya President' } },
      { role: 'vp', holder: null },
      { role: 'treasury', holder: null },
    ]);
  });
});

describe('the last Super Admin', () => {
  it.each(['member', 'president'])('cannot become %s', async (role) => {
    const [superAdmin] = await resetSuperAdmins(1);

    const { body } = await patchMember(superAdmin, superAdmin, { role }).expect(409);

    expect(body.code).toBe('lastSuperAdmin');
  });

  it('is offered no other role', async () => {
    const [superAdmin] = await resetSuperAdmins(1);

    expect((await getAdminMember(superAdmin, superAdmin)).assignableRoles).toEqual([]);
  });

  it('cannot be demoted by direct SQL', async () => {
    const [superAdmin] = await resetSuperAdmins(1);

    const demotion = queryAsMember(superAdmin, `update members set role = 'member' where id = $1`, [superAdmin.id]);

    await expect(demotion).rejects.toMatchObject({ constraint: 'members_last_super_admin' });
  });

  it('remains when all of them step down at once', async () => {
    const superAdmins = await resetSuperAdmins(3);

    const responses = await Promise.all(superAdmins.map((admin) => patchMember(admin, admin, { role: 'member' })));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 409]);
  });

  it('remains when two demote each other at once', async () => {
    const [first, second] = await resetSuperAdmins(2);

    await Promise.all([patchMember(first, second, { role: 'member' }), patchMember(second, first, { role: 'member' })]);

    expect((await getRoles(first, second)).sort()).toEqual(['member', 'superAdmin']);
  });
});
