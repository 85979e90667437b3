import { beforeAll, describe, expect, it } from 'vitest';

import { createMember, getDateFromToday } from '../../../test/fixtures.js';
import {
  addMeeting,
  createRollCallFixture,
  getReport,
  patchMarks,
  patchMeeting,
  postMeeting,
} from '../../../test/meetingFixtures.js';
import { PRIVILEGE_ERROR, queryAsMember } from '../../../test/testServer.js';

const EXPIRED = { membershipExpiry: getDateFromToday({ days: -1 }) };
const SCHEDULE_PATHS = ['/meetings', '/meetings/schedule'];
const ADMIN_PATHS = [
  '/attendance/roll-call',
  '/attendance/report',
  '/attendance/report/export',
  '/reports/chapter',
  '/reports/chapter/export',
];

describe('route access', () => {
  /** Returns "allowed" or "refused" when all of `requests` agree, and otherwise their statuses. */
  async function getOutcome(requests) {
    const statuses = [];
    for (const request of requests) statuses.push((await request).status);
    if (statuses.every((status) => status < 300)) return 'allowed';
    return statuses.every((status) => status === 403) ? 'refused' : statuses;
  }

  it.each([
    ['member', 'own', {}, 'allowed', 'refused', 'refused'],
    ['president', 'own', {}, 'allowed', 'allowed', 'allowed'],
    ['vp', 'own', {}, 'allowed', 'allowed', 'allowed'],
    ['treasury', 'own', {}, 'allowed', 'allowed', 'allowed'],
    ['treasury', 'own', EXPIRED, 'allowed', 'allowed', 'refused'],
    ['superAdmin', 'own', {}, 'allowed', 'allowed', 'allowed'],
    ['member', 'another', {}, 'refused', 'refused', 'refused'],
    ['president', 'another', {}, 'refused', 'refused', 'refused'],
    ['vp', 'another', {}, 'refused', 'refused', 'refused'],
    ['treasury', 'another', {}, 'refused', 'refused', 'refused'],
    ['superAdmin', 'another', EXPIRED, 'allowed', 'allowed', 'allowed'],
  ])('for a %s in %s chapter with %j', async (role, chapter, overrides, schedule, adminReads, adminWrites) => {
    const superAdmin = await createMember({ role: 'superAdmin' });
    const { chapterId } = superAdmin;
    const meeting = await addMeeting(superAdmin, -10);
    const caller = await createMember({ role, ...overrides, ...(chapter === 'own' && { chapterId }) });
    const defaults = { defaultWeekday: 1, defaultTime: '08:00', venue: '' };

    expect({
      schedule: await getOutcome(SCHEDULE_PATHS.map((path) => getReport(caller, path, { chapterId }))),
      adminReads: await getOutcome(ADMIN_PATHS.map((path) => getReport(caller, path, { chapterId }))),
      adminWrites: await getOutcome([
        caller.api.put(`/chapters/${chapterId}/meeting-defaults`).send(defaults),
        postMeeting(caller, { chapterId }),
        patchMarks(caller, meeting, [[superAdmin, 'present']]),
        patchMeeting(caller, meeting, { kind: 'cancelled' }),
      ]),
    }).toEqual({ schedule, adminReads, adminWrites });
  });
});

describe('direct SQL', () => {
  const INSERT_MARK = `insert into attendance values ($1, $2, 'present')`;
  const INSERT_MEETING = `insert into chapter_meetings (chapter_id, date, time) values ($1, current_date, '07:30')`;
  let fixture;

  beforeAll(async () => {
    const { leader, member, otherMember, meeting } = await createRollCallFixture();
    await patchMarks(leader, meeting, [[member, 'absent']]);
    await patchMarks(leader, meeting, [[leader, 'present']]);
    const expiredLeader = await createMember({ chapterId: leader.chapterId, role: 'vp', ...EXPIRED });
    const otherChapterLeader = await createMember({ role: 'president' });
    fixture = { leader, member, otherMember, meeting, expiredLeader, otherChapterLeader };
  });

  it('shows a member only their own marks', async () => {
    const { rows } = await queryAsMember(fixture.member, 'select member_id from attendance');

    expect(rows).toEqual([{ memberId: fixture.member.id }]);
  });

  it.each(['attendance', 'chapter_meetings'])('shows another chapter’s leader no row of %s', async (tableName) => {
    expect((await queryAsMember(fixture.otherChapterLeader, `select * from ${tableName}`)).rows).toEqual([]);
  });

  describe.each(['member', 'expiredLeader', 'otherChapterLeader'])('as %s', (callerName) => {
    it('refuses a new mark', async () => {
      const insert = queryAsMember(fixture[callerName], INSERT_MARK, [fixture.meeting.id, fixture.otherMember.id]);

      await expect(insert).rejects.toMatchObject(PRIVILEGE_ERROR);
    });

    it('refuses a receipt in the leader’s name', async () => {
      const statement = `insert into attendance_receipts values ($1, $2, '{}')`;

      const insert = queryAsMember(fixture[callerName], statement, [fixture.meeting.id, fixture.leader.id]);

      await expect(insert).rejects.toMatchObject(PRIVILEGE_ERROR);
    });

    it('refuses a new meeting', async () => {
      const insert = queryAsMember(fixture[callerName], INSERT_MEETING, [fixture.leader.chapterId]);

      await expect(insert).rejects.toMatchObject(PRIVILEGE_ERROR);
    });

    it.each([
      `update attendance set mark = 'present'`,
      'delete from attendance',
      `update chapter_meetings set kind = 'cancelled'`,
    ])('changes no row with: %s', async (statement) => {
      expect((await queryAsMember(fixture[callerName], statement)).numAffectedRows).toBe(0n);
    });
  });

  describe('as the chapter’s leader', () => {
    const insertMark = (meeting, member) => queryAsMember(fixture.leader, INSERT_MARK, [meeting.id, member.id]);

    it('refuses a mark at a future meeting', async () => {
      const meeting = await addMeeting(fixture.leader, 1);

      await expect(insertMark(meeting, fixture.member)).rejects.toMatchObject(PRIVILEGE_ERROR);
    });

    it('refuses a mark at a cancelled meeting', async () => {
      const meeting = await addMeeting(fixture.leader, -3);
      await patchMeeting(fixture.leader, meeting, { kind: 'cancelled' });

      await expect(insertMark(meeting, fixture.member)).rejects.toMatchObject(PRIVILEGE_ERROR);
    });

    it('refuses a mark for a member of another chapter', async () => {
      await expect(insertMark(fixture.meeting, fixture.otherChapterLeader)).rejects.toMatchObject(PRIVILEGE_ERROR);
    });

    it('refuses to delete a meeting', async () => {
      await expect(queryAsMember(fixture.leader, 'delete from chapter_meetings')).rejects.toMatchObject(
        PRIVILEGE_ERROR,
      );
    });
  });
});
