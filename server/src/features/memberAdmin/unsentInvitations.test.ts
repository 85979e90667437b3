import { expect, it } from 'vitest';

import { createLeaderFixture } from '../../../test/memberAdminFixtures.js';
import { listSentMail, runQueuedJobs } from '../../../test/testServer.js';

const postInvitations = ({ api, chapterId }) => api.post('/admin/members/invitations').send({ chapterId }).expect(204);

it('emails a member once, even for concurrent requests', async () => {
  const { leader, member } = await createLeaderFixture({ authId: null });

  await Promise.all([postInvitations(leader), postInvitations(leader)]);
  await runQueuedJobs();

  expect(listSentMail(member.email)).toHaveLength(1);
});

it.each([
  ['has signed in', {}],
  ['was already emailed', { authId: null, invitedAt: new Date().toISOString() }],
  ['awaits approval', { authId: null, isPendingApproval: true }],
  ['was revoked', { authId: null, accessRevokedAt: new Date().toISOString() }],
])('leaves out a member who %s', async (_description, overrides) => {
  const { leader, member } = await createLeaderFixture(overrides);

  await postInvitations(leader);
  await runQueuedJobs();

  expect(listSentMail(member.email)).toEqual([]);
});
