import { writeThankYouNote } from '../../test/support/activityFixtures';
import {
  createChapterMembers,
  createMember,
  getDateFromToday,
  giveReferral,
  runSql,
} from '../../test/support/fixtures';
import { test } from '../support/test';

test('admin home and activity review', async ({ app }) => {
  await app.open('meera@example.com');
  await app.pressTab('Admin');
  await app.capture('admin-home');
  await app.pressButton('Activity review');
  await app.capture('activity-review');
});

test('admin home states', async ({ app, page }) => {
  const leader = await createMember({ role: 'treasury', membershipExpiry: getDateFromToday(-1) });
  const openAdmin = async () => {
    await app.open(leader.email);
    await app.pressTab('Admin');
  };
  await app.stallRequests('/admin/overview');
  await openAdmin();
  await app.capture('admin-home-loading', { isLoading: true });
  await app.failRequests('/admin/overview');
  await openAdmin();
  await app.capture('admin-home-error');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await app.pressButton('Retry');
  await app.capture('admin-home-expired');
  await app.pressButton('Activity review');
  await app.capture('activity-review-empty');
  await app.setAirplaneMode(true);
  await app.pressButton(/^Back$/);
  await app.capture('admin-home-offline');
});

test('a deletion request that is due', async ({ app }) => {
  const [leader, member] = await createChapterMembers({ role: 'vp' }, { membershipExpiry: getDateFromToday(9) });
  const { id } = await member.api.post('/deletion-requests', { id: crypto.randomUUID() });
  await runSql(`update deletion_requests set requested_at = now() - interval '27 days' where id = $1`, [id]);
  await app.open(leader.email);
  await app.pressTab('Admin');
  await app.expectText('A deletion request is due');
  await app.capture('admin-home-deletion-due');
});

test('voiding a record', async ({ app }) => {
  const [leader, giver, receiver] = await createChapterMembers(
    { role: 'president', fullName: 'Meera Kulkarni' },
    { fullName: 'Venkatanarasimharajuvaripeta Subramanian Iyer' },
    { fullName: 'अनन्या देशपांडे' },
  );
  await giveReferral(leader, receiver);
  await writeThankYouNote(receiver, giver, { amountInr: '100000000' });
  await app.open(leader.email);
  await app.pressTab('Admin');
  await app.pressButton('Activity review');
  await app.pressButton('Meera Kulkarni to');
  await app.capture('activity-record-own');
  await app.pressButton('Close');
  await app.pressButton('₹10,00,00,000');
  await app.pressButton('Void and notify');
  await app.capture('activity-record-void');
  await app.fillField('Reason for voiding', 'Two extra zeros. Please log it again as ₹10,00,000.');
  await app.pressButton('Void and notify');
  await app.expectText(/^Voided$/);
  await app.capture('activity-review-voided');
  await app.pressButton('₹10,00,00,000');
  await app.capture('activity-record-voided');
});

test('chapters', async ({ app }) => {
  await app.open('lakshmi@example.com');
  await app.pressTab('Admin');
  await app.capture('admin-home-super-admin');
  await app.pressButton('Create or edit a chapter');
  await app.capture('chapters');
  await app.pressButton('Pune Pioneers');
  await app.capture('chapter-edit');
  await app.pressButton('Close');
  await app.fillField('Chapter or city', 'Atlantis');
  await app.expectText('No chapter matches');
  await app.capture('chapters-no-match');
  await app.pressButton('New chapter');
  await app.fillField('Chapter name', 'Nashik Navigators');
  await app.pressButton('Create chapter');
  await app.capture('chapter-form');
  await app.pressButton('Time zone:');
  await app.capture('chapter-time-zone');
});

test('a new chapter', async ({ app, page }) => {
  await app.open('lakshmi@example.com');
  await app.pressTab('Admin');
  await app.pressButton(/^Chapters/);
  await app.pressButton('New chapter');
  await app.fillField('Chapter name', 'Kolhapur Connect');
  await app.fillField('City', 'Kolhapur');
  await app.pressButton('Create chapter');
  await app.expectText('Start by importing');
  await app.capture('admin-home-new-chapter');

  await app.pressButton('Start by importing');
  await app.capture('admin-members-new-chapter');

  await app.pressButton('Import roster');
  page.on('filechooser', (chooser) => chooser.setFiles('dev/sample-roster.csv'));
  await app.pressButton('Choose a file');
  await app.pressButton('Import 6 members');
  await app.pressButton('Done');
  await app.expectText('Not sent yet');
  await app.capture('admin-members-unsent');

  await app.pressButton(/^Back$/);
  await app.expectText('This chapter has no President');
  await app.capture('admin-home-no-president');

  await app.pressButton('Chapter:');
  await app.capture('chapter-picker');
});

test('points and tiers', async ({ app }) => {
  await app.open('lakshmi@example.com');
  await app.pressTab('Admin');
  await app.pressButton('Points and tiers');
  await app.capture('scoring-settings');
  await app.pressButton('Edit tiers');
  await app.fillField('Tier 3', 'Silver');
  await app.pressButton('Save tiers');
  await app.expectText('Another tier has this name');
  await app.capture('tiers-form');
  await app.pressButton('Close');
  await app.pressButton('Thank-you received');
  await app.capture('scoring-rule-form');
});
