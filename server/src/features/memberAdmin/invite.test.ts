import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createMember, getDateFromToday } from '../../../test/fixtures.js';
import {
  createLeaderFixture,
  getMemberRow,
  patchMember,
  postMember,
  postMemberAction,
} from '../../../test/memberAdminFixtures.js';
import { listSentMail, runQueuedJobs } from '../../../test/testServer.js';

const createLeader = () => createMember({ fullName: 'Priya President', role: 'president' });

async function deliverMail(email) {
  await runQueuedJobs();
  return listSentMail(email);
}

describe('POST /members', () => {
  it('needs only a name and an email', async () => {
    const { body } = await postMember(await createLeader()).expect(201);

    expect(body).toMatchObject({
      status: 'invited',
      role: 'member',
      category: 'other',
      city: 'Pune',
      joinedOn: getDateFromToday(),
      membershipExpiry: getDateFromToday({ months: 12 }),
    });
  });

  it('normalises the name, email, phone and website', async () => {
    const input = {
      fullName: ' Gauri   Sathe',
      email: ' Gauri@Example.COM ',
      phone: '098220 12345',
      website: 'sathe.in',
    };

    const { body } = await postMember(await createLeader(), input).expect(201);

    expect(body).toMatchObject({
      fullName: 'Gauri Sathe',
      email: 'gauri@example.com',
      phone: '+919822012345',
      website: 'https://sathe.in',
    });
  });

  it('emails an invitation that names the chapter, the address to sign in with and the leader', async () => {
    const { body: invite } = await postMember(await createLeader());

    const [mail] = await deliverMail(invite.email);

    expect(mail.subject).toBe('You’re invited to join Test Chapter on Mandali');
    expect(mail.text).toContain(`Enter this email address: ${invite.email}`);
    expect(mail.text).toContain('Priya President\nPresident, Test Chapter');
  });

  it('sends no mail when sendInvitation is false', async () => {
    const { body: invite } = await postMember(await createLeader(), { sendInvitation: false }).expect(201);

    expect(await deliverMail(invite.email)).toEqual([]);
  });

  it('sends one invitation for concurrent replays of an id', async () => {
    const leader = await createLeader();
    const invite = { id: randomUUID(), email: 'replayed@example.com' };

    await Promise.all([1, 2, 3].map(() => postMember(leader, invite).expect(201)));

    expect(await deliverMail(invite.email)).toHaveLength(1);
  });

  it('refuses the id of a member whom the caller did not create', async () => {
    const { leader, member } = await createLeaderFixture();

    await postMember(leader, { id: member.id }).expect(409);
  });

  it('names the member who already has the email', async () => {
    const { leader, member } = await createLeaderFixture();

    const { body } = await postMember(leader, { email: member.email.toUpperCase() }).expect(409);

    expect(body.fields).toEqual({ email: 'Manoj Member of Test Chapter already uses this email' });
  });

  it('points to Restore when the email belongs to a revoked member', async () => {
    const { leader, member } = await createLeaderFixture({ accessRevokedAt: new Date() });

    const { body } = await postMember(leader, { email: member.email }).expect(409);

    expect(body.message).toContain('Restore it instead');
  });

  it('accepts one of two concurrent invites to the same email', async () => {
    const leader = await createLeader();

    const responses = await Promise.all([1, 2].map(() => postMember(leader, { email: 'twice@example.com' })));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it('records a member whose expiry date has passed as expired', async () => {
    const { body } = await postMember(await createLeader(), { membershipExpiry: getDateFromToday({ days: -1 }) });

    expect((await getMemberRow(body)).status).toBe('expired');
  });

  it('replaces the holder of the office that the invite assigns', async () => {
    const leader = await createLeader();

    const { body } = await postMember(leader, { role: 'president' }).expect(201);

    expect([body.role, (await getMemberRow(leader)).role]).toEqual(['president', 'member']);
  });

  it('saves nothing when a leader invites a Super Admin', async () => {
    const leader = await createLeader();

    await postMember(leader, { role: 'superAdmin', email: 'refused@example.com' }).expect(403);

    await postMember(leader, { email: 'refused@example.com' }).expect(201);
  });

  it('answers 404 for an unknown chapter', async () => {
    await postMember(await createMember({ role: 'superAdmin' }), { chapterId: randomUUID() }).expect(404);
  });

  it.each([
    ['fullName', '   '],
    ['email', 'gauri@'],
    ['phone', '12345'],
    ['website', 'javascript:alert(1)'],
    ['membershipExpiry', '2027-02-31'],
  ])('reports an invalid %s beside its field', async (field, value) => {
    const { body } = await postMember(await createLeader(), { [field]: value }).expect(400);

    expect(Object.keys(body.fields)).toEqual([field]);
  });
});

describe('an open invite', () => {
  it('is emailed once for a resend and its retry', async () => {
    const { leader, member } = await createLeaderFixture({ authId: null });

    await postMemberAction(leader, member, 'invitation').expect(204);
    await postMemberAction(leader, member, 'invitation').expect(204);

    expect(await deliverMail(member.email)).toHaveLength(1);
  });

  it.each([
    ['has signed in', {}],
    ['awaits approval', { authId: null, isPendingApproval: true }],
    ['was revoked', { authId: null, accessRevokedAt: new Date() }],
  ])('is not resent to a member who %s', async (_description, overrides) => {
    const { leader, member } = await createLeaderFixture(overrides);

    await postMemberAction(leader, member, 'invitation').expect(409);
  });

  it('is emailed again when its address is corrected', async () => {
    const { leader, member } = await createLeaderFixture({ authId: null, invitedAt: new Date() });

    await patchMember(leader, member, { email: 'corrected@example.com' }).expect(200);

    expect(await deliverMail('corrected@example.com')).toHaveLength(1);
  });

  it('is not emailed when it is revoked before the job runs', async () => {
    const leader = await createLeader();
    const { body: invite } = await postMember(leader);

    await postMemberAction(leader, invite, 'revoke').expect(204);

    expect(await deliverMail(invite.email)).toEqual([]);
  });
});

describe('a revoked invite', () => {
  async function createRevokedInvite() {
    const leader = await createLeader();
    const { body: invite } = await postMember(leader, { sendInvitation: false });
    await postMemberAction(leader, invite, 'revoke');
    return { leader, invite };
  }

  it('is reopened by a new invite from any chapter', async () => {
    const { invite } = await createRevokedInvite();
    const otherLeader = await createLeader();

    await postMember(otherLeader, { email: invite.email, fullName: 'Gauri S' }).expect(201);

    expect(await getMemberRow(invite)).toMatchObject({
      chapterId: otherLeader.chapterId,
      fullName: 'Gauri S',
      accessRevokedAt: null,
    });
  });

  it('is returned again for a replay of the request that reopened it', async () => {
    const { leader, invite } = await createRevokedInvite();
    const reopening = { id: randomUUID(), email: invite.email };
    const { body: expected } = await postMember(leader, reopening).expect(201);

    await postMember(leader, reopening).expect(201, expected);
  });

  it('is not reopened by a replay of the request that created it', async () => {
    const { leader, invite } = await createRevokedInvite();

    await postMember(leader, { id: invite.id, email: invite.email }).expect(201);

    expect((await getMemberRow(invite)).accessRevokedAt).not.toBeNull();
  });
});
