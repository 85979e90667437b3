import { describe, expect, it } from 'vitest';

import { listLeaderAccessCases } from '../../../test/accessCases.js';
import { backdateRow, createChapterMembers, createMember, getDateFromToday } from '../../../test/fixtures.js';
import { createInductionFixture, postInduction, postInductionDecision } from '../../../test/inductionFixtures.js';
import { PRIVILEGE_ERROR, queryAsMember } from '../../../test/testServer.js';

const PENDING_INVITE = { authId: null, isPendingApproval: true };

function insertInduction(author, newMember, { inductedBy = author, date = getDateFromToday() } = {}) {
  return queryAsMember(
    author,
    `insert into inductions (id, chapter_id, created_by, new_member_id, inducted_by_member_id, date)
     values (gen_random_uuid(), $1, $2, $3, $4, $5) returning id`,
    [author.chapterId, author.id, newMember.id, inductedBy.id, date],
  );
}

describe.each([
  ['POST /inductions/{id}/approve', (member, induction) => postInductionDecision(member, induction, 'approve')],
  ['POST /inductions/{id}/reject', (member, induction) => postInductionDecision(member, induction, 'reject')],
])('%s', (_description, sendRequest) => {
  it.each(listLeaderAccessCases(404))(
    'answers a %s with %i in their own chapter and %i in another',
    async (role, ownStatus, otherStatus) => {
      const [caller, colleague] = await createChapterMembers({ role }, {});
      const { body: ownInduction } = await postInduction(colleague);
      const { body: otherInduction } = await postInduction(await createMember());

      await sendRequest(caller, ownInduction).expect(ownStatus);
      await sendRequest(caller, otherInduction).expect(otherStatus);
    },
  );
});

describe('GET /inductions/pending', () => {
  it.each(listLeaderAccessCases(403))(
    'answers a %s with %i in their own chapter and %i in another',
    async (role, ownStatus, otherStatus) => {
      const [caller, stranger] = [await createMember({ role }), await createMember()];

      await caller.api.get('/inductions/pending').expect(ownStatus);
      await caller.api.get('/inductions/pending').query({ chapterId: stranger.chapterId }).expect(otherStatus);
    },
  );

  it('lists only the chapter’s undecided inductions', async () => {
    const [superAdmin, member] = await createChapterMembers({ role: 'superAdmin' }, {});
    const { body: pendingInduction } = await postInduction(member);
    await postInductionDecision(superAdmin, (await postInduction(member)).body, 'approve');
    await postInduction(await createMember());

    expect((await superAdmin.api.get('/inductions/pending')).body.inductions).toMatchObject([
      { id: pendingInduction.id },
    ]);
  });
});

describe('direct SQL on inductions', () => {
  it('shows none to another member of the chapter, or to another chapter’s leader', async () => {
    const { member } = await createInductionFixture();
    const readers = [await createMember({ chapterId: member.chapterId }), await createMember({ role: 'president' })];

    for (const reader of readers) expect((await queryAsMember(reader, 'select * from inductions')).rows).toEqual([]);
  });

  it('accepts a member’s own induction of a pending invite', async () => {
    const [member, invite] = await createChapterMembers({}, PENDING_INVITE);

    expect((await insertInduction(member, invite)).rows).toHaveLength(1);
  });

  it('refuses a member who credits someone else', async () => {
    const [member, invite, other] = await createChapterMembers({}, PENDING_INVITE, {});

    await expect(insertInduction(member, invite, { inductedBy: other })).rejects.toMatchObject(PRIVILEGE_ERROR);
  });

  it.each([
    ['of an existing member', {}, {}, {}],
    ['by an expired member', { membershipExpiry: '2020-01-01' }, PENDING_INVITE, {}],
    ['with a future date', {}, PENDING_INVITE, { date: getDateFromToday({ days: 2 }) }],
  ])('refuses an induction %s', async (_description, authorOverrides, newMemberOverrides, options) => {
    const [member, newMember] = await createChapterMembers(authorOverrides, newMemberOverrides);

    await expect(insertInduction(member, newMember, options)).rejects.toMatchObject(PRIVILEGE_ERROR);
  });

  it.each(['inducted_by_member_id = new_member_id', 'created_at = now()', 'rejected_at = null'])(
    'refuses the author setting %s',
    async (assignment) => {
      const { member } = await createInductionFixture();

      await expect(queryAsMember(member, `update inductions set ${assignment}`)).rejects.toMatchObject(PRIVILEGE_ERROR);
    },
  );

  it('updates nothing after 7 days', async () => {
    const { member, induction } = await createInductionFixture();
    await backdateRow('inductions', induction.id, '8 days');

    expect((await queryAsMember(member, 'update inductions set deleted_at = now() returning id')).rows).toEqual([]);
  });

  it('does not let the inducting member approve the invite', async () => {
    const { member, induction } = await createInductionFixture();
    const statement = 'update members set is_pending_approval = false where id = $1 returning id';

    expect((await queryAsMember(member, statement, [induction.newMemberId])).rows).toEqual([]);
  });
});
