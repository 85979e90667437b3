import { createChapterMembers, createMember, getDateFromToday, runSql } from '../../test/support/fixtures';
import { createEmail, logInduction } from '../../test/support/rosterFixtures';
import { test } from '../support/test';

async function openInductions(app, email) {
  await app.open(email);
  await app.pressTab('Activity');
  await app.pressTab('Inductions');
}

test('induction list and detail', async ({ app }) => {
  await openInductions(app, 'priya@example.com');
  await app.capture('inductions');

  await app.pressButton('Joined');
  await app.capture('induction-detail-joined');

  await app.pressButton('Back');
  await app.pressButton('Manasi Apte');
  await app.capture('induction-detail');

  await app.pressButton(/^Edit$/);
  await app.capture('induction-edit');
});

test('induction form of a leader', async ({ app }) => {
  await app.open('meera@example.com');
  await app.pressButton(/^Induction$/);
  await app.fillField('New member’s name', 'Sanjay Bhosale');
  await app.fillField('Their email', 'sanjay@example');
  await app.pressButton('Inducted by:');
  await app.pressButton('Dev Patel');
  await app.pressButton('Log induction');
  await app.capture('induction-form-leader-error');
});

test('induction approval under Invited', async ({ app }) => {
  await app.open('meera@example.com');
  await app.pressTab('Admin');
  await app.pressButton(/^Members/);
  await app.pressTab('Invited');
  await app.expectText('Induction to approve');
  await app.capture('induction-approval');
});

test('induction decision', async ({ app }) => {
  const [member] = await createChapterMembers({ fullName: 'सुनीता देशपांडे' });
  await logInduction(member, { fullName: 'Venkatanarasimha Subramaniam Krishnamoorthy V' });
  await runSql(`update members set role = 'vp' where id = $1`, [member.id]);
  await openInductions(app, member.email);
  await app.pressButton('Venkatanarasimha');
  await app.capture('induction-detail-leader');

  await app.pressButton('Reject');
  await app.expectText('Rejected');
  await app.capture('induction-detail-rejected');
});

test('inductions when empty and offline', async ({ app }) => {
  const { email } = await createMember({ fullName: 'Arjun Rao', businessName: 'Rao Cloud Systems' });
  await openInductions(app, email);
  await app.capture('inductions-empty');

  await app.pressButton('Log an induction');
  await app.fillField('New member’s name', 'Sanjay Bhosale');
  await app.fillField('Their email', createEmail('sanjay'));
  await app.capture('induction-form');

  await app.setAirplaneMode(true);
  await app.pressButton('Log induction');
  await app.expectText('Pending');
  await app.capture('inductions-offline');
});

test('inductions when loading, failed and expired', async ({ app }) => {
  const { email } = await createMember({ membershipExpiry: getDateFromToday(-1) });
  await app.stallRequests('/inductions');
  await openInductions(app, email);
  await app.capture('inductions-loading', { isLoading: true });

  await app.failRequests('/inductions');
  await openInductions(app, email);
  await app.capture('inductions-error');

  await app.restoreRequests();
  await app.pressButton('Retry');
  await app.pressButton('New induction');
  await app.capture('inductions-expired', { hasToast: true });
});
