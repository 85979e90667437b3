import { screen, waitFor } from '@testing-library/react-native';

import { formatDate } from '@/utils/dates';

import { fillField, openAdminArea, pickDateOrTime, pressButton, pressControl, pressTab } from '../support/actions';
import { requestLog } from '../support/fakeNetwork';
import { createChapterMembers, createMember, getDateFromToday, giveReferral } from '../support/fixtures';
import { addPastMeeting, createMeetingLeader, listMeetings } from '../support/meetingFixtures';
import { renderApp } from '../support/renderApp';

async function renderAdminArea(leader, title) {
  const dependencies = await renderApp(leader);
  await openAdminArea(title);
  return dependencies;
}

/** Holds one meeting a week, newest first, with the leader present and `marks` for the member. */
async function createHistory(marks, fullName = 'Asha Rao') {
  const [leader, member] = await createChapterMembers({ role: 'president', fullName: 'Zoya Merchant' }, { fullName });
  for (const [index, mark] of marks.entries()) {
    await addPastMeeting(leader, 7 * (index + 1), [
      [leader, 'present'],
      [member, mark],
    ]);
  }
  return { leader, member };
}

describe('meeting settings', () => {
  async function openMeetingMenu(leader) {
    const [meeting] = await listMeetings(leader);
    await renderAdminArea(leader, 'Meeting settings');
    await pressButton(formatDate(meeting.date, 'd MMMM'));
    return meeting;
  }

  it('acceptance check 7: an emergency reschedule with an empty reason shows an error and saves nothing', async () => {
    const leader = await createMeetingLeader(2);
    const meeting = await openMeetingMenu(leader);

    await pressButton('Emergency reschedule');
    await pickDateOrTime('New date', getDateFromToday(3));
    await pressButton('Reschedule and notify');

    expect(await screen.findByText('Give members a reason for the change')).toBeOnTheScreen();
    expect(requestLog).not.toContain(`PATCH /meetings/${meeting.id}`);
    expect(await listMeetings(leader)).toContainEqual(meeting);
  });

  it('shows an emergency reschedule in the list, with the old date and the reason', async () => {
    const meeting = await openMeetingMenu(await createMeetingLeader(2));

    await pressButton('Emergency reschedule');
    await pickDateOrTime('New date', getDateFromToday(3));
    await fillField('Reason', 'The hall is flooded');
    await pressButton('Reschedule and notify');

    const expectedText = `Was ${formatDate(meeting.date, 'EEE d MMM')} · The hall is flooded`;
    expect(await screen.findByRole('button', { name: expectedText })).toHaveTextContent(/Emergency/);
  });

  it('restores a cancelled meeting', async () => {
    const leader = await createMeetingLeader(2);
    const meeting = await openMeetingMenu(leader);
    await pressButton('Cancel meeting');
    await pressButton('Cancel and notify');

    await pressButton('Cancelled');
    await pressButton('Restore');
    await pressButton('Restore and notify');

    await screen.findByText(/^Meeting restored/);
    expect(await listMeetings(leader)).toContainEqual(meeting);
  });

  it('changes the default day and time', async () => {
    await renderAdminArea(await createMeetingLeader(2), 'Meeting settings');

    await pressButton('Change');
    await pressButton(/^Meeting day:/);
    await pressControl('radio', 'Sunday');
    await pickDateOrTime('Meeting time', '18:00');
    await pressButton('Save and notify');

    expect(await screen.findByText('Every Sunday, 6:00 pm')).toBeOnTheScreen();
  });
});

describe('a member’s schedule', () => {
  it('adds the next meeting to the phone’s calendar', async () => {
    const { chapterId } = await createMeetingLeader(2);
    const { calendar } = await renderApp(await createMember({ chapterId }));

    await pressButton(/Next chapter meeting/);
    await pressButton('Add to calendar');

    expect(calendar.presentEvent).toHaveBeenCalledWith({
      title: 'Nashik Navigators meeting',
      location: 'Godavari Hall',
      startDate: new Date(`${getDateFromToday(2)}T07:30+05:30`),
      endDate: new Date(`${getDateFromToday(2)}T09:00+05:30`),
    });
  });

  it('shows their own attendance', async () => {
    const leader = await createMeetingLeader(2);
    const member = await createMember({ chapterId: leader.chapterId });
    await addPastMeeting(leader, 5, [[member, 'present']]);
    await addPastMeeting(leader, 12, [[member, 'excused']]);
    await renderApp(member);

    await pressButton(/Next chapter meeting/);
    await pressTab('Your attendance');

    expect(await screen.findByText('Present at 1 of 2 meetings')).toBeOnTheScreen();
  });
});

describe('the attendance report', () => {
  const findRow = (name) => screen.findByRole('button', { name });

  async function openReport(leader) {
    const dependencies = await renderAdminArea(leader, 'Attendance');
    await pressButton('Attendance report');
    return dependencies;
  }

  it('acceptance check 8: a member who was present at 3 of 4 meetings shows 75%', async () => {
    const { leader } = await createHistory(['present', 'absent', 'present', 'present']);

    await openReport(leader);

    expect(await findRow('Asha Rao')).toHaveTextContent(/75%3 of 4 meetings/);
  });

  it('flags three absences', async () => {
    const { leader } = await createHistory(['absent', 'absent', 'absent']);

    await openReport(leader);

    expect(await findRow('Asha Rao')).toHaveTextContent(/3 absences/);
  });

  it('opens a member’s profile from their row', async () => {
    const { leader, member } = await createHistory(['absent']);
    await openReport(leader);

    await pressButton('Asha Rao');

    expect(await screen.findByText(member.email)).toBeOnTheScreen();
  });

  it('counts a custom range', async () => {
    const { leader } = await createHistory(['present', 'absent', 'present']);
    await openReport(leader);

    await pressTab('Custom');
    await pickDateOrTime('From', getDateFromToday(-14));
    await pressButton('Show report');

    expect(await findRow('1 of 2 meetings')).toHaveTextContent(/Asha Rao/);
  });

  it('sorts by attendance', async () => {
    const { leader } = await createHistory(['absent']);
    await openReport(leader);

    await pressButton('Sort: Name');
    await pressControl('radio', 'Highest first');

    await screen.findByRole('button', { name: 'Sort: Highest first' });
    expect(screen.getAllByRole('button', { name: /of 1 meeting/ })[0]).toHaveTextContent(/Zoya Merchant/);
  });

  it('shares a CSV file that Excel reads as UTF-8', async () => {
    const { leader } = await createHistory(['present'], 'செல்வி முருகன்');
    const { sharing } = await openReport(leader);

    await pressButton('Export CSV');

    const content = expect.stringMatching(/^\uFEFFMember,Attendance %.*செல்வி முருகன்,100,1,1/s);
    await waitFor(() => expect(sharing.shareTextFile).toHaveBeenCalledWith(expect.objectContaining({ content })));
  });
});

describe('the chapter report', () => {
  it('shares the totals since the last meeting as text', async () => {
    const { leader, member } = await createHistory(['absent', 'present']);
    await giveReferral(member, leader);
    const { sharing } = await renderAdminArea(leader, 'Chapter report');

    await pressButton('Share summary');

    expect(sharing.shareText).toHaveBeenCalledWith(expect.stringMatching(/Referrals given: 1\n.*Attendance: 50%$/s));
  });
});
