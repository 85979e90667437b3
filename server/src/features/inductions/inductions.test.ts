import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { postCodeRequest } from '../../../test/authFixtures.js';
import {
  backdateRow,
  createChapterMembers,
  createEmail,
  createMember,
  expireMember,
  getDateFromToday,
  getPoints,
  listNotifications,
  updateMember,
} from '../../../test/fixtures.js';
import { createInductionFixture, postInduction, postInductionDecision } from '../../../test/inductionFixtures.js';
import { getMemberRow, postMember, postMemberAction } from '../../../test/memberAdminFixtures.js';
import { postReferral } from '../../../test/referralFixtures.js';
import { dependencies, listSentMail, runQueuedJobs } from '../../../test/testServer.js';
import { runSystemTransaction } from '../../database/transactions.js';
import { voidInduction } from './reversalService.js';

const patchInduction = (member, { id }, changes) => member.api.patch(`/inductions/${id}`).send(changes);

async function countInvitations({ email }) {
  await runQueuedJobs();
  return listSentMail(email).length;
}

describe('a member’s induction', () => {
  it('earns 25 points when it is saved', async () => {
    const { member, induction } = await createInductionFixture();

    expect(induction).toMatchObject({ status: 'pendingApproval', points: 25, chapterId: member.chapterId });
    expect(await getPoints(member)).toBe(25);
  });

  it('notifies the chapter’s leaders', async () => {
    const { leader, induction } = await createInductionFixture();

    expect(await listNotifications(leader)).toMatchObject([{ kind: 'inductionPending', targetId: induction.id }]);
  });

  it('sends no invitation and allows no sign-in before approval', async () => {
    const { induction } = await createInductionFixture();

    await postCodeRequest(induction).expect(403);
    expect(await countInvitations(induction)).toBe(0);
  });

  it('creates an invite that cannot be picked before approval', async () => {
    const { member, induction } = await createInductionFixture();

    await postReferral(member, induction.newMember).expect(400);
  });

  it('scores once when it is replayed', async () => {
    const member = await createMember();
    const input = { id: randomUUID(), email: createEmail() };

    await Promise.all([1, 2, 3].map(() => postInduction(member, input).expect(201)));

    expect(await getPoints(member)).toBe(25);
  });

  it('cannot name another member', async () => {
    const [member, other] = await createChapterMembers({}, {});

    await postInduction(member, { inductedByMemberId: other.id }).expect(403);
  });

  it('cannot be dated in the future', async () => {
    const { body } = await postInduction(await createMember(), { date: getDateFromToday({ days: 1 }) }).expect(400);

    expect(body.fields).toHaveProperty('date');
  });

  it('is refused after their membership expires', async () => {
    const member = await createMember();
    await expireMember(member);

    expect((await postInduction(member)).body.code).toBe('membershipExpired');
  });

  it.each([
    [{}, 'already a member'],
    [{ authId: null }, 'already been invited'],
    [{ authId: null, isPendingApproval: true }, 'waiting for approval'],
    [{ accessRevokedAt: '2026-01-01' }, 'restore their access'],
  ])('is refused for the email of a member with %j', async (overrides, expectedMessage) => {
    const [member, owner] = await createChapterMembers({}, overrides);

    const { body } = await postInduction(member, { email: owner.email }).expect(409);

    expect(body.fields.email).toContain(expectedMessage);
  });
});

describe('a leader’s induction', () => {
  it('is approved at once', async () => {
    const { body: induction } = await postInduction(await createMember({ role: 'vp' }));

    expect(induction.status).toBe('invited');
    expect(await countInvitations(induction)).toBe(1);
  });

  it('credits the member that it names', async () => {
    const [leader, member] = await createChapterMembers({ role: 'vp' }, {});

    const { body: induction } = await postInduction(leader, { inductedByMemberId: member.id });

    expect([induction.points, await getPoints(member), await getPoints(leader)]).toEqual([25, 25, 0]);
  });

  it('cannot name a member of another chapter', async () => {
    const [leader, outsider] = [await createMember({ role: 'vp' }), await createMember()];

    await postInduction(leader, { inductedByMemberId: outsider.id }).expect(400);
  });
});

describe('approval', () => {
  it('sends one invitation however often it is repeated', async () => {
    const { leader, induction } = await createInductionFixture();

    await Promise.all([1, 2].map(() => postInductionDecision(leader, induction, 'approve').expect(200)));

    expect(await countInvitations(induction)).toBe(1);
  });

  it('lets the new member sign in', async () => {
    const { leader, induction } = await createInductionFixture();

    await postInductionDecision(leader, induction, 'approve');

    expect((await postCodeRequest(induction)).ok).toBe(true);
  });

  it.each([
    ['approve', 'inductionApproved'],
    ['reject', 'inductionRejected'],
  ])('tells the inducting member of the decision to %s', async (decision, kind) => {
    const { member, leader, induction } = await createInductionFixture();

    await postInductionDecision(leader, induction, decision);

    expect(await listNotifications(member)).toMatchObject([{ kind, targetId: induction.id }]);
  });

  it('accepts only one of two opposite decisions', async () => {
    const { leader, induction } = await createInductionFixture();

    const responses = await Promise.all(
      ['approve', 'reject'].map((decision) => postInductionDecision(leader, induction, decision)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('reversal', () => {
  it('follows a rejection, which stays in the member’s list', async () => {
    const { member, leader, induction } = await createInductionFixture();

    await postInductionDecision(leader, induction, 'reject');

    expect(await getPoints(member)).toBe(0);
    expect((await member.api.get('/inductions')).body.items).toMatchObject([{ status: 'rejected', points: 0 }]);
  });

  it('follows revoking an approved invite', async () => {
    const { member, leader, induction } = await createInductionFixture();
    await postInductionDecision(leader, induction, 'approve');

    await postMemberAction(leader, induction.newMember, 'revoke').expect(204);

    expect(await getPoints(member)).toBe(0);
  });

  it('does not follow revoking a member who has signed in', async () => {
    const { member, leader, induction } = await createInductionFixture();
    await updateMember(induction.newMember, { isPendingApproval: false, authId: randomUUID() });

    await postMemberAction(leader, induction.newMember, 'revoke').expect(204);

    expect(await getPoints(member)).toBe(25);
  });

  it('follows a void, which also cancels a pending invite', async () => {
    const { member, leader, induction } = await createInductionFixture();

    await runSystemTransaction(dependencies.pool, (system) =>
      voidInduction(system, induction.id, { voidedBy: leader.id, voidReason: 'Duplicate' }),
    );

    expect(await getPoints(member)).toBe(0);
    expect((await getMemberRow(induction.newMember)).accessRevokedAt).not.toBeNull();
  });

  it('lets the person be inducted again', async () => {
    const { member, leader, induction } = await createInductionFixture();
    await postInductionDecision(leader, induction, 'reject');

    const { body } = await postInduction(member, { email: induction.email });

    expect(body).toMatchObject({ status: 'pendingApproval', points: 25 });
  });

  it('does not let another chapter take over an invite that has referrals', async () => {
    const [giver, invite] = await createChapterMembers({}, { authId: null });
    await postReferral(giver, invite).expect(201);
    await updateMember(invite, { accessRevokedAt: '2026-01-01' });

    await postInduction(await createMember(), { email: invite.email }).expect(409);
  });

  it('lets the person be invited again', async () => {
    const { leader, induction } = await createInductionFixture();
    await postInductionDecision(leader, induction, 'reject');

    await postMember(leader, { email: induction.email }).expect(201);
  });
});

describe('the author', () => {
  it('corrects the name of a pending invite', async () => {
    const { member, induction } = await createInductionFixture();

    const { body } = await patchInduction(member, induction, { fullName: 'Manasi Apte-Rao' });

    expect(body.newMember.fullName).toBe('Manasi Apte-Rao');
  });

  it('cannot rename an approved invite', async () => {
    const { member, leader, induction } = await createInductionFixture();
    await postInductionDecision(leader, induction, 'approve');

    await patchInduction(member, induction, { fullName: 'Another Name' }).expect(409);
  });

  it('moves the record and its points to another period by changing the date', async () => {
    const { member, induction } = await createInductionFixture();

    await patchInduction(member, induction, { date: getDateFromToday({ months: -8 }) });

    expect((await member.api.get('/inductions?period=6m')).body.items).toEqual([]);
    expect((await member.api.get('/metrics?period=6m')).body.points).toBe(0);
  });

  it('loses the points by deleting, and a replay does not restore them', async () => {
    const { member, induction } = await createInductionFixture();

    await member.api.delete(`/inductions/${induction.id}`).expect(204);
    await postInduction(member, { id: induction.id, email: induction.email }).expect(201);

    expect(await getPoints(member)).toBe(0);
  });

  it('cancels a pending invite by deleting', async () => {
    const { member, induction } = await createInductionFixture();

    await member.api.delete(`/inductions/${induction.id}`);

    await postCodeRequest(induction).expect(403);
    await postInduction(member, { email: induction.email }).expect(201);
  });

  it('leaves an approved invite in place by deleting', async () => {
    const { member, leader, induction } = await createInductionFixture();
    await postInductionDecision(leader, induction, 'approve');

    await member.api.delete(`/inductions/${induction.id}`).expect(204);

    expect((await postCodeRequest(induction)).ok).toBe(true);
  });

  it('can neither edit nor delete after 7 days', async () => {
    const { member, induction } = await createInductionFixture();
    await backdateRow('inductions', induction.id, '8 days');

    await patchInduction(member, induction, { fullName: 'Another Name' }).expect(409);
    await member.api.delete(`/inductions/${induction.id}`).expect(409);
  });
});
