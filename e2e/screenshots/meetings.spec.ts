import { createMember, getDateFromToday, runSql } from '../../test/support/fixtures';
import { createMeetingLeader, listMeetings } from '../../test/support/meetingFixtures';
import { test } from '../support/test';

const PRESIDENT_EMAIL = 'meera@example.com';

async function openAdminArea(app, email, title) {
  await app.open(email);
  await app.pressTab('Admin');
  await app.pressButton(title);
}

async function scrollDown(page, distance) {
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, distance);
}

test('meeting settings', async ({ app }) => {
  await openAdminArea(app, PRESIDENT_EMAIL, /^Meeting settings/);
  await app.capture('meeting-settings');

  await app.pressButton('Moved');
  await app.capture('meeting-menu');

  await app.pressButton('Emergency reschedule');
  await app.pressButton('Reschedule and notify');
  await app.capture('meeting-emergency');
});

test('meeting defaults', async ({ app }) => {
  await openAdminArea(app, PRESIDENT_EMAIL, /^Meeting settings/);
  await app.pressButton('Change');
  await app.capture('meeting-defaults');
});

test('cancelling a meeting offline', async ({ app }) => {
  await openAdminArea(app, PRESIDENT_EMAIL, /^Meeting settings/);
  await app.pressButton('Regular');
  await app.pressButton('Cancel meeting');
  await app.setAirplaneMode(true);
  await app.capture('meeting-cancel-offline');
});

test('a member’s schedule', async ({ app, page }) => {
  await app.open('priya@example.com');
  await app.pressButton('Next chapter meeting');
  await app.capture('meeting-schedule');

  // Without a listener Playwright dismisses the preview's dialog, which denies calendar access.
  page.removeAllListeners('dialog');
  await app.pressButton('Add to calendar');
  await app.expectText('can’t use your calendar');
  await app.capture('meeting-calendar-refused');

  await app.pressTab('Your attendance');
  await app.capture('own-attendance');
});

test('a new member’s attendance', async ({ app }) => {
  await app.open((await createMeetingLeader(1)).email);
  await app.pressButton('Next chapter meeting');
  await app.pressTab('Your attendance');
  await app.capture('own-attendance-empty');
});

test('roll call', async ({ app, page }) => {
  await openAdminArea(app, PRESIDENT_EMAIL, /^Attendance/);
  await app.capture('roll-call');

  await scrollDown(page, 5000);
  await app.capture('roll-call-end');

  await app.pressButton(/of \d+ marked/);
  await app.capture('meeting-picker');

  await app.pressButton('Add a past meeting');
  await app.capture('meeting-add-past');
});

test('roll call without a signal', async ({ app }) => {
  const leader = await createMeetingLeader(0);
  for (const fullName of ['Asha Rao', 'Venkatanarasimha Subramaniam Krishnamoorthy V', 'सुनीता देशपांडे']) {
    await createMember({ chapterId: leader.chapterId, fullName });
  }
  await openAdminArea(app, leader.email, /^Attendance/);
  await app.fillField('Search members', 'Kavita');
  await app.capture('roll-call-no-match');

  await app.setAirplaneMode(true);
  await app.pressButton('Show everyone');
  await app.pressControl('radio', 'Asha Rao: Excused');
  await app.pressButton('Rest are present');
  await app.capture('roll-call-offline');

  const [meeting] = await listMeetings(leader);
  await leader.api.patch(`/meetings/${meeting.id}`, { kind: 'cancelled' });
  await app.setAirplaneMode(false);
  await app.expectText('See all meetings');
  await app.capture('roll-call-cancelled');
});

test('an expired leader', async ({ app }) => {
  const { id, email } = await createMeetingLeader(0);
  await runSql('update members set membership_expiry = $2 where id = $1', [id, getDateFromToday(-1)]);
  await openAdminArea(app, email, /^Attendance/);
  await app.capture('roll-call-expired');

  await app.pressButton('Back');
  await app.pressButton(/^Meeting settings/);
  await app.capture('meeting-settings-expired');
});

test('attendance report', async ({ app, page }) => {
  await openAdminArea(app, PRESIDENT_EMAIL, /^Attendance/);
  await app.pressButton('Attendance report');
  await app.capture('attendance-report');

  await app.pressButton('Sort:');
  await app.pressControl('radio', 'Lowest first');
  await app.expectText('Sort: Lowest first');
  await scrollDown(page, 460);
  await app.capture('attendance-report-members');

  await app.pressTab('Custom');
  await app.capture('report-custom-range');
});

test('chapter report', async ({ app, page }) => {
  await openAdminArea(app, PRESIDENT_EMAIL, /^Chapter report/);
  await app.capture('chapter-report');

  await app.pressTab('12 months');
  await app.expectText('Sort: Points');
  await scrollDown(page, 406);
  await app.capture('chapter-report-members');
});

const STATE_SETUPS = {
  empty: () => undefined,
  loading: (app, path) => app.stallRequests(path),
  error: (app, path) => app.failRequests(path),
};

for (const [state, setUpRequests] of Object.entries(STATE_SETUPS)) {
  test(`${state} states`, async ({ app }) => {
    const options = { isLoading: state === 'loading' };
    const { email } = await createMember({ role: 'president', fullName: 'Zoya Merchant' });
    for (const path of ['/attendance/roll-call', '/attendance/report', '/meetings/schedule', '/reports/chapter']) {
      await setUpRequests(app, path);
    }
    await openAdminArea(app, email, /^Meeting settings/);
    await app.capture(`meeting-settings-${state}`, options);

    await app.pressButton('Back');
    await app.pressButton(/^Chapter report/);
    await app.capture(`chapter-report-${state}`, options);

    await app.pressButton('Back');
    await app.pressButton(/^Attendance/);
    await app.capture(`roll-call-${state}`, options);

    await app.pressButton('Attendance report');
    await app.capture(`attendance-report-${state}`, options);
  });
}
