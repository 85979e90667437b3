import { beforeAll, describe, expect, it } from 'vitest';

import { createChapter, createMember, getDateFromToday } from '../../../test/fixtures.js';
import { patchMember, postMember, postMemberAction } from '../../../test/memberAdminFixtures.js';
import { createClient } from '../../../test/testServer.js';
import { memberAdminRoutes } from './routes.js';

const READS = {
  listAdminMembers: (caller, { chapterId }) => caller.api.get('/admin/members').query({ chapterId }),
  getAdminMember: (caller, { id }) => caller.api.get(`/admin/members/${id}`),
  listMemberHistory: (caller, { id }) => caller.api.get(`/admin/members/${id}/history`),
};

const WRITES = {
  createMember: (caller, { chapterId }) => postMember(caller, { chapterId }),
  updateMember: (caller, target) => patchMember(caller, target, { membershipExpiry: '2099-01-01' }),
  resendInvitation: (caller, target) => postMemberAction(caller, target, 'invitation'),
  sendUnsentInvitations: (caller, { chapterId }) => caller.api.post('/admin/members/invitations').send({ chapterId }),
  revokeAccess: (caller, target) => postMemberAction(caller, target, 'revoke'),
  restoreAccess: (caller, target) => postMemberAction(caller, target, 'restore'),
  renewMemberships: (caller, { id }) =>
    caller.api.post('/admin/members/renewals').send({ renewals: [{ memberId: id, membershipExpiry: '2099-01-01' }] }),
  sendRenewalReminders: (caller, { id }) => caller.api.post('/admin/members/reminders').send({ memberIds: [id] }),
};

const REQUESTS = { ...READS, ...WRITES };

// Columns: role, membership, the target's chapter, the outcome of a read, the outcome of a write.
const CASES = [
  ['member', 'current', 'own', 'forbidden', 'forbidden'],
  ['member', 'current', 'another', 'forbidden', 'forbidden'],
  ...['president', 'vp', 'treasury'].flatMap((role) => [
    [role, 'current', 'own', 'ok', 'ok'],
    [role, 'current', 'another', 'forbidden', 'forbidden'],
    [role, 'expired', 'own', 'ok', 'membershipExpired'],
    [role, 'expired', 'another', 'forbidden', 'membershipExpired'],
  ]),
  ['superAdmin', 'current', 'own', 'ok', 'ok'],
  ['superAdmin', 'current', 'another', 'ok', 'ok'],
  ['superAdmin', 'expired', 'own', 'ok', 'ok'],
  ['superAdmin', 'expired', 'another', 'ok', 'ok'],
];

/** An invited member who is due for renewal, so that every action applies to them. */
function createTarget(chapterId) {
  return createMember({ chapterId, authId: null, membershipExpiry: getDateFromToday({ days: 7 }) });
}

it('has a request for every route', () => {
  expect(Object.keys(REQUESTS).sort()).toEqual(memberAdminRoutes.map(({ operationId }) => operationId).sort());
});

it.each(Object.keys(REQUESTS))('%s needs a token', async (operationId) => {
  await REQUESTS[operationId]({ api: createClient() }, await createMember()).expect(401);
});

describe.each(CASES)(
  '%s with a %s membership, in %s chapter',
  (role, membership, chapter, readOutcome, writeOutcome) => {
    let caller;
    let chapterId;
    beforeAll(async () => {
      caller = await createMember({
        role,
        membershipExpiry: getDateFromToday({ days: membership === 'expired' ? -1 : 90 }),
      });
      chapterId = chapter === 'own' ? caller.chapterId : (await createChapter()).id;
    });

    it.each([
      ...Object.keys(READS).map((operationId) => [operationId, readOutcome]),
      ...Object.keys(WRITES).map((operationId) => [operationId, writeOutcome]),
    ])('%s: %s', async (operationId, expectedOutcome) => {
      const response = await REQUESTS[operationId](caller, await createTarget(chapterId));

      expect(response.ok ? 'ok' : response.body.code).toBe(expectedOutcome);
    });
  },
);
