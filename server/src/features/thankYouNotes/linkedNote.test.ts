import { describe, expect, it } from 'vitest';

import { postLinkedNote, postThankYouNote } from '../../../test/activityFixtures.js';
import { createMember, getPoints, listNotifications } from '../../../test/fixtures.js';
import { createReferralFixture, postReferral, putReferralStatus } from '../../../test/referralFixtures.js';

const getReferral = async ({ receiver, referral }) => (await receiver.api.get(`/referrals/${referral.id}`)).body;

async function postAndDeleteLinkedNote(fixture) {
  const { body: note } = await postLinkedNote(fixture).expect(201);
  await fixture.receiver.api.delete(`/thanks/${note.id}`).expect(204);
  return note;
}

async function createSelfNoteFixture() {
  const member = await createMember();
  const { body: referral } = await postReferral(member, member, { type: 'self' }).expect(201);
  const { body: note } = await postThankYouNote(member, member, { referralId: referral.id }).expect(201);
  return { member, note };
}

describe('a note linked to a referral', () => {
  it('closes the referral as won', async () => {
    const fixture = await createReferralFixture();

    const { body: note } = await postLinkedNote(fixture);

    expect(await getReferral(fixture)).toMatchObject({
      status: 'closedWon',
      statusLog: [{ status: 'given' }, { status: 'closedWon' }],
      thankYouNote: { id: note.id, amountInr: '250000.00' },
    });
  });

  it('sends the giver one notification for both the note and the status', async () => {
    const fixture = await createReferralFixture();

    await postLinkedNote(fixture);

    expect(await listNotifications(fixture.giver)).toMatchObject([{ kind: 'thankYouReceived' }]);
  });

  it('is refused when the referral already has one', async () => {
    const fixture = await createReferralFixture();
    await postLinkedNote(fixture).expect(201);

    expect(await postLinkedNote(fixture)).toMatchObject({ status: 409, body: { code: 'referralHasNote' } });
  });

  it('is saved once out of fifty concurrent attempts', async () => {
    const fixture = await createReferralFixture();

    const responses = await Promise.all(Array.from({ length: 50 }, () => postLinkedNote(fixture)));

    expect(responses.map(({ status }) => status).toSorted()).toEqual([201, ...Array(49).fill(409)]);
    expect(await getPoints(fixture.giver)).toBe(10 + 25);
  });

  it('returns the first result for a replayed id, before the one-note rule applies', async () => {
    const fixture = await createReferralFixture();
    const { body: note } = await postLinkedNote(fixture);

    expect(await postLinkedNote(fixture, { id: note.id })).toMatchObject({ status: 201, body: note });
  });

  it('is refused on a lost referral', async () => {
    const fixture = await createReferralFixture();
    await putReferralStatus(fixture.receiver, fixture.referral, 'closedLost');

    expect((await postLinkedNote(fixture)).body.code).toBe('referralLost');
  });

  it('is refused on a deleted referral', async () => {
    const fixture = await createReferralFixture();
    await fixture.giver.api.delete(`/referrals/${fixture.referral.id}`);

    expect((await postLinkedNote(fixture)).status).toBe(404);
  });

  it('is refused from the giver', async () => {
    const { giver, receiver, referral } = await createReferralFixture();

    expect((await postThankYouNote(giver, receiver, { referralId: referral.id })).status).toBe(403);
  });

  it('is refused to anyone but the giver', async () => {
    const fixture = await createReferralFixture();
    const otherMember = await createMember();

    const { body } = await postLinkedNote(fixture, { toMemberId: otherMember.id });

    expect(body.fields).toEqual({ referralId: 'This referral came from Asha Giver' });
  });

  it('stops the giver from deleting the referral', async () => {
    const fixture = await createReferralFixture();
    await postLinkedNote(fixture);

    expect((await fixture.giver.api.delete(`/referrals/${fixture.referral.id}`)).body.code).toBe('referralHasNote');
  });
});

describe('deleting a linked note', () => {
  it('restores the status that the note closed', async () => {
    const fixture = await createReferralFixture();
    const { body: expected } = await putReferralStatus(fixture.receiver, fixture.referral, 'inProgress');

    await postAndDeleteLinkedNote(fixture);

    expect(await getReferral(fixture)).toEqual(expected);
  });

  it('leaves a referral won that was won before the note', async () => {
    const fixture = await createReferralFixture();
    await putReferralStatus(fixture.receiver, fixture.referral, 'closedWon');

    await postAndDeleteLinkedNote(fixture);

    expect(await getReferral(fixture)).toMatchObject({ status: 'closedWon', thankYouNote: null });
  });

  it('allows a new note', async () => {
    const fixture = await createReferralFixture();
    await postAndDeleteLinkedNote(fixture);

    expect((await postLinkedNote(fixture)).status).toBe(201);
  });

  it('does not reopen the referral again when repeated after a new note', async () => {
    const fixture = await createReferralFixture();
    const deletedNote = await postAndDeleteLinkedNote(fixture);
    await postLinkedNote(fixture);

    await fixture.receiver.api.delete(`/thanks/${deletedNote.id}`).expect(204);

    expect((await getReferral(fixture)).status).toBe('closedWon');
  });
});

describe('a note to oneself', () => {
  it('is refused without a linked self referral', async () => {
    const member = await createMember();

    expect((await postThankYouNote(member, member)).status).toBe(400);
  });

  it('earns nothing, even after an edit', async () => {
    const { member, note } = await createSelfNoteFixture();

    await member.api.patch(`/thanks/${note.id}`).send({ amountInr: '400000' }).expect(200);

    expect(await getPoints(member)).toBe(10);
  });

  it.each([
    ['given', 1],
    ['received', 0],
  ])('is listed under %s %i time(s)', async (direction, expectedCount) => {
    const { member } = await createSelfNoteFixture();

    expect((await member.api.get('/thanks').query({ direction })).body.items).toHaveLength(expectedCount);
  });
});
