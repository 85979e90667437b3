import { expect, it } from 'vitest';

import { getDateFromToday } from '../../../test/fixtures.js';
import { createLeaderFixture, patchMember } from '../../../test/memberAdminFixtures.js';
import { beginTransaction, waitUntilBlocking } from '../../../test/openTransaction.js';
import { postRoster } from '../../../test/rosterFixtures.js';

const membershipExpiry = getDateFromToday({ months: 30 });

it.each([
  ['a profile edit', (leader, member) => patchMember(leader, member, { city: 'Nashik' })],
  [
    'a renewal',
    (leader, member) =>
      leader.api.post('/admin/members/renewals').send({ renewals: [{ memberId: member.id, membershipExpiry }] }),
  ],
  ['an import', (leader, member) => postRoster(leader, `Name,Email\nNew Name,${member.email}`, { dryRun: false })],
])('%s holds no lock that a scoring write in progress still needs', async (_description, sendEdit) => {
  const { leader, member } = await createLeaderFixture();
  const client = await beginTransaction();
  await client.query('select from members where id = $1 for key share', [member.id]);
  const isAccepted = sendEdit(leader, member).then(({ ok }) => ok);
  await waitUntilBlocking(client);

  await client.query('select from members where id = $1 for no key update nowait', [member.id]);
  await client.query('commit');

  expect(await isAccepted).toBe(true);
});
