import { describe, expect, it } from 'vitest';

import { listLeaderAccessCases } from '../../../test/accessCases.js';
import { createOneToOneFixture, postLinkedNote, postVoid } from '../../../test/activityFixtures.js';
import { createMember, expireMember, getPoints, listNotifications, updateMember } from '../../../test/fixtures.js';
import { postInduction } from '../../../test/inductionFixtures.js';
import { createReferralFixture, postReferral } from '../../../test/referralFixtures.js';

const createLeader = ({ chapterId }) => createMember({ chapterId, role: 'president', fullName: 'Meera Leader' });

async function listVoidNotifications(member) {
  return (await listNotifications(member)).filter(({ kind }) => kind === 'recordVoided');
}

describe('who can void a record', () => {
  it.each(listLeaderAccessCases(404))(
    'answers a %s with %i in the parties’ chapter and %i in another',
    async (role, ownStatus, otherStatus) => {
      const { giver, referral } = await createReferralFixture();

      expect((await postVoid(await createMember({ role }), referral)).status).toBe(otherStatus);
      expect((await postVoid(await createMember({ role, chapterId: giver.chapterId }), referral)).status).toBe(
        ownStatus,
      );
    },
  );

  it.each([
    ['president', 'giver', 403],
    ['president', 'receiver', 403],
    ['superAdmin', 'giver', 200],
  ])('answers a %s who is the %s with %i', async (role, party, expected) => {
    const fixture = await createReferralFixture();
    await updateMember(fixture[party], { role });

    expect((await postVoid(fixture[party], fixture.referral)).status).toBe(expected);
  });

  it('refuses a leader whose membership has expired', async () => {
    const { giver, referral } = await createReferralFixture();
    const leader = await createLeader(giver);
    await expireMember(leader);

    expect((await postVoid(leader, referral)).body.code).toBe('membershipExpired');
  });
});

describe('voiding a record', () => {
  it('needs a reason', async () => {
    const { giver, referral } = await createReferralFixture();

    expect((await postVoid(await createLeader(giver), referral, '  ')).status).toBe(400);
  });

  it('reverses the points of both members of a 1-to-1', async () => {
    const { author, partner, oneToOne } = await createOneToOneFixture();

    await postVoid(await createLeader(author), oneToOne);

    expect([await getPoints(author), await getPoints(partner)]).toEqual([0, 0]);
  });

  it('reverses the points of an induction', async () => {
    const member = await createMember();
    const { body: induction } = await postInduction(member).expect(201);

    await postVoid(await createLeader(member), induction);

    expect(await getPoints(member)).toBe(0);
  });

  it('tells each party the reason once, even for concurrent requests', async () => {
    const { giver, receiver, referral } = await createReferralFixture();
    const leader = await createLeader(giver);

    await Promise.all([postVoid(leader, referral), postVoid(leader, referral)]);

    expect(await listVoidNotifications(giver)).toMatchObject([{ body: 'Logged twice' }]);
    expect(await listVoidNotifications(receiver)).toMatchObject([{ body: 'Logged twice' }]);
  });

  it('keeps it in the list with its first reason', async () => {
    const { giver, referral } = await createReferralFixture();
    const leader = await createLeader(giver);
    await postVoid(leader, referral);
    await postVoid(leader, referral, 'Another reason');

    const { body } = await leader.api.get('/activity-records').query({ chapterId: leader.chapterId });

    expect(body.items).toMatchObject([{ points: 0, voidedByName: 'Meera Leader', voidReason: 'Logged twice' }]);
  });

  it('reaches each of two records that share an id', async () => {
    const { author, partner, oneToOne } = await createOneToOneFixture();
    await postReferral(author, partner, { id: oneToOne.id }).expect(201);
    const leader = await createLeader(author);

    await postVoid(leader, oneToOne);
    await postVoid(leader, oneToOne);

    expect(await getPoints(author)).toBe(0);
  });

  it('refuses a referral that has a note', async () => {
    const fixture = await createReferralFixture();
    await postLinkedNote(fixture);

    expect((await postVoid(await createLeader(fixture.giver), fixture.referral)).body.code).toBe('referralHasNote');
  });

  it('reopens the referral that a linked note had closed', async () => {
    const fixture = await createReferralFixture();
    const { body: note } = await postLinkedNote(fixture);

    await postVoid(await createLeader(fixture.giver), note);

    const { body: referral } = await fixture.giver.api.get(`/referrals/${fixture.referral.id}`);
    expect(referral).toMatchObject({ status: 'given', thankYouNote: null });
  });
});
