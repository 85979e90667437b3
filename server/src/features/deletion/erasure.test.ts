import { beforeAll, describe, expect, it } from 'vitest';

import { postOneToOne, postThankYouNote, postVoid } from '../../../test/activityFixtures.js';
import { postCodeRequest } from '../../../test/authFixtures.js';
import { findTablesContaining } from '../../../test/databaseScan.js';
import { postCompletion, postDeletionRequest } from '../../../test/deletionFixtures.js';
import { createChapterMembers, createMember } from '../../../test/fixtures.js';
import { postHighlight, uploadPlainImage } from '../../../test/highlightFixtures.js';
import { createLeaderFixture, patchMember, postMember } from '../../../test/memberAdminFixtures.js';
import { postReferral } from '../../../test/referralFixtures.js';
import { postTestimonial, TESTIMONIAL_TEXT } from '../../../test/testimonialFixtures.js';
import { createClient, database } from '../../../test/testServer.js';

const EARLIER_DETAILS = { fullName: 'Zarina Maidenname', phone: '+919876500001' };
const DETAILS = { fullName: 'Zarina Quettawala', email: 'zq.private@example.com', phone: '+919812345678' };
const MENTION = `Ask ZARINA  Quettawala on 098123 45678 or ${DETAILS.email} today`;

const getMetrics = async (member) => (await member.api.get('/metrics?period=lifetime')).body;

async function completeDeletion(leader, member) {
  const { body: request } = await postDeletionRequest(member).expect(201);
  await postCompletion(leader, request).expect(200);
}

async function createOwnContent(member, partner) {
  const earlierContact = { contactName: EARLIER_DETAILS.fullName, contactInfo: EARLIER_DETAILS.phone };
  await postReferral(member, partner, { ...earlierContact, need: 'Authored need' }).expect(201);
  await patchMember(member, member, { ...DETAILS, photoUrl: (await uploadPlainImage(member)).imageUrl }).expect(200);
  await uploadPlainImage(member);
  await member.api.put('/push-tokens').send({ token: 'erased-push-token', platform: 'ios' }).expect(204);
  await postCodeRequest(member).expect(204);
  await postReferral(member, partner, { type: 'outside', contactName: `${DETAILS.fullName}’s brother` }).expect(201);
  await postThankYouNote(member, partner, { amountInr: '90000', note: 'Authored note' }).expect(201);
  await postOneToOne(member, partner, { topics: 'Authored topics' }).expect(201);
  await postTestimonial(member, partner).expect(201);
  await postHighlight(member, { title: 'Authored', imageUrl: (await uploadPlainImage(member)).imageUrl }).expect(201);
}

/** `partner` is in another chapter, and `stranger` has nothing in common with the member. */
async function createMentions({ member, partner, president, stranger }) {
  const contact = { contactName: DETAILS.fullName, contactInfo: DETAILS.email, need: MENTION };
  await postReferral(stranger, partner, contact).expect(201);
  await postReferral(partner, president, { ...contact, contactInfo: 'office@example.com' }).expect(201);
  await postTestimonial(partner, member).expect(201);
  await postThankYouNote(partner, member, { note: MENTION }).expect(201);
  await postVoid(president, (await postReferral(partner, member)).body, MENTION).expect(200);
  await postVoid(member, (await postReferral(partner, president)).body, 'Authored reason').expect(200);
  await postThankYouNote(president, stranger, { note: MENTION }).expect(201);
  await postOneToOne(partner, stranger, { topics: MENTION }).expect(201);
  await postTestimonial(president, stranger, { text: `Ask ${DETAILS.fullName}` }).expect(201);
  await postHighlight(president, { title: DETAILS.fullName, caption: MENTION }).expect(201);
}

describe('after the deletion of a member with every kind of data', () => {
  let member;
  let partner;
  let expectedMetrics;

  beforeAll(async () => {
    member = await createMember({ ...DETAILS, ...EARLIER_DETAILS, role: 'vp' });
    const president = await createMember({ chapterId: member.chapterId, role: 'president' });
    partner = await createMember();
    await createOwnContent(member, partner);
    await createMentions({ member, partner, president, stranger: await createMember() });
    expectedMetrics = await getMetrics(partner);
    await completeDeletion(president, member);
  });

  it.each([
    'Zarina',
    'Quettawala',
    'Maidenname',
    'zq.private',
    '9812345678',
    '98123 45678',
    '9876500001',
    'Authored',
    TESTIMONIAL_TEXT,
    'erased-push-token',
  ])('no table holds "%s"', async (text) => {
    expect(await findTablesContaining(text)).toEqual([]);
  });

  it('no image of theirs remains, whether it was in use or not', async () => {
    const images = database.selectFrom('images').select('id').where('uploadedBy', '=', member.id);

    expect(await images.execute()).toEqual([]);
  });

  it('another member’s totals are unchanged', async () => {
    expect(await getMetrics(partner)).toEqual({ ...expectedMetrics, points: 34 });
  });

  it('a record keeps its amount and the rest of its text, under "Former member"', async () => {
    const { body } = await partner.api.get('/thanks?direction=given');

    expect(body.items).toMatchObject([
      { amountInr: '250000.00', note: 'Ask … on … or … today', toMember: { fullName: 'Former member' } },
    ]);
  });
});

describe('a deletion', () => {
  it('lets the email be invited again', async () => {
    const { leader, member } = await createLeaderFixture();

    await completeDeletion(leader, member);

    await postMember(leader, { email: member.email }).expect(201);
  });

  it('keeps a photo that the member uploaded for someone else', async () => {
    const { leader, member } = await createLeaderFixture({ role: 'vp' });
    const { imageUrl } = await uploadPlainImage(member);
    await patchMember(member, leader, { photoUrl: imageUrl }).expect(200);

    await completeDeletion(leader, member);

    await createClient().get(imageUrl).expect(200);
  });

  it('keeps a one-word name in a record between other members', async () => {
    const [leader, member, other] = await createChapterMembers({ role: 'president' }, { fullName: 'Ravi' }, {});
    const { body: oneToOne } = await postOneToOne(leader, other, { topics: 'An introduction to Ravi Menon' });

    await completeDeletion(leader, member);

    await leader.api.get(`/one-to-ones/${oneToOne.id}`).expect(200, oneToOne);
  });
});
