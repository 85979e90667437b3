import { describe, expect, it } from 'vitest';

import { createChapter, createMember, expireMember } from '../../../test/fixtures.js';
import { createLeaderFixture } from '../../../test/memberAdminFixtures.js';
import { postReferral } from '../../../test/referralFixtures.js';
import { PRIVILEGE_ERROR, queryAsMember } from '../../../test/testServer.js';

/** Resolves to the count of updated rows. */
async function updateRow(caller, target, assignment) {
  const { numAffectedRows } = await queryAsMember(caller, `update members set ${assignment} where id = $1`, [
    target.id,
  ]);
  return Number(numAffectedRows);
}

function insertRow(caller, chapterId) {
  const text = `insert into members (id, chapter_id, full_name, email, city, joined_on, membership_expiry)
    values (gen_random_uuid(), $1, 'New Member', gen_random_uuid() || '@example.com', 'Pune', current_date, current_date)`;
  return queryAsMember(caller, text, [chapterId]);
}

describe.each(['member', 'vp'])('direct SQL by a %s on their own row', (role) => {
  it('can change the profile', async () => {
    const member = await createMember({ role });

    expect(await updateRow(member, member, `city = 'Nashik'`)).toBe(1);
  });

  it.each([
    `role = 'president'`,
    `role = 'superAdmin'`,
    `membership_expiry = '2099-01-01'`,
    `joined_on = '2001-01-01'`,
    `points = 999`,
    `status = 'active'`,
    `email = 'other@example.com'`,
    `auth_id = null`,
    `chapter_id = gen_random_uuid()`,
  ])('cannot set %s', async (assignment) => {
    const member = await createMember({ role });

    await expect(updateRow(member, member, assignment)).rejects.toMatchObject(PRIVILEGE_ERROR);
  });
});

describe('direct SQL by a plain member', () => {
  it('cannot change anyone else’s row', async () => {
    const { leader, member } = await createLeaderFixture();

    expect(await updateRow(member, leader, `city = 'Nashik'`)).toBe(0);
  });

  it('cannot insert a member', async () => {
    const member = await createMember();

    await expect(insertRow(member, member.chapterId)).rejects.toMatchObject(PRIVILEGE_ERROR);
  });
});

describe('direct SQL by a leader', () => {
  it('cannot change a member of another chapter', async () => {
    const { leader } = await createLeaderFixture();

    expect(await updateRow(leader, await createMember(), `city = 'Nashik'`)).toBe(0);
  });

  it('cannot change a Super Admin', async () => {
    const { leader, member } = await createLeaderFixture({ role: 'superAdmin' });

    expect(await updateRow(leader, member, `city = 'Nashik'`)).toBe(0);
  });

  it('changes no one after the leader’s expiry', async () => {
    const { leader, member } = await createLeaderFixture();
    await expireMember(leader);

    expect(await updateRow(leader, member, `city = 'Nashik'`)).toBe(0);
  });

  it.each([`role = 'superAdmin'`, `points = 999`, `chapter_id = gen_random_uuid()`, `email = 'other@example.com'`])(
    'cannot set %s for a member who has signed in',
    async (assignment) => {
      const { leader, member } = await createLeaderFixture();

      await expect(updateRow(leader, member, assignment)).rejects.toMatchObject(PRIVILEGE_ERROR);
    },
  );

  it('cannot change the email of an invited member who has a referral', async () => {
    const { leader, member } = await createLeaderFixture({ authId: null });
    await postReferral(await createMember({ chapterId: member.chapterId }), member).expect(201);

    await expect(updateRow(leader, member, `email = 'other@example.com'`)).rejects.toMatchObject(PRIVILEGE_ERROR);
  });

  it('cannot give an office a second holder', async () => {
    const { leader, member } = await createLeaderFixture();

    await expect(updateRow(leader, member, `role = 'president'`)).rejects.toMatchObject({
      constraint: 'members_one_holder_per_office',
    });
  });

  it('cannot insert a member into another chapter', async () => {
    const { leader } = await createLeaderFixture();

    await expect(insertRow(leader, (await createChapter()).id)).rejects.toMatchObject(PRIVILEGE_ERROR);
  });

  it.each([`name = 'Renamed'`, `city = 'Nashik'`, `time_zone = 'UTC'`])(
    'cannot set their chapter’s %s',
    async (assignment) => {
      const { leader } = await createLeaderFixture();

      await expect(queryAsMember(leader, `update chapters set ${assignment}`)).rejects.toMatchObject(PRIVILEGE_ERROR);
    },
  );

  it('cannot delete a member', async () => {
    const { leader, member } = await createLeaderFixture();

    await expect(queryAsMember(leader, 'delete from members where id = $1', [member.id])).rejects.toMatchObject(
      PRIVILEGE_ERROR,
    );
  });
});
