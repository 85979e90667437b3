import { createChapter, createMember, getDateFromToday, runSql } from './fixtures';

/** Creates a chapter whose weekly meetings start `daysAhead` days from today, and returns its President. */
export async function createMeetingLeader(daysAhead) {
  const { id: chapterId } = await createChapter({ name: 'Nashik Navigators' });
  const leader = await createMember({ chapterId, role: 'president', fullName: 'Zoya Merchant' });
  const defaultWeekday = new Date(getDateFromToday(daysAhead)).getUTCDay();
  const defaults = { defaultWeekday, defaultTime: '07:30', venue: 'Godavari Hall' };
  await leader.api.put(`/chapters/${chapterId}/meeting-defaults`, defaults);
  return leader;
}

export async function listMeetings({ api, chapterId }) {
  return (await api.get(`/meetings?chapterId=${chapterId}`)).items;
}

/** Adds a past meeting. `memberMarks` is a list of `[member, mark]` pairs. */
export async function addPastMeeting({ api, chapterId }, daysAgo, memberMarks = []) {
  const start = { date: getDateFromToday(-daysAgo), time: '07:30' };
  const meeting = await api.post('/meetings', { id: crypto.randomUUID(), chapterId, ...start });
  await markMembers({ api }, meeting, memberMarks);
  return meeting;
}

export function markMembers({ api }, meeting, memberMarks) {
  return api.patch(`/attendance/${meeting.id}`, {
    marks: memberMarks.map(([{ id }, mark]) => ({ memberId: id, mark })),
  });
}

/** The marks that the server has for the chapter's members, by name. */
export async function getSavedMarks({ chapterId }) {
  const query = 'select full_name, mark from attendance join members on id = member_id where chapter_id = $1';
  return Object.fromEntries((await runSql(query, [chapterId])).map((row) => [row.full_name, row.mark]));
}
