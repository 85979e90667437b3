import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';

import { createChapter, createChapterMembers, getDateFromToday, updateMember } from '../../../test/fixtures.js';
import { addMeeting, findRow, getReport, patchMarks, patchMeeting } from '../../../test/meetingFixtures.js';

/** Holds one meeting a week up to last week, with the leader present and `marks` for the member, oldest first. */
async function createHistory(marks, memberOverrides = {}) {
  const [leader, member] = await createChapterMembers({ role: 'president' }, memberOverrides);
  const meetings = [];
  for (const [index, mark] of marks.entries()) {
    const meeting = await addMeeting(leader, -7 * (marks.length - index));
    await patchMarks(leader, meeting, [
      [leader, 'present'],
      [member, mark],
    ]).expect(204);
    meetings.push(meeting);
  }
  return { leader, member, meetings };
}

async function getAttendanceReport(leader, query = {}) {
  const { body } = await getReport(leader, '/attendance/report', query).expect(200);
  return body;
}

describe('GET /attendance/report', () => {
  it('counts each mark in its own column, and only present towards the percentage', async () => {
    const { leader, member } = await createHistory(['present', 'absent', 'substitute', 'excused', null]);

    expect(findRow(await getAttendanceReport(leader), member)).toMatchObject({
      presentCount: 1,
      absentCount: 1,
      substituteCount: 1,
      excusedCount: 1,
      unmarkedCount: 1,
      heldMeetingCount: 5,
      percentage: 20,
    });
  });

  it('gives 75% to a member who joined for the last 4 of 20 meetings and attended 3', async () => {
    const marks = [...Array(16).fill(null), 'present', 'present', null, 'present'];
    const { leader, member } = await createHistory(marks, { joinedOn: getDateFromToday({ weeks: -4 }) });

    expect(findRow(await getAttendanceReport(leader), member)).toMatchObject({ heldMeetingCount: 4, percentage: 75 });
  });

  it('counts a meeting before joinedOn at which the member has a mark', async () => {
    const { leader, member } = await createHistory([null, 'present'], { joinedOn: getDateFromToday() });

    expect(findRow(await getAttendanceReport(leader), member)).toMatchObject({ heldMeetingCount: 1, percentage: 100 });
  });

  it('leaves out the meetings after a membership expired', async () => {
    const membershipExpiry = getDateFromToday({ weeks: -2 });
    const { leader, member } = await createHistory(['present', null, null], { membershipExpiry });

    expect(findRow(await getAttendanceReport(leader), member)).toMatchObject({ heldMeetingCount: 2, percentage: 50 });
  });

  it('leaves cancelled and future meetings out of percentages', async () => {
    const { leader, member, meetings } = await createHistory(['absent', 'present']);
    await patchMeeting(leader, meetings[0], { kind: 'cancelled' }).expect(200);
    await addMeeting(leader, 1);

    const report = await getAttendanceReport(leader);

    expect(findRow(report, member)).toMatchObject({ heldMeetingCount: 1, percentage: 100 });
    expect(report.unmarkedMeetings).toEqual([]);
  });

  it('lists a meeting without marks apart, and gives no percentage when none was held', async () => {
    const { leader, member } = await createHistory([]);
    const { id, date } = await addMeeting(leader, -1);

    const report = await getAttendanceReport(leader);

    expect(report).toMatchObject({ averagePercentage: null, heldMeetings: [], unmarkedMeetings: [{ id, date }] });
    expect(findRow(report, member)).toMatchObject({ heldMeetingCount: 0, percentage: null });
  });

  it('includes both ends of the range', async () => {
    const { leader, meetings } = await createHistory(['present', 'present', 'absent', 'present']);

    const { heldMeetings } = await getAttendanceReport(leader, { from: meetings[1].date, to: meetings[2].date });

    expect(heldMeetings.map(({ id }) => id)).toEqual([meetings[1].id, meetings[2].id]);
  });

  it('gives each meeting’s turnout and the chapter average', async () => {
    const { leader } = await createHistory(['present', null]);

    expect(await getAttendanceReport(leader)).toMatchObject({
      averagePercentage: 75,
      heldMeetings: [
        { presentCount: 2, expectedCount: 2 },
        { presentCount: 1, expectedCount: 2 },
      ],
    });
  });

  it.each([
    [['absent', 'absent', 'excused'], false],
    [['absent', 'absent', 'absent'], true],
  ])('for the marks %j sets hasFrequentAbsences to %s', async (marks, expected) => {
    const { leader, member } = await createHistory(marks);

    expect(findRow(await getAttendanceReport(leader), member).hasFrequentAbsences).toBe(expected);
  });

  it('keeps the marks of a member who has moved to another chapter', async () => {
    const { leader, member } = await createHistory(['present', null]);

    await updateMember(member, { chapterId: (await createChapter()).id });

    expect(findRow(await getAttendanceReport(leader), member)).toMatchObject({ heldMeetingCount: 1, presentCount: 1 });
  });

  it('refuses a range that ends before it starts', async () => {
    const { leader } = await createHistory([]);

    const { body } = await getReport(leader, '/attendance/report', { from: '2026-02-01', to: '2026-01-31' });

    expect(body.fields).toEqual({ to: 'The end date can’t be before the start date' });
  });
});

describe('GET /attendance/me', () => {
  it('gives a member their own marks, newest first, counting a held meeting at which they are unmarked', async () => {
    const { member } = await createHistory(['present', null]);

    const { body } = await getReport(member, '/attendance/me').expect(200);

    expect(body).toMatchObject({ percentage: 50, meetings: [{ mark: null }, { mark: 'present' }] });
  });
});

describe.each(['/attendance/report/export', '/reports/chapter/export'])('GET %s', (path) => {
  async function exportCsv(...fullNames) {
    const [leader] = await createChapterMembers({ role: 'president' }, ...fullNames.map((fullName) => ({ fullName })));
    const { text } = await getReport(leader, path).expect('Content-Type', 'text/csv; charset=utf-8');
    return { text, names: parse(text, { bom: true }).map(([name]) => name) };
  }

  it('has each member’s attendance percentage', async () => {
    const { leader } = await createHistory(['present', 'absent'], { fullName: 'Asha Rao' });

    const { text } = await getReport(leader, path);

    expect(parse(text, { bom: true, columns: true })[0]).toMatchObject({ Member: 'Asha Rao', 'Attendance %': '50' });
  });

  it('writes Devanagari, Tamil and quoted names after a byte order mark', async () => {
    const fullNames = ['सुनीता देशपांडे', 'செல்வி முருகன்', 'Rao, "AR" Arjun'];

    const { text, names } = await exportCsv(...fullNames);

    expect(text[0]).toBe('\uFEFF');
    expect(names).toEqual(expect.arrayContaining(fullNames));
  });

  it('keeps a formula-like cell as text', async () => {
    const { names } = await exportCsv('=1+1', '+91 Traders', '-Dash', '@Home');

    expect(names).toEqual(expect.arrayContaining(["'=1+1", "'+91 Traders", "'-Dash", "'@Home"]));
  });
});
