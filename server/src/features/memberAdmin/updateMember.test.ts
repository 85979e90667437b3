import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createSession, postRefresh } from '../../../test/authFixtures.js';
import {
  createChapter,
  createEmail,
  createMember,
  expireMember,
  getDateFromToday,
  grantPoints,
} from '../../../test/fixtures.js';
import { uploadPlainImage } from '../../../test/highlightFixtures.js';
import { createLeaderFixture, getAdminMember, getMemberRow, patchMember } from '../../../test/memberAdminFixtures.js';
import { postReferral } from '../../../test/referralFixtures.js';

describe('a member’s own edit', () => {
  it('changes the profile fields', async () => {
    const member = await createMember();
    const changes = {
      fullName: 'आशा देशमुख',
      phone: '+919822012345',
      photoUrl: (await uploadPlainImage(member)).imageUrl,
      businessName: 'Deshmukh & Co',
      speciality: 'Chartered accountant',
      category: 'services',
      city: 'Nashik',
      website: 'https://deshmukh.in',
    };

    await patchMember(member, member, changes).expect(200);

    expect(await getMemberRow(member)).toMatchObject(changes);
  });

  it('completes the profile even when nothing changes', async () => {
    const member = await createMember({ profileCompletedAt: null });

    await patchMember(member, member, { fullName: member.fullName }).expect(200);

    expect((await member.api.get('/members/me')).body.isProfileComplete).toBe(true);
  });

  it('is allowed after expiry', async () => {
    const member = await createMember();
    await expireMember(member);

    await patchMember(member, member, { city: 'Nashik' }).expect(200);
  });

  it('clears the phone and the website with blank text or null', async () => {
    const member = await createMember({ phone: '+919822012345', website: 'https://example.com' });

    const { body } = await patchMember(member, member, { phone: ' ', website: null }).expect(200);

    expect(body).toMatchObject({ phone: null, website: null });
  });

  it('accepts the whole Member sent back unchanged', async () => {
    const member = await createMember();
    const { body: current } = await member.api.get('/members/me');

    await patchMember(member, member, current).expect(200);
  });

  it('refuses a photo that another member uploaded', async () => {
    const { leader, member } = await createLeaderFixture();

    await patchMember(member, member, { photoUrl: (await uploadPlainImage(leader)).imageUrl }).expect(400);
  });

  describe.each(['member', 'treasury'])('as %s', (role) => {
    it.each([
      { role: 'president' },
      { membershipExpiry: '2099-01-01' },
      { joinedOn: '2001-01-01' },
      { email: 'new@example.com' },
      { chapterId: randomUUID() },
      { points: 999 },
      { status: 'invited' },
    ])('refuses %o', async (changes) => {
      const member = await createMember({ role });

      await patchMember(member, member, changes).expect(403);
    });
  });
});

describe('a leader’s edit', () => {
  it('does not complete the member’s profile', async () => {
    const { leader, member } = await createLeaderFixture({ profileCompletedAt: null });

    await patchMember(leader, member, { city: 'Nashik' }).expect(200);

    expect((await getMemberRow(member)).profileCompletedAt).toBeNull();
  });

  it('cannot change a Super Admin’s record', async () => {
    const { leader, member } = await createLeaderFixture({ role: 'superAdmin' });

    await patchMember(leader, member, { city: 'Nashik' }).expect(403);
  });

  it('cannot change a revoked member', async () => {
    const { leader, member } = await createLeaderFixture({ accessRevokedAt: new Date() });

    await patchMember(leader, member, { city: 'Nashik' }).expect(409);
  });

  it('answers 404 for a member whose data was deleted', async () => {
    const { leader, member } = await createLeaderFixture({
      email: null,
      accessRevokedAt: new Date(),
      anonymisedAt: new Date(),
    });

    await patchMember(leader, member, { fullName: 'Manoj Again' }).expect(404);
  });
});

describe('a change of email', () => {
  const buildChange = () => ({ email: createEmail() });

  it('is refused to a leader once the member has signed in', async () => {
    const { leader, member } = await createLeaderFixture();

    await patchMember(leader, member, buildChange()).expect(403);
  });

  it('is refused to a leader once an invited member is party to a referral', async () => {
    const { leader, member } = await createLeaderFixture({ authId: null });
    await postReferral(await createMember({ chapterId: member.chapterId }), member).expect(201);

    await patchMember(leader, member, buildChange()).expect(403);
  });

  it('by a Super Admin ends the member’s sessions', async () => {
    const member = await createMember();
    const { refreshToken } = await createSession(member);

    await patchMember(await createMember({ role: 'superAdmin' }), member, buildChange()).expect(200);

    await postRefresh(refreshToken).expect(401);
  });

  it('is refused when another member has the address', async () => {
    const { leader, member } = await createLeaderFixture({ authId: null });

    await patchMember(leader, member, { email: leader.email }).expect(409);
  });
});

describe('a move to another chapter', () => {
  async function moveMember(member, changes = {}) {
    const superAdmin = await createMember({ role: 'superAdmin' });
    const chapter = await createChapter({ name: 'Nashik Navigators' });
    await patchMember(superAdmin, member, { chapterId: chapter.id, ...changes }).expect(200);
    return getAdminMember(superAdmin, member);
  }

  it('clears an office, even when the request repeats it', async () => {
    const moved = await moveMember(await createMember({ role: 'vp' }), { role: 'vp' });

    expect(moved).toMatchObject({ chapterName: 'Nashik Navigators', role: 'member' });
  });

  it('keeps a Super Admin’s role', async () => {
    expect((await moveMember(await createMember({ role: 'superAdmin' }))).role).toBe('superAdmin');
  });

  it('keeps the points', async () => {
    const member = await createMember();
    await grantPoints(member, 120);

    expect((await moveMember(member)).points).toBe(120);
  });

  it('restarts joinedOn, from which attendance counts', async () => {
    expect((await moveMember(await createMember())).joinedOn).toBe(getDateFromToday());
  });

  it('records the names of both chapters', async () => {
    const { history } = await moveMember(await createMember());

    expect(history.items[0].changes).toContainEqual({
      field: 'chapterName',
      from: 'Test Chapter',
      to: 'Nashik Navigators',
    });
  });

  it('is refused to a leader', async () => {
    const { leader, member } = await createLeaderFixture();

    await patchMember(leader, member, { chapterId: (await createChapter()).id }).expect(403);
  });

  it('is refused for an unknown chapter', async () => {
    const superAdmin = await createMember({ role: 'superAdmin' });

    await patchMember(superAdmin, await createMember(), { chapterId: randomUUID() }).expect(400);
  });
});
