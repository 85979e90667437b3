import { randomUUID } from 'node:crypto';

import { createChapterMembers } from './fixtures.js';
import { database } from './testServer.js';

/** A President and one more member of their chapter. */
export async function createLeaderFixture(memberOverrides = {}) {
  const [leader, member] = await createChapterMembers(
    { fullName: 'Priya President', role: 'president' },
    { fullName: 'Manoj Member', ...memberOverrides },
  );
  return { leader, member };
}

export function postMember(leader, overrides = {}) {
  const id = randomUUID();
  const invite = { id, chapterId: leader.chapterId, fullName: 'Gauri Sathe', email: `${id}@example.com` };
  return leader.api.post('/members').send({ ...invite, ...overrides });
}

export function patchMember(caller, member, changes) {
  return caller.api.patch(`/members/${member.id}`).send(changes);
}

/** `action` is `invitation`, `revoke` or `restore`. */
export function postMemberAction(caller, member, action) {
  return caller.api.post(`/admin/members/${member.id}/${action}`);
}

export async function getAdminMember(leader, member) {
  return (await leader.api.get(`/admin/members/${member.id}`).expect(200)).body;
}

export function getMemberRow(member) {
  return database.selectFrom('members').selectAll().where('id', '=', member.id).executeTakeFirstOrThrow();
}

/** Leaves the database with exactly `count` Super Admins. */
export async function resetSuperAdmins(count) {
  const superAdmins = await createChapterMembers(...Array(count).fill({ role: 'superAdmin' }));
  await database
    .updateTable('members')
    .set({ role: 'member' })
    .where('role', '=', 'superAdmin')
    .where('chapterId', '<>', superAdmins[0].chapterId)
    .execute();
  return superAdmins;
}
