import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';

import { findTablesContaining } from '../../../test/databaseScan.js';
import { createChapterMembers, createMember, getDateFromToday } from '../../../test/fixtures.js';
import { postReferral } from '../../../test/referralFixtures.js';
import { createClient } from '../../../test/testServer.js';

const DETAILS = { fullName: 'Zarina Quettawala', email: 'zq.private@example.com', phone: '+919812345678' };
const MENTION = `Ask ZARINA  Quettawala on 098123 45678 or ${DETAILS.email} today`;
const TESTIMONIAL_TEXT = 'Reliable, prompt and a pleasure to work with.';

const postRecord = async (member, path, body) =>
  (
    await member.api
      .post(path)
      .send({ id: randomUUID(), ...body })
      .expect(201)
  ).body;
const getMetrics = async (member) => (await member.api.get('/metrics?period=lifetime')).body;

/** Gives the member every kind of data, in both directions, and has others mention them. */
async function createHistory(member, partner, president) {
  const today = getDateFromToday();
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();
  const { body: image } = await member.api.post('/images').attach('file', photo, 'photo.jpg').expect(201);
  await member.api.patch(`/members/${member.id}`).send({ photoUrl: image.imageUrl }).expect(200);
  await president.api
    .patch(`/members/${member.id}`)
    .send({ fullName: DETAILS.fullName, phone: DETAILS.phone })
    .expect(200);
  await member.api.put('/push-tokens').send({ token: 'erased-push-token', platform: 'ios' }).expect(204);
  await createClient().post('/auth/code').send({ email: DETAILS.email }).expect(204);

  const contact = { contactName: DETAILS.fullName, contactInfo: DETAILS.phone };
  const { body: referral } = await postReferral(member, partner, { ...contact, need: 'Authored need' }).expect(201);
  await postReferral(await createMember(), await createMember(), {
    ...contact,
    contactInfo: DETAILS.email,
    need: MENTION,
  }).expect(201);
  await postReferral(partner, president, { ...contact, contactInfo: 'office@example.com' }).expect(201);
  const note = await postRecord(partner, '/thanks', {
    toMemberId: member.id,
    referralId: referral.id,
    amountInr: '250000',
    note: MENTION,
  });
  await postRecord(member, '/thanks', { toMemberId: partner.id, amountInr: '90000', note: 'Authored note' });
  await postRecord(member, '/one-to-ones', {
    withMemberId: partner.id,
    date: today,
    mode: 'virtual',
    topics: 'Authored topics',
  });
  await postRecord(member, '/testimonials', { aboutMemberId: partner.id, text: TESTIMONIAL_TEXT });
  await postRecord(partner, '/testimonials', { aboutMemberId: member.id, text: TESTIMONIAL_TEXT });
  await postRecord(president, '/highlights', {
    chapterId: member.chapterId,
    title: DETAILS.fullName,
    caption: MENTION,
    startsOn: today,
    endsOn: today,
    active: true,
  });
  return { note, photoUrl: image.imageUrl };
}

describe('after a completed deletion', () => {
  let fixture;

  beforeAll(async () => {
    const [member, partner, president] = await createChapterMembers(
      { email: DETAILS.email },
      {},
      { role: 'president' },
    );
    const history = await createHistory(member, partner, president);
    fixture = { ...history, member, partner, president, partnerMetrics: await getMetrics(partner) };
    const request = await postRecord(member, '/deletion-requests', {});
    await president.api.post(`/deletion-requests/${request.id}/complete`).expect(200);
  });

  it.each([
    'Zarina',
    'Quettawala',
    'zq.private',
    '9812345678',
    '98123 45678',
    'Authored',
    TESTIMONIAL_TEXT,
    'erased-push-token',
  ])('no table holds "%s"', async (text) => {
    expect(await findTablesContaining(text)).toEqual([]);
  });

  it('the photo is gone', async () => {
    expect((await createClient().get(fixture.photoUrl)).status).toBe(404);
  });

  it('another member’s totals are unchanged', async () => {
    expect(await getMetrics(fixture.partner)).toEqual({ ...fixture.partnerMetrics, points: 29 });
  });

  it('a record keeps its amount and the rest of its text, under "Former member"', async () => {
    const { body } = await fixture.partner.api.get(`/thanks/${fixture.note.id}`);

    expect(body).toMatchObject({
      amountInr: '250000.00',
      note: 'Ask … on … or … today',
      toMember: { fullName: 'Former member' },
    });
  });

  it('the email can be invited again', async () => {
    const { president } = fixture;

    const invite = await postRecord(president, '/members', {
      chapterId: president.chapterId,
      fullName: 'New Member',
      email: DETAILS.email,
    });

    expect(invite.status).toBe('invited');
  });
});
