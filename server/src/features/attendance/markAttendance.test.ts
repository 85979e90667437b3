import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createChapterMembers, createMember, getDateFromToday, getPoints } from '../../../test/fixtures.js';
import {
  addMeeting,
  createRollCallFixture,
  createScheduleFixture,
  patchMarks,
  patchMeeting,
} from '../../../test/meetingFixtures.js';
import { dependencies } from '../../../test/testServer.js';
import { runMemberTransaction } from '../../database/transactions.js';
import { findUnmarkedMeeting } from './service.js';

const REST_PRESENT = { markRestPresent: true };

async function getMarks({ api, chapterId }, meeting) {
  const { body } = await api.get('/attendance/roll-call').query({ chapterId, meetingId: meeting.id }).expect(200);
  return body.meetings[0].marks;
}

describe('PATCH /attendance/{meetingId}', () => {
  it.each([
    [['present'], 2],
    [['present', 'present'], 2],
    [['absent', 'present'], 2],
    [['present', 'absent'], 0],
    [['present', 'substitute'], 0],
    [['present', 'excused'], 0],
    [['present', null], 0],
  ])('after the marks %j leaves the member with %i points', async (marks, expectedPoints) => {
    const { leader, member, meeting } = await createRollCallFixture();

    for (const mark of marks) await patchMarks(leader, meeting, [[member, mark]]).expect(204);

    expect(await getPoints(member)).toBe(expectedPoints);
  });

  it('clears a mark that is set to null', async () => {
    const { leader, member, meeting } = await createRollCallFixture();
    await patchMarks(leader, meeting, [[member, 'absent']]).expect(204);

    await patchMarks(leader, meeting, [[member, null]]).expect(204);

    expect(await getMarks(leader, meeting)).toEqual({});
  });

  it('keeps both halves when two leaders each mark half the room at once', async () => {
    const members = await createChapterMembers({ role: 'president' }, { role: 'vp' }, ...Array(8).fill({}));
    const [president, vp] = members;
    const meeting = await addMeeting(president, 0);
    const marks = members.map((member, index) => [member, index % 3 ? 'present' : 'absent']);

    await Promise.all([patchMarks(president, meeting, marks.slice(0, 5)), patchMarks(vp, meeting, marks.slice(5))]);

    expect(await getMarks(president, meeting)).toEqual(Object.fromEntries(marks.map(([{ id }, mark]) => [id, mark])));
  });

  it('does not apply a replayed change over another leader’s correction', async () => {
    const { leader, member, otherMember, meeting } = await createRollCallFixture();
    const vp = await createMember({ chapterId: leader.chapterId, role: 'vp' });
    const marks = [member, otherMember].map(({ id }) => ({ id: randomUUID(), memberId: id, mark: 'absent' }));
    await patchMarks(leader, meeting, [], { marks: marks.slice(0, 1) });
    await patchMarks(vp, meeting, [[member, 'present']]);

    await patchMarks(leader, meeting, [], { marks }).expect(204);

    expect(await getMarks(leader, meeting)).toEqual({ [member.id]: 'present', [otherMember.id]: 'absent' });
  });

  it('applies markRestPresent to unmarked members only', async () => {
    const { leader, member, otherMember, meeting } = await createRollCallFixture();
    await patchMarks(leader, meeting, [[member, 'absent']]);

    await patchMarks(leader, meeting, [[otherMember, 'excused']], REST_PRESENT).expect(204);

    const expectedMarks = { [leader.id]: 'present', [member.id]: 'absent', [otherMember.id]: 'excused' };
    expect(await getMarks(leader, meeting)).toEqual(expectedMarks);
  });

  it.each([
    ['is invited', 2, { authId: null }],
    ['joined after the meeting', 0, { joinedOn: getDateFromToday() }],
    ['had expired', 0, { membershipExpiry: getDateFromToday({ days: -2 }) }],
    ['has lost access', 0, { accessRevokedAt: new Date() }],
    ['awaits approval', 0, { authId: null, isPendingApproval: true }],
  ])('with markRestPresent gives a member who %s %i points', async (_description, expectedPoints, overrides) => {
    const [leader, member] = await createChapterMembers({ role: 'president' }, overrides);

    await patchMarks(leader, await addMeeting(leader, -1), [], REST_PRESENT).expect(204);

    expect(await getPoints(member)).toBe(expectedPoints);
  });

  it('refuses a future meeting', async () => {
    const { leader, member, meeting } = await createScheduleFixture(1);

    const { body } = await patchMarks(leader, meeting, [[member, 'present']]);

    expect(body.code).toBe('meetingInFuture');
  });

  it('refuses a cancelled meeting', async () => {
    const { leader, member, meeting } = await createRollCallFixture();
    await patchMeeting(leader, meeting, { kind: 'cancelled' });

    const { body } = await patchMarks(leader, meeting, [[member, 'present']]);

    expect(body.code).toBe('meetingCancelled');
  });

  it('refuses a member of another chapter and saves nothing', async () => {
    const { leader, meeting } = await createRollCallFixture();

    await patchMarks(leader, meeting, [[await createMember(), 'present']], REST_PRESENT).expect(400);

    expect(await getMarks(leader, meeting)).toEqual({});
  });

  it('refuses an invite that awaits approval', async () => {
    const [leader, invite] = await createChapterMembers(
      { role: 'president' },
      { authId: null, isPendingApproval: true },
    );

    await patchMarks(leader, await addMeeting(leader, 0), [[invite, 'present']]).expect(400);
  });

  it('refuses two marks for one member', async () => {
    const { leader, member, meeting } = await createRollCallFixture();
    const marks = ['present', 'absent'].map((mark) => [member, mark]);

    const { body } = await patchMarks(leader, meeting, marks).expect(400);

    expect(body.message).toBe('Mark each member once');
  });
});

describe('GET /attendance/roll-call', () => {
  it('returns the last meeting and the coming ones', async () => {
    const { leader, chapterId, meetings } = await createScheduleFixture();
    await addMeeting(leader, -12);
    const lastMeeting = await addMeeting(leader, -5);

    const { body } = await leader.api.get('/attendance/roll-call').query({ chapterId });

    expect(body.meetings).toMatchObject([lastMeeting, ...meetings]);
  });
});

describe('findUnmarkedMeeting', () => {
  const findAsLeader = (leader) =>
    runMemberTransaction(dependencies.pool, leader.id, (context) => findUnmarkedMeeting(context, leader.chapterId));

  it('returns the latest meeting while it is partly marked', async () => {
    const { leader, member, meeting } = await createRollCallFixture();

    await patchMarks(leader, meeting, [[member, 'present']]);

    expect(await findAsLeader(leader)).toMatchObject({ id: meeting.id, unmarkedCount: 2 });
  });

  it('returns nothing once everyone is marked', async () => {
    const { leader, meeting } = await createRollCallFixture();

    await patchMarks(leader, meeting, [], REST_PRESENT);

    expect(await findAsLeader(leader)).toBeUndefined();
  });
});
