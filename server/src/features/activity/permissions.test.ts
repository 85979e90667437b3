import { describe, expect, it } from 'vitest';

import { postLinkedNote, postOneToOne, postThankYouNote } from '../../../test/activityFixtures.js';
import { backdateRow, createChapterMembers, createMember, expireMember } from '../../../test/fixtures.js';
import { createReferralFixture, putReferralStatus } from '../../../test/referralFixtures.js';
import { PRIVILEGE_ERROR, queryAsMember } from '../../../test/testServer.js';

const CHECK_VIOLATION = { code: '23514' };

const buildNoteInsert = (referralId = 'null') => `
  insert into thank_you_notes (id, from_member_id, to_member_id, referral_id, amount_inr, note, occurred_on)
  values (gen_random_uuid(), $1, $2, ${referralId}, 1000, 'Note', current_date)`;

const buildOneToOneInsert = (date = 'current_date - 5') => `
  insert into one_to_ones (id, from_member_id, with_member_id, date, mode, topics)
  values (gen_random_uuid(), $1, $2, ${date}, 'virtual', 'Topics')`;

describe.each([
  { table: 'thank_you_notes', postRecord: postThankYouNote, insert: buildNoteInsert(), partyColumn: 'to_member_id' },
  { table: 'one_to_ones', postRecord: postOneToOne, insert: buildOneToOneInsert(), partyColumn: 'with_member_id' },
])('direct SQL on $table', ({ table, postRecord, insert, partyColumn }) => {
  const softDelete = `update ${table} set deleted_at = now() returning id`;

  async function createFixture() {
    const [author, counterpart] = await createChapterMembers({}, {});
    const { body: record } = await postRecord(author, counterpart).expect(201);
    return { author, counterpart, record };
  }

  it('lets an active member insert and update their own record', async () => {
    const [author, counterpart] = await createChapterMembers({}, {});

    await queryAsMember(author, insert, [author.id, counterpart.id]);

    expect((await queryAsMember(author, softDelete)).rows).toHaveLength(1);
  });

  it.each(['member', 'president', 'superAdmin'])('shows no row to a %s who is not a party', async (role) => {
    const { author } = await createFixture();
    const reader = await createMember({ chapterId: author.chapterId, role });

    expect((await queryAsMember(reader, `select * from ${table}`)).rows).toEqual([]);
  });

  it('refuses an insert in another member’s name', async () => {
    const [member, other] = await createChapterMembers({}, {});

    await expect(queryAsMember(member, insert, [other.id, member.id])).rejects.toMatchObject(PRIVILEGE_ERROR);
  });

  it('refuses an insert by an expired member', async () => {
    const { author, counterpart } = await createFixture();
    await expireMember(author);

    await expect(queryAsMember(author, insert, [author.id, counterpart.id])).rejects.toMatchObject(PRIVILEGE_ERROR);
  });

  it('refuses the same member as both parties', async () => {
    const member = await createMember();

    await expect(queryAsMember(member, insert, [member.id, member.id])).rejects.toMatchObject(CHECK_VIOLATION);
  });

  it.each([
    `update ${table} set ${partyColumn} = from_member_id`,
    `update ${table} set created_at = now()`,
    `update ${table} set void_reason = 'Reason'`,
    `delete from ${table}`,
  ])('refuses the author’s "%s"', async (statement) => {
    const { author } = await createFixture();

    await expect(queryAsMember(author, statement)).rejects.toMatchObject(PRIVILEGE_ERROR);
  });

  it('lets the other party update no row', async () => {
    const { counterpart } = await createFixture();

    expect((await queryAsMember(counterpart, softDelete)).rows).toEqual([]);
  });

  it('lets the author update no row after 7 days', async () => {
    const { author, record } = await createFixture();
    await backdateRow(table, record.id, '8 days');

    expect((await queryAsMember(author, softDelete)).rows).toEqual([]);
  });

  it('lets the author restore no deleted row', async () => {
    const { author } = await createFixture();
    await queryAsMember(author, softDelete);

    expect((await queryAsMember(author, `update ${table} set deleted_at = null returning id`)).rows).toEqual([]);
  });
});

describe('a direct insert of a linked note', () => {
  const insertLinkedNote = (author, recipient, referral) =>
    queryAsMember(author, buildNoteInsert('$3'), [author.id, recipient.id, referral.id]);

  it('is refused from the giver', async () => {
    const { giver, receiver, referral } = await createReferralFixture();

    await expect(insertLinkedNote(giver, receiver, referral)).rejects.toMatchObject(PRIVILEGE_ERROR);
  });

  it('is refused on a lost referral', async () => {
    const { giver, receiver, referral } = await createReferralFixture();
    await putReferralStatus(receiver, referral, 'closedLost');

    await expect(insertLinkedNote(receiver, giver, referral)).rejects.toMatchObject(PRIVILEGE_ERROR);
  });

  it('is refused on a referral that has a note', async () => {
    const fixture = await createReferralFixture();
    await postLinkedNote(fixture);

    await expect(insertLinkedNote(fixture.receiver, fixture.giver, fixture.referral)).rejects.toMatchObject({
      constraint: 'thank_you_notes_one_per_referral',
    });
  });
});

it('refuses a direct insert of a future 1-to-1', async () => {
  const [author, partner] = await createChapterMembers({}, {});

  const insertion = queryAsMember(author, buildOneToOneInsert('current_date + 2'), [author.id, partner.id]);

  await expect(insertion).rejects.toMatchObject(PRIVILEGE_ERROR);
});
