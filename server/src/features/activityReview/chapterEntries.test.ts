import { describe, expect, it } from 'vitest';

import { postLinkedNote, postOneToOne, postThankYouNote, postVoid } from '../../../test/activityFixtures.js';
import { createChapterMembers, createMember, getDateFromToday } from '../../../test/fixtures.js';
import { postInduction, postInductionDecision } from '../../../test/inductionFixtures.js';
import { patchMember } from '../../../test/memberAdminFixtures.js';
import { beginTransaction, waitUntilBlocking } from '../../../test/openTransaction.js';
import { createReferralFixture, postReferral, putReferralStatus } from '../../../test/referralFixtures.js';
import { dependencies, PRIVILEGE_ERROR, queryAsMember } from '../../../test/testServer.js';

const yesterday = getDateFromToday({ days: -1 });

async function listEntries(relationName, member) {
  const query = `select * from ${relationName} where $1 in (member_id, counterpart_id) order by record_id, kind, is_author`;
  return (await dependencies.pool.query(query, [member.id])).rows;
}

async function expectEntriesToMatchRecords({ giver }) {
  expect(await listEntries('all_chapter_entries', giver)).toEqual(await listEntries('chapter_entry_sources', giver));
}

async function listRecordIds(reader, chapterId) {
  const { body } = await reader.api.get('/activity-records').query({ chapterId }).expect(200);
  return body.items.map(({ id }) => id);
}

/** One record of each kind by `giver`. `receiver` is in another chapter. */
async function createRecordsFixture() {
  const [leader, giver] = await createChapterMembers({ role: 'president' }, {});
  const receiver = await createMember();
  return {
    leader,
    giver,
    receiver,
    referral: (await postReferral(giver, receiver).expect(201)).body,
    note: (await postThankYouNote(giver, receiver).expect(201)).body,
    oneToOne: (await postOneToOne(giver, receiver).expect(201)).body,
    induction: (await postInduction(giver).expect(201)).body,
  };
}

const CHANGES = {
  'a referral is won': ({ receiver, referral }) => putReferralStatus(receiver, referral, 'closedWon'),
  'a note closes a referral': postLinkedNote,
  'a referral is deleted': ({ giver, referral }) => giver.api.delete(`/referrals/${referral.id}`),
  'a referral is voided': ({ leader, referral }) => postVoid(leader, referral),
  'a note’s amount changes': ({ giver, note }) => giver.api.patch(`/thanks/${note.id}`).send({ amountInr: '75' }),
  'a note is deleted': ({ giver, note }) => giver.api.delete(`/thanks/${note.id}`),
  'a note is voided': ({ leader, note }) => postVoid(leader, note),
  'a 1-to-1’s date changes': ({ giver, oneToOne }) =>
    giver.api.patch(`/one-to-ones/${oneToOne.id}`).send({ date: yesterday }),
  'a 1-to-1 is deleted': ({ giver, oneToOne }) => giver.api.delete(`/one-to-ones/${oneToOne.id}`),
  'a 1-to-1 with the id of a note is deleted': async ({ giver, leader, note }) => {
    await postOneToOne(giver, leader, { id: note.id }).expect(201);
    return giver.api.delete(`/one-to-ones/${note.id}`);
  },
  'a 1-to-1 is voided': ({ leader, oneToOne }) => postVoid(leader, oneToOne),
  'an induction’s date changes': ({ giver, induction }) =>
    giver.api.patch(`/inductions/${induction.id}`).send({ date: yesterday }),
  'an induction is rejected': ({ leader, induction }) => postInductionDecision(leader, induction, 'reject'),
  'an induction is voided': ({ leader, induction }) => postVoid(leader, induction),
};

it.each(Object.entries(CHANGES))('the entries match the records after %s', async (_description, sendChange) => {
  const fixture = await createRecordsFixture();

  const response = await sendChange(fixture);

  expect(response.ok).toBe(true);
  await expectEntriesToMatchRecords(fixture);
});

describe('a move to another chapter', () => {
  it('takes the member’s records to that chapter’s review', async () => {
    const [superAdmin, giver, receiver] = [
      await createMember({ role: 'superAdmin' }),
      await createMember(),
      await createMember(),
    ];
    const { body: referral } = await postReferral(giver, receiver);

    await patchMember(superAdmin, giver, { chapterId: superAdmin.chapterId }).expect(200);

    expect(await listRecordIds(superAdmin, superAdmin.chapterId)).toEqual([referral.id]);
    expect(await listRecordIds(superAdmin, giver.chapterId)).toEqual([]);
  });

  it.each([
    ['a new record', ({ giver, receiver }) => postReferral(giver, receiver).expect(201)],
    ['an edit', (fixture) => CHANGES['a 1-to-1’s date changes'](fixture).expect(200)],
  ])('includes %s that arrives before the move commits', async (_description, sendWrite) => {
    const fixture = await createRecordsFixture();
    const { receiver, leader } = fixture;
    const client = await beginTransaction();
    await client.query('update members set chapter_id = $1 where id = $2', [leader.chapterId, receiver.id]);

    await Promise.all([sendWrite(fixture), waitUntilBlocking(client).then(() => client.query('commit'))]);

    await expectEntriesToMatchRecords(fixture);
  });
});

describe('direct SQL', () => {
  it('shows a plain member no chapter entry', async () => {
    const { giver } = await createReferralFixture();

    expect((await queryAsMember(giver, 'select * from chapter_entries')).rows).toEqual([]);
  });

  it('shows a leader only their own chapter’s entries', async () => {
    const { leader, giver } = await createRecordsFixture();

    const { rows } = await queryAsMember(leader, 'select distinct member_id from chapter_entries');

    expect(rows).toEqual([{ memberId: giver.id }]);
  });

  it.each(['all_chapter_entries', 'all_activity_entries', 'chapter_entry_sources'])(
    'refuses a leader’s read of %s',
    async (relationName) => {
      const leader = await createMember({ role: 'president' });

      await expect(queryAsMember(leader, `select * from ${relationName}`)).rejects.toMatchObject(PRIVILEGE_ERROR);
    },
  );
});
