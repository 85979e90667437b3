import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createMember, expireMember, getDateFromToday, getPoints, listNotifications } from '../../../test/fixtures.js';
import {
  addMeeting,
  createRollCallFixture,
  createScheduleFixture,
  listComingMeetings,
  patchMarks,
  patchMeeting,
  postMeeting,
} from '../../../test/meetingFixtures.js';
import { database, listSentMail, queryAsMember, runQueuedJobs } from '../../../test/testServer.js';

const newDate = getDateFromToday({ days: 3 });
const emergency = { kind: 'emergency', date: newDate, time: '08:15', reason: 'The hall is flooded' };

describe('announcing a change', () => {
  it('tells a member once by inbox and email, although the request is repeated', async () => {
    const { leader, member, meeting } = await createScheduleFixture();

    await Promise.all([1, 2, 3].map(() => patchMeeting(leader, meeting, emergency).expect(200)));
    await runQueuedJobs();

    const title = expect.stringMatching(/^Urgent: the chapter meeting on .+ has moved to .+, 8:15 am$/);
    expect(await listNotifications(member)).toMatchObject([
      { kind: 'chapterMeetingChanged', targetId: meeting.id, title, body: emergency.reason },
    ]);
    expect(listSentMail(member.email)).toMatchObject([{ text: expect.stringContaining(emergency.reason) }]);
  });

  it('queues one push for a member’s phone, although the request is repeated', async () => {
    const { leader, member, meeting } = await createScheduleFixture();
    await member.api.put('/push-tokens').send({ token: randomUUID(), platform: 'ios' }).expect(204);
    await runQueuedJobs();

    await Promise.all([1, 2].map(() => patchMeeting(leader, meeting, emergency).expect(200)));

    const pushJobs = database.selectFrom('graphile_worker.jobs').select('id').where('taskIdentifier', '=', 'sendPush');
    expect(await pushJobs.execute()).toHaveLength(1);
  });

  it('leaves out the leader, expired members and other chapters', async () => {
    const { leader, member, meeting } = await createScheduleFixture();
    const outsider = await createMember();
    await expireMember(member);

    await patchMeeting(leader, meeting, { kind: 'cancelled' }).expect(200);

    expect(await Promise.all([leader, member, outsider].map(listNotifications))).toEqual([[], [], []]);
  });

  it('tells no one about a past meeting', async () => {
    const { leader, member, meeting } = await createRollCallFixture();

    await patchMeeting(leader, meeting, { kind: 'cancelled' }).expect(200);

    expect(await listNotifications(member)).toEqual([]);
  });

  it('tells members about an extra meeting in the future', async () => {
    const { leader, member } = await createScheduleFixture();

    const meeting = await addMeeting(leader, 4);

    expect(await listNotifications(member)).toMatchObject([{ targetId: meeting.id }]);
  });
});

describe('PATCH /meetings/{id}', () => {
  it('keeps the first date as originalDate through several moves', async () => {
    const { leader, meeting } = await createScheduleFixture();
    await patchMeeting(leader, meeting, { kind: 'override', date: getDateFromToday({ days: 5 }) }).expect(200);

    const { body } = await patchMeeting(leader, meeting, emergency).expect(200);

    expect(body).toMatchObject({ ...emergency, originalDate: meeting.date, scheduledFor: `${newDate}T02:45:00.000Z` });
  });

  it.each([emergency, { kind: 'cancelled', reason: 'Diwali' }])('restores a meeting from $kind', async (change) => {
    const { leader, meeting } = await createScheduleFixture();
    await patchMeeting(leader, meeting, change).expect(200);

    const { body } = await patchMeeting(leader, meeting, { kind: 'regular' });

    expect(body).toEqual(meeting);
  });

  it.each([undefined, null, '', ' \n ', '\u200b'])('refuses an emergency whose reason is %j', async (reason) => {
    const { leader, meeting } = await createScheduleFixture();

    const { body } = await patchMeeting(leader, meeting, { ...emergency, reason }).expect(400);

    expect(body.fields).toEqual({ reason: 'Give members a reason for the change' });
    expect(await listComingMeetings(leader)).toContainEqual(meeting);
  });

  it.each([null, '  '])('has a constraint behind it that refuses the reason %j', async (reason) => {
    const { leader } = await createScheduleFixture();

    const update = queryAsMember(leader, `update chapter_meetings set kind = 'emergency', reason = $1`, [reason]);

    await expect(update).rejects.toMatchObject({ constraint: 'chapter_meetings_emergency_reason' });
  });

  it('refuses a move that changes neither date nor time', async () => {
    const { leader, meeting } = await createScheduleFixture();

    const { body } = await patchMeeting(leader, meeting, { kind: 'override' }).expect(400);

    expect(body.fields).toEqual({ date: 'Choose a new date or time' });
  });

  it('refuses a move onto another meeting', async () => {
    const { leader, meetings } = await createScheduleFixture();

    const { body } = await patchMeeting(leader, meetings[0], { kind: 'override', date: meetings[1].date });

    expect(body.code).toBe('duplicateMeeting');
  });

  it('answers 404 for an unknown meeting', async () => {
    const { leader } = await createScheduleFixture();

    const { status } = await patchMeeting(leader, { id: randomUUID() }, { kind: 'cancelled' });

    expect(status).toBe(404);
  });
});

describe('changing a marked meeting', () => {
  async function createMarkedFixture() {
    const fixture = await createRollCallFixture();
    await patchMarks(fixture.leader, fixture.meeting, [[fixture.member, 'present']]).expect(204);
    return fixture;
  }

  it('reverses its points on cancellation', async () => {
    const { leader, member, meeting } = await createMarkedFixture();

    await patchMeeting(leader, meeting, { kind: 'cancelled' }).expect(200);

    expect(await getPoints(member)).toBe(0);
  });

  it('gives the points back on restoration', async () => {
    const { leader, member, meeting } = await createMarkedFixture();
    await patchMeeting(leader, meeting, { kind: 'cancelled' }).expect(200);

    await patchMeeting(leader, meeting, { kind: 'regular' }).expect(200);

    expect(await getPoints(member)).toBe(2);
  });

  it('moves its points to a corrected date', async () => {
    const { leader, meeting } = await createMarkedFixture();
    const date = getDateFromToday({ days: -40 });

    await patchMeeting(leader, meeting, { kind: 'override', date }).expect(200);

    const events = await database.selectFrom('scoreEvents').selectAll().where('sourceId', '=', meeting.id).execute();
    expect(events).toMatchObject([{ occurredOn: date, points: 2 }]);
  });

  it('refuses a future date', async () => {
    const { leader, meeting } = await createMarkedFixture();

    const { body } = await patchMeeting(leader, meeting, emergency);

    expect(body.code).toBe('meetingHasAttendance');
  });
});

describe('POST /meetings', () => {
  it('returns the first meeting for a replayed id', async () => {
    const { leader, meeting } = await createRollCallFixture();

    const { body } = await postMeeting(leader, { id: meeting.id }).expect(201);

    expect(body).toEqual(meeting);
  });

  it('refuses a second meeting at the same date and time', async () => {
    const { leader, meeting } = await createRollCallFixture();

    const { body } = await postMeeting(leader, { date: meeting.date, time: meeting.time });

    expect(body.code).toBe('duplicateMeeting');
  });

  it('answers 404 to a Super Admin for an unknown chapter', async () => {
    const superAdmin = await createMember({ role: 'superAdmin' });

    const { status } = await postMeeting(superAdmin, { chapterId: randomUUID() });

    expect(status).toBe(404);
  });
});
