import { randomUUID } from 'node:crypto';

import { runSystemTransaction } from '../src/database/transactions.js';
import { startSession } from '../src/features/auth/sessionService.js';
import { createChapterMembers } from './fixtures.js';
import { createClient, database, dependencies } from './testServer.js';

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

/** Signs `member` in, and returns a function that tries to refresh that session. */
export async function createSessionRefresher(member) {
  const { refreshToken } = await runSystemTransaction(database, (system) =>
    startSession(system, dependencies.tokenSigner, { ...member, memberId: member.id }),
  );
  return () => createClient().post('/auth/refresh').send({ refreshToken });
}
