import { randomUUID } from 'node:crypto';

import { getDay, parseISO } from 'date-fns';

import { runSystemTransaction } from '../src/database/transactions.js';
import { generateRegularMeetings } from '../src/features/meetings/service.js';
import { createChapter, createChapterMembers, createMember, getDateFromToday } from './fixtures.js';
import { dependencies } from './testServer.js';

export function getWeekday(date) {
  return getDay(parseISO(date));
}

/** A chapter with a President, a member and 26 regular meetings, of which the first is `daysAhead` days away. */
export async function createScheduleFixture(daysAhead = 2, chapterOverrides = {}) {
  const defaultWeekday = getWeekday(getDateFromToday({ days: daysAhead }));
  const { id: chapterId } = await createChapter({ defaultWeekday, ...chapterOverrides });
  const leader = await createMember({ chapterId, role: 'president' });
  const member = await createMember({ chapterId });
  await runSystemTransaction(dependencies.pool, (system) => generateRegularMeetings(system, chapterId));
  const meetings = await listComingMeetings(member);
  return { chapterId, leader, member, meetings, meeting: meetings[0] };
}

/** A chapter with a President, two members and one meeting, which was yesterday. */
export async function createRollCallFixture() {
  const [leader, member, otherMember] = await createChapterMembers({ role: 'president' }, {}, {});
  return { leader, member, otherMember, meeting: await addMeeting(leader, -1) };
}

export async function listComingMeetings({ api, chapterId }) {
  const { body } = await api.get('/meetings/schedule').query({ chapterId }).expect(200);
  return body.meetings;
}

export function postMeeting(leader, overrides = {}) {
  const meeting = {
    id: randomUUID(),
    chapterId: leader.chapterId,
    date: getDateFromToday({ days: -1 }),
    time: '18:00',
  };
  return leader.api.post('/meetings').send({ ...meeting, ...overrides });
}

export async function addMeeting(leader, daysFromToday) {
  const { body } = await postMeeting(leader, { date: getDateFromToday({ days: daysFromToday }) }).expect(201);
  return body;
}

export function patchMeeting(leader, meeting, changes) {
  return leader.api.patch(`/meetings/${meeting.id}`).send(changes);
}

/** `memberMarks` is a list of `[member, mark]` pairs. */
export function patchMarks(leader, meeting, memberMarks, options = {}) {
  const marks = memberMarks.map(([member, mark]) => ({ memberId: member.id, mark }));
  return leader.api.patch(`/attendance/${meeting.id}`).send({ marks, ...options });
}

/** Requests a report of the caller's chapter, from a year ago to a year ahead unless `query` says otherwise. */
export function getReport({ api, chapterId }, path, query = {}) {
  const range = { from: getDateFromToday({ years: -1 }), to: getDateFromToday({ years: 1 }) };
  return api.get(path).query({ chapterId, ...range, ...query });
}

export function findRow(report, member) {
  return report.rows.find(({ memberId }) => memberId === member.id);
}
