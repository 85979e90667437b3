import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  backdateRow,
  createChapterMembers,
  createMember,
  expireMember,
  getDateFromToday,
  listNotifications,
} from '../../../test/fixtures.js';
import { dependencies, PRIVILEGE_ERROR, queryAsMember, runQueuedJobs } from '../../../test/testServer.js';
import { queueDueDeletionsJob } from './jobs.js';

const postRequest = (member) => member.api.post('/deletion-requests').send({ id: randomUUID() });
const completeRequest = (leader, request) => leader.api.post(`/deletion-requests/${request.id}/complete`);

async function createRequestFixture(memberOverrides = {}) {
  const [member, president] = await createChapterMembers(memberOverrides, { role: 'president' });
  const { body: request } = await postRequest(member).expect(201);
  return { member, president, request };
}

describe('requesting deletion', () => {
  // First in the file, because later tests add Super Admins to its database.
  it('is refused for the last Super Admin', async () => {
    expect((await postRequest(await createMember({ role: 'superAdmin' }))).body.code).toBe('lastSuperAdmin');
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

    expect((await postRequest(member)).status).toBe(201);
  });

  it('allows one open request a member', async () => {
    const { member } = await createRequestFixture();

    expect((await postRequest(member)).status).toBe(409);
  });

  it('cannot be completed after the member cancels', async () => {
    const { member, president, request } = await createRequestFixture();
    await member.api.delete(`/deletion-requests/${request.id}`).expect(204);

    expect((await completeRequest(president, request)).status).toBe(404);
  });
});

describe.each([
  { role: 'member', isOwnChapter: true, expectedStatus: 403 },
  ...['president', 'vp', 'treasury', 'superAdmin'].map((role) => ({ role, isOwnChapter: true, expectedStatus: 200 })),
  ...['member', 'president', 'vp', 'treasury'].map((role) => ({ role, isOwnChapter: false, expectedStatus: 403 })),
  { role: 'superAdmin', isOwnChapter: false, expectedStatus: 200 },
])('a $role, with isOwnChapter $isOwnChapter', ({ role, isOwnChapter, expectedStatus }) => {
  async function createCallerFixture() {
    const member = await createMember();
    const { body: request } = await postRequest(member);
    return {
      member,
      request,
      caller: await createMember({ role, ...(isOwnChapter && { chapterId: member.chapterId }) }),
    };
  }

  it(`gets ${expectedStatus} from the queue`, async () => {
    const { caller, member } = await createCallerFixture();

    expect((await caller.api.get('/deletion-requests').query({ chapterId: member.chapterId })).status).toBe(
      expectedStatus,
    );
  });

  it(`gets ${expectedStatus} from completing`, async () => {
    const { caller, request } = await createCallerFixture();

    expect((await completeRequest(caller, request)).status).toBe(expectedStatus);
  });
});

describe('completing a request', () => {
  it('is refused for a leader’s own request', async () => {
    const { member, request } = await createRequestFixture({ role: 'vp' });

    expect((await completeRequest(member, request)).status).toBe(403);
  });

  it('is refused for a President when the member is a Super Admin', async () => {
    await createMember({ role: 'superAdmin' });
    const { president, request } = await createRequestFixture({ role: 'superAdmin' });

    expect((await completeRequest(president, request)).status).toBe(403);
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
