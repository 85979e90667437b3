import { describe, expect, it } from 'vitest';

import { createThankYouNoteFixture, postThankYouNote } from '../../../test/activityFixtures.js';
import {
  backdateRow,
  createChapterMembers,
  createMember,
  expireMember,
  getDateFromToday,
  getPoints,
  listNotifications,
} from '../../../test/fixtures.js';
import { createThankYouNoteSchema } from './schemas.js';

const patchNote = (member, note, changes) => member.api.patch(`/thanks/${note.id}`).send(changes);
const deleteNote = (member, note) => member.api.delete(`/thanks/${note.id}`);
const listNotes = async (member, query) => (await member.api.get('/thanks').query(query).expect(200)).body.items;

describe('amountInr', () => {
  const { amountInr: amountInputSchema } = createThankYouNoteSchema.shape;

  it.each([
    ['250000', '250000.00'],
    ['250,000', '250000.00'],
    ['2,50,000', '250000.00'],
    ['Rs. 2,50,000.50', '250000.50'],
    ['₹1,500/-', '1500.00'],
    ['0.01', '0.01'],
    ['10,00,00,000', '100000000.00'],
  ])('reads %s as %s', (text, expected) => {
    expect(amountInputSchema.parse(text)).toBe(expected);
  });

  it.each(['', '0', '-5', '100.999', '100000000.01', '2,50', '1e5', '2.5 lakh', 2500.5])('refuses %j', (value) => {
    expect(amountInputSchema.safeParse(value).success).toBe(false);
  });
});

describe('POST /thanks', () => {
  it.each([
    ['9,999.99', 0],
    ['10000', 1],
    ['19,999', 1],
    ['Rs. 2,50,000.50', 25],
    ['10,00,00,000', 50],
  ])('scores %s as %i points for the recipient alone', async (amountInr, expectedPoints) => {
    const { author, recipient } = await createThankYouNoteFixture({ amountInr });

    expect([await getPoints(recipient), await getPoints(author)]).toEqual([expectedPoints, 0]);
  });

  it.each(['', undefined])('accepts %j as the note', async (text) => {
    const { note } = await createThankYouNoteFixture({ note: text });

    expect(note.note).toBe('');
  });

  it('notifies the recipient', async () => {
    const { author, recipient, note } = await createThankYouNoteFixture();

    expect(await listNotifications(recipient)).toMatchObject([
      { kind: 'thankYouReceived', actorId: author.id, targetId: note.id },
    ]);
  });

  it('thanks an expired member of another chapter', async () => {
    const [author, recipient] = [await createMember(), await createMember()];
    await expireMember(recipient);

    expect((await postThankYouNote(author, recipient)).status).toBe(201);
  });

  it('refuses an expired author', async () => {
    const [author, recipient] = await createChapterMembers({}, {});
    await expireMember(author);

    expect((await postThankYouNote(author, recipient)).body.code).toBe('membershipExpired');
  });

  it('refuses a recipient whose access is revoked', async () => {
    const [author, recipient] = await createChapterMembers({}, { accessRevokedAt: new Date().toISOString() });

    expect((await postThankYouNote(author, recipient)).body.fields).toHaveProperty('toMemberId');
  });

  it('clamps occurredOn to the last 30 days', async () => {
    const { note } = await createThankYouNoteFixture({ occurredOn: getDateFromToday({ days: -90 }) });

    expect(note.occurredOn).toBe(getDateFromToday({ days: -30 }));
  });

  it('does not recreate a deleted note for a replayed id', async () => {
    const { author, recipient, note } = await createThankYouNoteFixture();
    await deleteNote(author, note);

    await postThankYouNote(author, recipient, { id: note.id }).expect(201);

    expect(await listNotes(author, { direction: 'given' })).toEqual([]);
  });

  it('refuses the id of another author’s note', async () => {
    const { author, recipient, note } = await createThankYouNoteFixture();

    expect((await postThankYouNote(recipient, author, { id: note.id })).body.code).toBe('idInUse');
  });
});

describe('GET /thanks', () => {
  it('lists a note as given for its author and as received for its recipient', async () => {
    const { author, recipient, note } = await createThankYouNoteFixture();

    expect(await listNotes(author, { direction: 'given', period: '6m' })).toEqual([note]);
    expect(await listNotes(recipient, { direction: 'received' })).toEqual([note]);
    expect(await listNotes(recipient, { direction: 'given' })).toEqual([]);
  });
});

describe('changing a note', () => {
  it('scores an amount that is corrected from below the unit', async () => {
    const { author, recipient, note } = await createThankYouNoteFixture({ amountInr: '2500' });

    const { body } = await patchNote(author, note, { amountInr: '2,50,000' });

    expect([body.points, await getPoints(recipient)]).toEqual([25, 25]);
  });

  it('refuses another recipient', async () => {
    const { author, note } = await createThankYouNoteFixture();

    expect((await patchNote(author, note, { toMemberId: author.id })).status).toBe(400);
  });

  it('reverses the points on deletion', async () => {
    const { author, recipient, note } = await createThankYouNoteFixture();

    await deleteNote(author, note).expect(204);

    expect(await getPoints(recipient)).toBe(0);
  });

  describe.each([
    ['an edit', (member, note) => patchNote(member, note, { amountInr: '500000' })],
    ['a deletion', deleteNote],
  ])('%s', (_description, changeNote) => {
    it('is refused from the recipient', async () => {
      const { recipient, note } = await createThankYouNoteFixture();

      expect((await changeNote(recipient, note)).status).toBe(403);
    });

    it('is refused after 7 days', async () => {
      const { author, note } = await createThankYouNoteFixture();
      await backdateRow('thankYouNotes', note.id, '7 days 1 minute');

      expect((await changeNote(author, note)).body.code).toBe('recordLocked');
    });
  });
});
