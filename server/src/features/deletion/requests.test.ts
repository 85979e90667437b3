import { describe, expect, it } from 'vitest';

import { listLeaderAccessCases } from '../../../test/accessCases.js';
import { postCompletion, postDeletionRequest } from '../../../test/deletionFixtures.js';
import {
  backdateRow,
  createChapterMembers,
  createMember,
  expireMember,
  getDateFromToday,
  listNotifications,
} from '../../../test/fixtures.js';
import { resetSuperAdmins } from '../../../test/memberAdminFixtures.js';
import { dependencies, PRIVILEGE_ERROR, queryAsMember, runQueuedJobs } from '../../../test/testServer.js';
import { queueDueDeletionsJob } from './jobs.js';

async function createRequestFixture(memberOverrides = {}) {
  const [member, president] = await createChapterMembers(memberOverrides, { role: 'president' });
  const { body: request } = await postDeletionRequest(member).expect(201);
  return { member, president, request };
}

describe('requesting deletion', () => {
  it('is refused for the last Super Admin', async () => {
    const [superAdmin] = await resetSuperAdmins(1);

    expect((await postDeletionRequest(superAdmin)).body.code).toBe('lastSuperAdmin');
  });

  it('puts the request in the leaders’ queue, due in 30 days', async () => {
    const { president, request } = await createRequestFixture();

    const { body } = await president.api.get('/deletion-requests');

    expect(body.items).toMatchObject([{ id: request.id, state: 'open', dueOn: getDateFromToday({ days: 30 }) }]);
  });

  it('notifies the leaders', async () => {
    const { president } = await createRequestFixture();

    expect(await listNotifications(president)).toMatchObject([{ kind: 'deletionRequested' }]);
  });

  it('is open to an expired member', async () => {
    const member = await createMember();
    await expireMember(member);

    expect((await postDeletionRequest(member)).status).toBe(201);
  });

  it('allows one open request a member', async () => {
    const { member } = await createRequestFixture();

    expect((await postDeletionRequest(member)).status).toBe(409);
  });

  it('cannot be completed after the member cancels', async () => {
    const { member, president, request } = await createRequestFixture();
    await member.api.delete(`/deletion-requests/${request.id}`).expect(204);

    expect((await postCompletion(president, request)).status).toBe(404);
  });
});

describe.each([
  ['GET /deletion-requests', (caller, { chapterId }) => caller.api.get('/deletion-requests').query({ chapterId })],
  [
    'POST /deletion-requests/{id}/complete',
    async (caller, member) => postCompletion(caller, (await postDeletionRequest(member)).body),
  ],
])('%s', (_description, sendRequest) => {
  it.each(listLeaderAccessCases())(
    'answers a %s with %i in their own chapter and %i in another',
    async (role, ownStatus, otherStatus) => {
      const [caller, colleague] = await createChapterMembers({ role }, {});

      expect((await sendRequest(caller, colleague)).status).toBe(ownStatus);
      expect((await sendRequest(caller, await createMember())).status).toBe(otherStatus);
    },
  );
});

describe('completing a request', () => {
  it('is refused for a leader’s own request', async () => {
    const { member, request } = await createRequestFixture({ role: 'vp' });

    expect((await postCompletion(member, request)).status).toBe(403);
  });

  it('is refused for a President when the member is a Super Admin', async () => {
    await createMember({ role: 'superAdmin' });
    const { president, request } = await createRequestFixture({ role: 'superAdmin' });

    expect((await postCompletion(president, request)).status).toBe(403);
  });

  it.each([
    { age: '29 days', expectedStatus: 200 },
    { age: '30 days', expectedStatus: 401 },
  ])('by the job after $age leaves the member’s token with $expectedStatus', async ({ age, expectedStatus }) => {
    const { member, request } = await createRequestFixture();
    await backdateRow('deletionRequests', request.id, age, 'requestedAt');

    await queueDueDeletionsJob.run(dependencies, {});
    await runQueuedJobs();

    expect((await member.api.get('/members/me')).status).toBe(expectedStatus);
  });
});

describe('direct SQL on deletion requests', () => {
  it('refuses a request in another member’s name', async () => {
    const [president, member] = await createChapterMembers({ role: 'president' }, {});
    const insert = 'insert into deletion_requests (id, member_id) values (gen_random_uuid(), $1)';

    await expect(queryAsMember(president, insert, [member.id])).rejects.toMatchObject(PRIVILEGE_ERROR);
  });

  it('hides a request from a plain member', async () => {
    const { member } = await createRequestFixture();

    const { rows } = await queryAsMember(
      await createMember({ chapterId: member.chapterId }),
      'select * from deletion_requests',
    );

    expect(rows).toEqual([]);
  });
});
