import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createOneToOneFixture, postOneToOne } from '../../../test/activityFixtures.js';
import {
  backdateRow,
  createChapter,
  createChapterMembers,
  createMember,
  expireMember,
  getDateFromToday,
  getPoints,
  listNotifications,
} from '../../../test/fixtures.js';
import { database } from '../../../test/testServer.js';

const patchOneToOne = (member, { id }, changes) => member.api.patch(`/one-to-ones/${id}`).send(changes);
const deleteOneToOne = (member, { id }) => member.api.delete(`/one-to-ones/${id}`);

describe('POST /one-to-ones', () => {
  it('earns both members 5 points', async () => {
    const { author, partner } = await createOneToOneFixture();

    expect([await getPoints(author), await getPoints(partner)]).toEqual([5, 5]);
  });

  it('notifies the partner', async () => {
    const { author, partner, oneToOne } = await createOneToOneFixture();

    expect(await listNotifications(partner)).toMatchObject([
      { kind: 'oneToOneLogged', actorId: author.id, targetId: oneToOne.id },
    ]);
  });

  it.each([
    ['author', 'partner'],
    ['partner', 'author'],
  ])('refuses the same pair and date from the %s', async (sender, other) => {
    const fixture = await createOneToOneFixture();

    const response = await postOneToOne(fixture[sender], fixture[other]);

    expect(response).toMatchObject({ status: 409, body: { code: 'duplicateOneToOne' } });
  });

  it('scores and notifies once for twenty concurrent replays', async () => {
    const [author, partner] = await createChapterMembers({}, {});
    const id = randomUUID();

    await Promise.all(Array.from({ length: 20 }, () => postOneToOne(author, partner, { id }).expect(201)));

    expect(await getPoints(partner)).toBe(5);
    expect(await listNotifications(partner)).toHaveLength(1);
  });

  it('accepts the chapter’s today while the UTC date differs', async () => {
    const now = new Date();
    const timeZone = now.getUTCHours() >= 11 ? 'Etc/GMT-14' : 'Etc/GMT+12';
    const date = now.toLocaleDateString('en-CA', { timeZone });
    const author = await createMember({ chapterId: (await createChapter({ timeZone })).id });

    const { body } = await postOneToOne(author, await createMember(), { date });

    expect(date).not.toBe(now.toISOString().slice(0, 10));
    expect(body.date).toBe(date);
  });

  it('refuses the today of a chapter further east, which is still in the future', async () => {
    const date = new Date().toLocaleDateString('en-CA', { timeZone: 'Etc/GMT-14' });
    const author = await createMember({ chapterId: (await createChapter({ timeZone: 'Etc/GMT+12' })).id });

    expect((await postOneToOne(author, await createMember(), { date })).body.fields).toHaveProperty('date');
  });

  it.each([
    ['date', '2026-02-30'],
    ['mode', 'phone'],
    ['topics', '   '],
    ['topics', 'x'.repeat(1001)],
    ['withMemberId', randomUUID()],
  ])('refuses an invalid %s', async (field, value) => {
    const [author, partner] = await createChapterMembers({}, {});

    expect((await postOneToOne(author, partner, { [field]: value }).expect(400)).body.fields).toHaveProperty(field);
  });

  it('refuses a 1-to-1 with oneself', async () => {
    const member = await createMember();

    expect((await postOneToOne(member, member)).body.fields).toEqual({ withMemberId: 'Choose another member' });
  });

  it('accepts an invited member of the same chapter', async () => {
    const [author, invitedMember] = await createChapterMembers({}, { authId: null });

    expect((await postOneToOne(author, invitedMember)).status).toBe(201);
  });

  it('refuses an expired author with the expiry message', async () => {
    const [author, partner] = await createChapterMembers({}, {});
    await expireMember(author);

    const { body } = await postOneToOne(author, partner).expect(403);

    expect(body.message).toBe('Membership expired – contact your chapter');
  });
});

describe('PATCH /one-to-ones/{id}', () => {
  it('moves both members’ points to the new date', async () => {
    const { author, oneToOne } = await createOneToOneFixture();
    const date = getDateFromToday({ months: -8 });

    await patchOneToOne(author, oneToOne, { date }).expect(200);

    const events = database.selectFrom('scoreEvents').select('occurredOn').where('sourceId', '=', oneToOne.id);
    expect(await events.execute()).toEqual([{ occurredOn: date }, { occurredOn: date }]);
  });

  it('refuses a date on which the pair already has a 1-to-1', async () => {
    const { author, partner, oneToOne } = await createOneToOneFixture();
    const date = getDateFromToday({ days: -1 });
    await postOneToOne(partner, author, { date });

    expect((await patchOneToOne(author, oneToOne, { date })).status).toBe(409);
  });

  it.each([{ date: '2199-01-01' }, { withMemberId: randomUUID() }])('refuses change %#', async (changes) => {
    const { author, oneToOne } = await createOneToOneFixture();

    expect((await patchOneToOne(author, oneToOne, changes)).status).toBe(400);
  });

  it('counts the 7 days from the logging, not from the date', async () => {
    const { author, oneToOne } = await createOneToOneFixture({ date: getDateFromToday({ years: -1 }) });

    expect((await patchOneToOne(author, oneToOne, { topics: 'Pricing' })).body.topics).toBe('Pricing');
  });

  it('is refused after 7 days', async () => {
    const { author, oneToOne } = await createOneToOneFixture();
    await backdateRow('oneToOnes', oneToOne.id, '8 days');

    expect((await patchOneToOne(author, oneToOne, { topics: 'Pricing' })).body.code).toBe('recordLocked');
  });
});

describe('DELETE /one-to-ones/{id}', () => {
  it('reverses both members’ points', async () => {
    const { author, partner, oneToOne } = await createOneToOneFixture();

    await deleteOneToOne(author, oneToOne).expect(204);

    expect([await getPoints(author), await getPoints(partner)]).toEqual([0, 0]);
  });

  it('frees the date for a new 1-to-1', async () => {
    const { author, partner, oneToOne } = await createOneToOneFixture();
    await deleteOneToOne(author, oneToOne);

    expect((await postOneToOne(partner, author)).status).toBe(201);
  });

  it('refuses the partner', async () => {
    const { partner, oneToOne } = await createOneToOneFixture();

    expect((await deleteOneToOne(partner, oneToOne)).status).toBe(403);
  });
});
