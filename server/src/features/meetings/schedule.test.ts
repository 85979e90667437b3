import { describe, expect, it } from 'vitest';

import { createChapterMembers, getDateFromToday, listNotifications } from '../../../test/fixtures.js';
import {
  addMeeting,
  createScheduleFixture,
  getWeekday,
  listComingMeetings,
  patchMeeting,
} from '../../../test/meetingFixtures.js';
import { database, dependencies, listSentMail, runQueuedJobs } from '../../../test/testServer.js';
import { addToDate } from '../../utils/dates.js';
import { generateRegularMeetingsJob } from './jobs.js';
import { findNextMeeting } from './service.js';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

function putDefaults(leader, overrides) {
  const defaults = { defaultWeekday: 5, defaultTime: '08:00', venue: 'Sahyadri Hall', ...overrides };
  return leader.api.put(`/chapters/${leader.chapterId}/meeting-defaults`).send(defaults).expect(204);
}

describe('regular meetings', () => {
  it('exist for 26 weeks on the default weekday', async () => {
    const { meetings } = await createScheduleFixture(2);

    const expectedDates = Array.from({ length: 26 }, (_, weeks) => getDateFromToday({ days: 2, weeks }));
    expect(meetings.map(({ date }) => date)).toEqual(expectedDates);
  });

  it('are generated once when two servers run the daily job together', async () => {
    const [member] = await createChapterMembers({});

    await Promise.all([1, 2].map(() => generateRegularMeetingsJob.run(dependencies, {})));

    expect(await listComingMeetings(member)).toHaveLength(26);
  });

  it('are not generated again for a week whose meeting moved to another week', async () => {
    const { leader, meeting } = await createScheduleFixture();
    await patchMeeting(leader, meeting, { kind: 'override', date: addToDate(meeting.date, { days: 8 }) }).expect(200);

    await generateRegularMeetingsJob.run(dependencies, {});

    expect(await listComingMeetings(leader)).toHaveLength(26);
  });

  it('keep their local time all year in a time zone with daylight saving', async () => {
    const timeZone = 'America/New_York';
    const { leader, meetings } = await createScheduleFixture(2, { timeZone, defaultTime: '18:00' });
    const pastMeetings = await Promise.all([-60, -120, -180].map((days) => addMeeting(leader, days)));

    const starts = [...pastMeetings, ...meetings].map(({ scheduledFor }) => new Date(scheduledFor));

    expect(new Set(starts.map((start) => start.toLocaleTimeString('en-GB', { timeZone })))).toEqual(
      new Set(['18:00:00']),
    );
    expect(new Set(starts.map((start) => start.getUTCHours()))).toEqual(new Set([22, 23]));
  });

  it('are not listed for a range that ends before it starts', async () => {
    const [{ api, chapterId }] = await createChapterMembers({});

    await api.get('/meetings').query({ chapterId, from: '2026-02-01', to: '2026-01-31' }).expect(400);
  });

  it.each(['asc', 'desc'])('are listed in pages in %s order', async (order) => {
    const { leader, chapterId, meetings } = await createScheduleFixture();
    const pastMeetings = await Promise.all([-50, -40, -30, -20, -10].map((days) => addMeeting(leader, days)));

    const { body: firstPage } = await leader.api.get('/meetings').query({ chapterId, order });
    const { body: lastPage } = await leader.api
      .get('/meetings')
      .query({ chapterId, order, cursor: firstPage.nextCursor });

    const ascending = [...pastMeetings, ...meetings];
    expect([...firstPage.items, ...lastPage.items]).toEqual(order === 'asc' ? ascending : ascending.toReversed());
  });
});

describe('the next meeting', () => {
  it('is today’s until midnight', async () => {
    const { chapterId } = await createScheduleFixture(0, { defaultTime: '00:00' });

    expect(await findNextMeeting(database, chapterId)).toMatchObject({ date: getDateFromToday() });
  });

  it('skips a cancelled meeting', async () => {
    const { chapterId, leader, meetings } = await createScheduleFixture();

    await patchMeeting(leader, meetings[0], { kind: 'cancelled' }).expect(200);

    expect(await findNextMeeting(database, chapterId)).toEqual(meetings[1]);
  });

  // Today stands for Wednesday, so that the test holds on any day.
  it('is the following week’s on Wednesday, after Friday’s meeting moved to the Tuesday before', async () => {
    const { chapterId, leader, meeting } = await createScheduleFixture(2);

    await patchMeeting(leader, meeting, { kind: 'override', date: getDateFromToday({ days: -1 }) }).expect(200);
    await generateRegularMeetingsJob.run(dependencies, {});

    expect(await findNextMeeting(database, chapterId)).toMatchObject({ date: getDateFromToday({ days: 9 }) });
  });
});

describe('PUT /chapters/{id}/meeting-defaults', () => {
  it.each(WEEKDAYS)('moves every future regular meeting to weekday %i', async (defaultWeekday) => {
    const { leader } = await createScheduleFixture(1);

    await putDefaults(leader, { defaultWeekday });

    const slots = (await listComingMeetings(leader)).map(({ date, time }) => `${getWeekday(date)} ${time}`);
    expect(new Set(slots)).toEqual(new Set([`${defaultWeekday} 08:00`]));
  });

  it.each(WEEKDAYS)('leaves no week with two meetings after a change to weekday %i', async (defaultWeekday) => {
    const [leader] = await createChapterMembers({ role: 'president' });
    await addMeeting(leader, 0);

    await putDefaults(leader, { defaultWeekday });

    const weekStarts = (await listComingMeetings(leader)).map(({ date }) =>
      addToDate(date, { days: -getWeekday(date) }),
    );
    expect(weekStarts).toEqual([...new Set(weekStarts)]);
  });

  it('leaves today’s, moved and cancelled meetings where they are', async () => {
    const { leader, meetings } = await createScheduleFixture(0, { venue: 'Sahyadri Hall' });
    const { body: moved } = await patchMeeting(leader, meetings[1], { kind: 'override', time: '09:00' });
    const { body: cancelled } = await patchMeeting(leader, meetings[2], { kind: 'cancelled' });

    await putDefaults(leader, { defaultWeekday: getWeekday(getDateFromToday({ days: 1 })) });

    expect(await listComingMeetings(leader)).toEqual(expect.arrayContaining([meetings[0], moved, cancelled]));
  });

  it('applies to a cancelled meeting once it is restored', async () => {
    const { leader, meetings } = await createScheduleFixture(0);
    const defaultWeekday = getWeekday(getDateFromToday({ days: 1 }));
    await patchMeeting(leader, meetings[2], { kind: 'cancelled' });
    await putDefaults(leader, { defaultWeekday });

    const { body: restored } = await patchMeeting(leader, meetings[2], { kind: 'regular' });

    expect([getWeekday(restored.date), restored.time]).toEqual([defaultWeekday, '08:00']);
  });

  it('fills an empty schedule although the defaults are unchanged', async () => {
    const [leader] = await createChapterMembers({ role: 'president' });

    await putDefaults(leader, { defaultWeekday: 4, defaultTime: '07:30', venue: '' });

    expect(await listComingMeetings(leader)).toHaveLength(26);
  });

  it('tells members once, however often it is repeated', async () => {
    const { leader, member } = await createScheduleFixture();

    await putDefaults(leader, {});
    await putDefaults(leader, {});
    await runQueuedJobs();

    const title = 'New chapter meeting details: every Friday, 8:00 am';
    expect(await listNotifications(member)).toMatchObject([{ title, body: 'Venue: Sahyadri Hall' }]);
    expect(listSentMail(member.email)).toMatchObject([{ subject: title }]);
  });
});
