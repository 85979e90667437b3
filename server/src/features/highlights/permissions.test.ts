import { describe, expect, it } from 'vitest';

import { createMember, getDateFromToday } from '../../../test/fixtures.js';
import { createHighlightFixture, postHighlight } from '../../../test/highlightFixtures.js';
import { PRIVILEGE_ERROR, queryAsMember } from '../../../test/testServer.js';

const INSERT_HIGHLIGHT = `
  insert into highlights (id, chapter_id, title, caption, starts_on, ends_on, active, created_by)
  values (gen_random_uuid(), $1, 'Title', '', current_date, current_date, true, $2)`;

describe.each([
  ['acceptance check 5: a plain member', (chapterId) => createMember({ chapterId })],
  ['a leader of another chapter', () => createMember({ role: 'president' })],
  [
    'an expired leader',
    (chapterId) => createMember({ chapterId, role: 'vp', membershipExpiry: getDateFromToday({ days: -1 }) }),
  ],
])('%s', (_description, createCaller) => {
  async function createFixture() {
    const { highlight } = await createHighlightFixture();
    return { highlight, caller: await createCaller(highlight.chapterId) };
  }

  it('gets a 403 from POST', async () => {
    const { highlight, caller } = await createFixture();

    expect((await postHighlight(caller, { chapterId: highlight.chapterId })).status).toBe(403);
  });

  it.each(['patch', 'delete'])('gets a 403 from %s', async (method) => {
    const { highlight, caller } = await createFixture();

    expect((await caller.api[method](`/highlights/${highlight.id}`).send({ active: false })).status).toBe(403);
  });

  it('is refused a direct SQL insert', async () => {
    const { highlight, caller } = await createFixture();

    const insert = queryAsMember(caller, INSERT_HIGHLIGHT, [highlight.chapterId, caller.id]);

    await expect(insert).rejects.toMatchObject(PRIVILEGE_ERROR);
  });

  it('changes no row with a direct SQL update', async () => {
    const { caller } = await createFixture();

    expect((await queryAsMember(caller, `update highlights set title = 'Changed'`)).numAffectedRows).toBe(0n);
  });
});

describe('a leader’s writes', () => {
  it.each(['president', 'vp', 'treasury'])('include a direct SQL insert by the %s', async (role) => {
    const leader = await createMember({ role });

    expect((await queryAsMember(leader, INSERT_HIGHLIGHT, [leader.chapterId, leader.id])).numAffectedRows).toBe(1n);
  });

  it('reach any chapter for a Super Admin', async () => {
    const { highlight } = await createHighlightFixture();
    const superAdmin = await createMember({ role: 'superAdmin' });

    expect((await superAdmin.api.patch(`/highlights/${highlight.id}`).send({ active: false })).status).toBe(200);
  });
});

describe('reading highlights', () => {
  it('is refused to a member for any state but live', async () => {
    const { member } = await createHighlightFixture();

    expect((await member.api.get('/highlights').query({ state: 'off' })).status).toBe(403);
  });

  it('is refused to a leader of another chapter', async () => {
    const { highlight } = await createHighlightFixture();
    const otherLeader = await createMember({ role: 'president' });

    expect((await otherLeader.api.get('/highlights').query({ chapterId: highlight.chapterId })).status).toBe(403);
  });

  it('shows a member’s direct SQL only their own chapter’s live ones', async () => {
    const { president, member, highlight } = await createHighlightFixture();
    await postHighlight(president, { active: false });
    await postHighlight(president, { startsOn: '2100-01-01', endsOn: '2100-01-01' });
    await createHighlightFixture();

    expect((await queryAsMember(member, 'select id from highlights')).rows).toEqual([{ id: highlight.id }]);
  });
});
