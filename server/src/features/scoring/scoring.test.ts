import { afterEach, describe, expect, it } from 'vitest';

import { createThankYouNoteFixture } from '../../../test/activityFixtures.js';
import { createMember, getDateFromToday, getPoints, grantPoints } from '../../../test/fixtures.js';
import { createReferralFixture, postReferral } from '../../../test/referralFixtures.js';

const superAdmin = await createMember({ role: 'superAdmin' });
const { body: defaults } = await superAdmin.api.get('/scoring');

const patchRule = (member, kind, changes) => member.api.patch(`/scoring/rules/${kind}`).send(changes);
const toTiers = (pointsByName) => Object.entries(pointsByName).map(([name, minPoints]) => ({ name, minPoints }));
const putTiers = (member, tiers) => member.api.put('/scoring/tiers').send({ tiers });

afterEach(async () => {
  await patchRule(superAdmin, 'referralGiven', { points: 10 }).expect(200);
  await patchRule(superAdmin, 'thankYouReceived', { unitInr: '10000' }).expect(200);
  await putTiers(superAdmin, defaults.tiers).expect(200);
});

describe('PATCH /scoring/rules/{kind}', () => {
  it.each(['member', 'president', 'vp', 'treasury'])('refuses a %s', async (role) => {
    expect((await patchRule(await createMember({ role }), 'referralGiven', { points: 99 })).status).toBe(403);
  });

  it('accepts a Super Admin whose membership has expired', async () => {
    const expiredAdmin = await createMember({ role: 'superAdmin', membershipExpiry: getDateFromToday({ days: -1 }) });

    expect((await patchRule(expiredAdmin, 'referralGiven', { points: 12 })).status).toBe(200);
  });

  it('applies to new activity only', async () => {
    const { giver, receiver } = await createReferralFixture();

    await patchRule(superAdmin, 'referralGiven', { points: 15 });
    await postReferral(giver, receiver);

    expect(await getPoints(giver)).toBe(10 + 15);
  });

  it('leaves an edit to be scored under the record’s first rule', async () => {
    const { author, recipient, note } = await createThankYouNoteFixture({ amountInr: '20000' });
    await patchRule(superAdmin, 'thankYouReceived', { unitInr: '1000' }).expect(200);

    await author.api.patch(`/thanks/${note.id}`).send({ amountInr: '30000' });

    expect(await getPoints(recipient)).toBe(3);
  });

  it.each([
    ['referralGiven', { points: -1 }],
    ['referralGiven', { points: 2.5 }],
    ['referralGiven', { maxPoints: 5 }],
    ['thankYouReceived', { unitInr: '0' }],
    ['unknownKind', { points: 1 }],
  ])('refuses %s with %j', async (kind, changes) => {
    expect((await patchRule(superAdmin, kind, changes)).status).toBe(400);
  });
});

describe('PUT /scoring/tiers', () => {
  it.each(['member', 'president', 'vp', 'treasury'])('refuses a %s', async (role) => {
    expect((await putTiers(await createMember({ role }), defaults.tiers)).status).toBe(403);
  });

  it('moves members to the new tiers at once, in whatever order they are sent', async () => {
    const member = await createMember();
    await grantPoints(member, 180);

    await putTiers(superAdmin, toTiers({ Banyan: 400, Seed: 0, Sapling: 150 }));

    const { body } = await member.api.get('/leaderboard');
    expect(body.currentMember).toMatchObject({ tier: 'Sapling', nextTier: 'Banyan', pointsToNextTier: 220 });
  });

  it.each([
    [{}, 'tiers'],
    [{ Bronze: 10, Silver: 200 }, 'tiers'],
    [{ Bronze: 0, bronze: 200 }, 'tiers.1.name'],
    [{ Bronze: 0, ' ': 200 }, 'tiers.1.name'],
    [{ Bronze: 0, Silver: 200, Gold: 200 }, 'tiers.2.minPoints'],
  ])('refuses %j with an error on %s', async (pointsByName, field) => {
    const { body } = await putTiers(superAdmin, toTiers(pointsByName)).expect(400);

    expect(Object.keys(body.fields)).toEqual([field]);
  });

  it('accepts concurrent replacements one after the other', async () => {
    const responses = await Promise.all(
      [100, 200, 300, 400].map((minPoints) => putTiers(superAdmin, toTiers({ Seed: 0, Sapling: minPoints }))),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  });
});

describe('GET /score-events', () => {
  it('names the record and its other party', async () => {
    const { giver, referral } = await createReferralFixture();

    expect((await giver.api.get('/score-events')).body.items).toMatchObject([
      { kind: 'referralGiven', sourceId: referral.id, points: 10, counterpart: { fullName: 'Bala Receiver' } },
    ]);
  });

  it('leaves out the points that the other party earned', async () => {
    const { receiver } = await createReferralFixture();

    expect((await receiver.api.get('/score-events')).body.items).toEqual([]);
  });

  it('pages through every event, newest first', async () => {
    const member = await createMember();
    const ages = Array.from({ length: 32 }, (_, index) => index);
    for (const age of ages) await grantPoints(member, age, getDateFromToday({ days: -age }));

    const { body: firstPage } = await member.api.get('/score-events');
    const { body: lastPage } = await member.api.get('/score-events').query({ cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...lastPage.items].map(({ points }) => points)).toEqual(ages);
  });
});
