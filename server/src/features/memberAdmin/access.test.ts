import { describe, expect, it } from 'vitest';

import { createSession, postCodeRequest, postRefresh } from '../../../test/authFixtures.js';
import { getPoints } from '../../../test/fixtures.js';
import { createInductionFixture, postInductionDecision } from '../../../test/inductionFixtures.js';
import { createLeaderFixture, getMemberRow, postMemberAction } from '../../../test/memberAdminFixtures.js';
import { postReferral } from '../../../test/referralFixtures.js';

async function createRevokedFixture(overrides = {}) {
  const { leader, member } = await createLeaderFixture(overrides);
  await postMemberAction(leader, member, 'revoke').expect(204);
  return { leader, member };
}

describe('revoking access', () => {
  it('refuses an access token that has not expired', async () => {
    const { member } = await createRevokedFixture();

    await member.api.get('/members/me').expect(401);
  });

  it('refuses a new sign-in', async () => {
    const { member } = await createRevokedFixture();

    await postCodeRequest(member).expect(403);
  });

  it('removes an office', async () => {
    const { member } = await createRevokedFixture({ role: 'vp' });

    expect((await getMemberRow(member)).role).toBe('member');
  });

  it('removes the member from the directory', async () => {
    const { leader } = await createRevokedFixture();

    const { body } = await leader.api.get('/members?scope=chapter').expect(200);

    expect(body.items.map(({ id }) => id)).toEqual([leader.id]);
  });

  it('keeps the member’s records', async () => {
    const { leader, member } = await createLeaderFixture();
    const { body: referral } = await postReferral(member, leader);

    await postMemberAction(leader, member, 'revoke');

    expect((await leader.api.get(`/referrals/${referral.id}`)).body.giver.fullName).toBe('Manoj Member');
  });

  it.each([
    ['pending', false],
    ['approved', true],
  ])('reverses the inductor’s points for a %s induction’s invite', async (_description, isApproved) => {
    const { member: inductor, leader, induction } = await createInductionFixture();
    if (isApproved) await postInductionDecision(leader, induction, 'approve');
    expect(await getPoints(inductor)).toBe(25);

    await postMemberAction(leader, induction.newMember, 'revoke').expect(204);

    expect(await getPoints(inductor)).toBe(0);
  });

  it('accepts a retry', async () => {
    const { leader, member } = await createRevokedFixture();

    await postMemberAction(leader, member, 'revoke').expect(204);
  });

  it('is refused for the caller’s own access', async () => {
    const { leader } = await createLeaderFixture();

    await postMemberAction(leader, leader, 'revoke').expect(403);
  });

  it('is refused to a leader for a Super Admin', async () => {
    const { leader, member } = await createLeaderFixture({ role: 'superAdmin' });

    await postMemberAction(leader, member, 'revoke').expect(403);
  });
});

describe('restoring access', () => {
  it('lets the member sign in again', async () => {
    const { leader, member } = await createRevokedFixture();

    await postMemberAction(leader, member, 'restore').expect(204);

    expect((await postCodeRequest(member)).ok).toBe(true);
  });

  it('returns the member to the directory’s search', async () => {
    const { leader, member } = await createRevokedFixture();

    await postMemberAction(leader, member, 'restore');

    const { body } = await leader.api.get('/members?scope=chapter&search=manoj');
    expect(body.items).toMatchObject([{ id: member.id }]);
  });

  it('does not bring back an earlier session', async () => {
    const { leader, member } = await createLeaderFixture();
    const { refreshToken } = await createSession(member);
    await postMemberAction(leader, member, 'revoke');

    await postMemberAction(leader, member, 'restore');

    await postRefresh(refreshToken).expect(401);
  });
});
