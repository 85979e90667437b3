import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as attendanceMarkHooks from '@/hooks/useAttendanceMarks';

import {
  advanceClock,
  fillField,
  openAdminArea,
  pickDateOrTime,
  pressButton,
  pressTab,
  submitWithLostResponse,
  waitForOfflineData,
} from '../support/actions';
import { dropResponse, interceptRequests, setAirplaneMode } from '../support/fakeNetwork';
import { createMember, DAY_MS, getDateFromToday, runSql } from '../support/fixtures';
import {
  addPastMeeting,
  createMeetingLeader,
  getSavedMarks,
  listMeetings,
  markMembers,
} from '../support/meetingFixtures';
import { renderApp, restartApp } from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

async function createRoom(daysAhead = 0) {
  const leader = await createMeetingLeader(daysAhead);
  const { chapterId } = leader;
  const asha = await createMember({ chapterId, fullName: 'Asha Rao' });
  const vp = await createMember({ chapterId, fullName: 'Bala Nair', role: 'vp' });
  const [meeting] = await listMeetings(leader);
  return { leader, asha, vp, meeting };
}

async function openRollCall(leader) {
  const dependencies = await renderApp(leader);
  await openAdminArea('Attendance');
  return dependencies;
}

const pressMark = async (label) => fireEvent.press(await screen.findByLabelText(label));
const waitForMark = (label) => waitFor(() => expect(screen.getByLabelText(label)).toBeChecked());
const waitForSavedMarks = (leader, expected) =>
  waitFor(async () => expect(await getSavedMarks(leader)).toEqual(expected));

it('marks sixty members with three exceptions in five taps', async () => {
  const leader = await createMeetingLeader(0);
  await runSql(
    `insert into members (id, chapter_id, full_name, email, city, joined_on, membership_expiry)
     select gen_random_uuid(), $1, 'Member ' || number, gen_random_uuid() || '@example.com', 'Pune', $2, $2
     from generate_series(11, 69) as number`,
    [leader.chapterId, getDateFromToday()],
  );
  await openRollCall(leader);

  await pressMark('Member 12: Absent');
  await pressMark('Member 14: Substitute');
  await pressMark('Member 17: Excused');
  await pressButton('Rest are present');
  await pressButton('Save');

  await screen.findByText('Attendance saved');
  const marks = await getSavedMarks(leader);
  expect(marks).toMatchObject({ 'Member 12': 'absent', 'Member 14': 'substitute', 'Member 17': 'excused' });
  expect(Object.values(marks).filter((mark) => mark === 'present')).toHaveLength(57);
});

it('re-renders no other row, from a tap until the server has confirmed it', async () => {
  const { leader } = await createRoom();
  await openRollCall(leader);
  await screen.findByText('0 of 3 marked');
  // A row calls this hook once in each render.
  const useMemberMark = jest.spyOn(attendanceMarkHooks, 'useMemberMark');

  await pressMark('Asha Rao: Absent');
  await screen.findByText('1 of 3 marked');

  expect(new Set(useMemberMark.mock.calls.map(([{ member }]) => member.fullName))).toEqual(new Set(['Asha Rao']));
});

it('keeps another leader’s half of the room when “Rest are present” arrives late', async () => {
  const { leader, vp, meeting } = await createRoom();
  await openRollCall(leader);
  await screen.findByText('0 of 3 marked');
  await setAirplaneMode(true);
  await pressMark('Asha Rao: Excused');
  await pressButton('Rest are present');
  await waitForMark('Bala Nair: Present');

  await markMembers(vp, meeting, [[vp, 'substitute']]);
  await setAirplaneMode(false);

  await waitForMark('Bala Nair: Substitute');
  expect(await getSavedMarks(leader)).toEqual({
    'Asha Rao': 'excused',
    'Bala Nair': 'substitute',
    'Zoya Merchant': 'present',
  });
});

it('does not undo another leader’s correction after a response was lost', async () => {
  const { leader, asha, vp, meeting } = await createRoom();
  await openRollCall(leader);
  await screen.findByText('0 of 3 marked');
  interceptRequests(dropResponse);
  await pressMark('Asha Rao: Absent');
  await pressButton('Save');
  await waitForSavedMarks(leader, { 'Asha Rao': 'absent' });
  await setAirplaneMode(true);
  interceptRequests();

  await markMembers(vp, meeting, [[asha, 'present']]);
  await openAdminArea('Attendance');
  await pressMark('Bala Nair: Excused');
  await waitForMark('Bala Nair: Excused');
  await setAirplaneMode(false);

  await waitForSavedMarks(leader, { 'Asha Rao': 'present', 'Bala Nair': 'excused' });
});

it('keeps offline taps through a restart, as one outbox entry, and sends them on reconnecting', async () => {
  const { leader } = await createRoom();
  const dependencies = await openRollCall(leader);
  await waitForOfflineData(leader);
  await setAirplaneMode(true);
  // Both taps arrive before the first is stored.
  fireEvent.press(screen.getByLabelText('Asha Rao: Absent'));
  fireEvent.press(screen.getByLabelText('Bala Nair: Present'));
  await waitForMark('Bala Nair: Present');

  restartApp(dependencies);
  await openAdminArea('Attendance');

  expect(await screen.findByText('2 of 3 marked · Pending')).toBeOnTheScreen();
  expect(screen.getByText(/1 item will send/)).toBeOnTheScreen();
  await setAirplaneMode(false);
  await waitForSavedMarks(leader, { 'Asha Rao': 'absent', 'Bala Nair': 'present' });
});

it('opens on today’s meeting with no signal, days after the app was last online', async () => {
  const { leader } = await createRoom(4);
  const dependencies = await renderApp(leader);
  await waitForOfflineData(leader);
  await setAirplaneMode(true);
  advanceClock(4 * DAY_MS);

  restartApp(dependencies);
  await openAdminArea('Attendance');

  expect(await screen.findByRole('button', { name: '0 of 3 marked' })).toHaveTextContent(/Today, 7:30 am/);
});

it('stops asking for a roll call that was saved offline', async () => {
  const { leader } = await createRoom();
  await renderApp(leader);
  await pressTab('Admin');
  await pressButton(/Take the roll call/);
  await screen.findByText('0 of 3 marked');
  await setAirplaneMode(true);

  await pressButton('Rest are present');
  await pressButton('Save');

  expect(await screen.findByText('Roll call and reports')).toBeOnTheScreen();
  expect(screen.queryByText(/Take the roll call/)).not.toBeOnTheScreen();
});

/** Only the VP was marked at the earlier meeting. */
async function markOfflineAfterEarlierMeeting() {
  const { leader, vp, meeting } = await createRoom();
  await addPastMeeting(leader, 7, [[vp, 'present']]);
  await openRollCall(leader);
  await screen.findByText('0 of 3 marked');
  await setAirplaneMode(true);
  await pressMark('Asha Rao: Absent');
  return { vp, meeting };
}

it('stays on a meeting that another leader cancels, and does not switch to last week’s', async () => {
  const { vp, meeting } = await markOfflineAfterEarlierMeeting();

  await vp.api.patch(`/meetings/${meeting.id}`, { kind: 'cancelled' });
  await setAirplaneMode(false);

  expect(await screen.findByText('This meeting was cancelled')).toBeOnTheScreen();
});

it('moves to the latest meeting when the one on screen no longer exists', async () => {
  const { meeting } = await markOfflineAfterEarlierMeeting();

  await runSql('delete from chapter_meetings where id = $1', [meeting.id]);
  await setAirplaneMode(false);

  await waitForMark('Bala Nair: Present');
});

it('clears a mark that is held down', async () => {
  const { leader, asha, meeting } = await createRoom();
  await markMembers(leader, meeting, [[asha, 'present']]);
  await openRollCall(leader);

  fireEvent(await screen.findByLabelText('Asha Rao: Present'), 'longPress');
  await pressButton('Save');

  await waitForSavedMarks(leader, {});
});

it('filters the members by a search', async () => {
  await openRollCall((await createRoom()).leader);

  await fillField('Search members', 'nair');

  expect(screen.getAllByLabelText(/: Present$/)).toEqual([screen.getByLabelText('Bala Nair: Present')]);
});

it('opens a past meeting once it is added', async () => {
  const { leader } = await createRoom(2);
  await openRollCall(leader);

  await pressButton('Add a past meeting');
  await pickDateOrTime('Date', getDateFromToday(-5));
  await pressButton('Add and mark attendance');

  expect(await screen.findByText(/0 of 3 marked/)).toBeOnTheScreen();
});

it('adds one past meeting, on the date that was corrected after a lost response', async () => {
  const { leader } = await createRoom(2);
  await openRollCall(leader);
  await pressButton('Add a past meeting');
  await pickDateOrTime('Date', getDateFromToday(-5));
  await submitWithLostResponse('Add and mark attendance');

  await pickDateOrTime('Date', getDateFromToday(-12));
  await pressButton('Add and mark attendance');

  await screen.findByText(/0 of 3 marked/);
  const { items } = await leader.api.get(`/meetings?chapterId=${leader.chapterId}&to=${getDateFromToday()}&order=desc`);
  expect(items).toMatchObject([{ date: getDateFromToday(-12) }]);
});
