import { describe, expect, it } from 'vitest';

import { createMember } from '../../../test/fixtures.js';
import {
  createLeaderFixture,
  getAdminMember,
  patchMember,
  postMember,
  postMemberAction,
} from '../../../test/memberAdminFixtures.js';
import { dependencies, PRIVILEGE_ERROR, queryAsMember } from '../../../test/testServer.js';
import { runSystemTransaction } from '../../database/transactions.js';
import { erasePersonalAuditValues, recordAuditEvents } from './service.js';

async function listHistory(leader, member) {
  return (await getAdminMember(leader, member)).history.items;
}

describe('a member’s history', () => {
  it('records who changed what, and leaves out unchanged fields', async () => {
    const { leader, member } = await createLeaderFixture();

    await patchMember(leader, member, { city: 'Nashik', fullName: member.fullName });

    expect(await listHistory(leader, member)).toMatchObject([
      {
        action: 'updated',
        actor: { fullName: 'Priya President' },
        changes: [{ field: 'city', from: 'Pune', to: 'Nashik' }],
      },
    ]);
  });

  it('has no event for an edit that changes nothing', async () => {
    const { leader, member } = await createLeaderFixture();

    await patchMember(leader, member, { city: member.city }).expect(200);

    expect(await listHistory(leader, member)).toEqual([]);
  });

  it('lists events newest first', async () => {
    const { leader } = await createLeaderFixture();
    const { body: invite } = await postMember(leader);
    await postMemberAction(leader, invite, 'revoke');
    await postMemberAction(leader, invite, 'restore');

    const actions = (await listHistory(leader, invite)).map(({ action }) => action);

    expect(actions).toEqual(['accessRestored', 'accessRevoked', 'invitationSent', 'created']);
  });

  it('continues on a second page', async () => {
    const { leader, member } = await createLeaderFixture();
    const events = Array(32).fill({ memberId: member.id, actorId: leader.id, action: 'reminderSent' });
    await runSystemTransaction(dependencies.pool, (system) => recordAuditEvents(system, events));
    const { history } = await getAdminMember(leader, member);

    const { body } = await leader.api.get(`/admin/members/${member.id}/history`).query({ cursor: history.nextCursor });

    expect(body.items).toHaveLength(2);
  });

  it('keeps only membership values after personal values are erased', async () => {
    const { leader, member } = await createLeaderFixture({ authId: null });
    await patchMember(leader, member, {
      fullName: 'Manoj M',
      email: 'manoj@example.com',
      phone: '9822012345',
      role: 'vp',
    });

    await runSystemTransaction(dependencies.pool, (system) => erasePersonalAuditValues(system, member.id));

    const [event] = await listHistory(leader, member);
    expect(event.changes).toEqual([{ field: 'role', from: 'member', to: 'vp' }]);
  });
});

describe('direct SQL on audit_events', () => {
  it.each(['member', 'president'])('shows a %s nothing of another chapter', async (role) => {
    const { leader, member } = await createLeaderFixture();
    await patchMember(leader, member, { city: 'Nashik' }).expect(200);

    expect((await queryAsMember(await createMember({ role }), 'select id from audit_events')).rows).toEqual([]);
  });

  it('shows a plain member nothing of their own chapter', async () => {
    const { leader, member } = await createLeaderFixture();
    await patchMember(leader, member, { city: 'Nashik' }).expect(200);

    expect((await queryAsMember(member, 'select id from audit_events')).rows).toEqual([]);
  });

  it.each([
    `insert into audit_events (member_id, actor_id, action) select id, id, 'updated' from members`,
    `update audit_events set changes = '[]'`,
    'delete from audit_events',
  ])('refuses even a Super Admin: %s', async (text) => {
    await expect(queryAsMember(await createMember({ role: 'superAdmin' }), text)).rejects.toMatchObject(
      PRIVILEGE_ERROR,
    );
  });
});
