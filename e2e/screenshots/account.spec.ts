import { createChapterMembers, createMember, runSql } from '../../test/support/fixtures';
import { test } from '../support/test';

async function openSettings(app) {
  await app.pressButton('Your profile');
  await app.pressButton('Settings');
}

async function saveReferral(app, contactName, contactInfo) {
  await app.pressButton(/^Referral$/);
  await app.pressButton('Give to:');
  await app.pressButton('Priya Nair');
  await app.fillField('Contact name', contactName);
  await app.fillField('Phone or email', contactInfo);
  await app.fillField('What they need', 'Printed cartons');
  await app.pressButton('Give referral');
}

test('notifications', async ({ app }) => {
  await app.open('meera@example.com');
  await app.failRequests('/notifications');
  await app.pressButton(/^Notifications/);
  await app.capture('notifications-error');

  await app.restoreRequests();
  await app.pressButton('Retry');
  await app.capture('notifications');
});

test('settings', async ({ app }) => {
  const { email } = await createMember({ email: 'asha.rao@example.com' });
  await app.open(email);
  await app.pressButton(/^Notifications/);
  await app.capture('notifications-empty');

  await app.pressButton(/^Back$/);
  await openSettings(app);
  await app.capture('settings');

  for (const [row, name] of [
    ['Outbox', 'outbox-empty'],
    ['Privacy notice', 'privacy'],
  ]) {
    await app.pressButton(row);
    await app.capture(name);
    await app.pressButton(/^Back$/);
  }

  await app.pressButton('Delete my data');
  await app.capture('data-deletion');

  await app.pressButton('Request deletion');
  await app.capture('data-deletion-requested');
});

test('deletion queue', async ({ app }) => {
  const [president, member] = await createChapterMembers(
    { role: 'president', fullName: 'Meera Kulkarni' },
    { fullName: 'Tarun Khanna' },
  );
  const { id } = await member.api.post('/deletion-requests', { id: crypto.randomUUID() });
  await runSql(`update deletion_requests set requested_at = now() - interval '25 days' where id = $1`, [id]);
  await app.open(president.email);
  await app.pressTab('Admin');
  await app.pressButton(/^Deletion requests/);
  await app.capture('deletion-queue');

  await app.pressButton('Delete data now');
  await app.expectText('No open requests');
  await app.capture('deletion-queue-empty');
});

test('outbox', async ({ app }) => {
  const [giver, receiver] = await createChapterMembers({}, { fullName: 'Priya Nair' });
  await app.open(giver.email);
  await app.failRequests('/referrals');
  await saveReferral(app, 'Priya', receiver.email);
  await app.expectText('Pending');
  await app.restoreRequests();
  await app.expectText(/^Failed$/);
  await app.setAirplaneMode(true);
  await saveReferral(app, 'Sanjay Bhosale', '90000 00201');

  await app.pressButton('1 item will send');
  await app.capture('outbox');
});

test('first launch without the server', async ({ app, page }) => {
  await app.stallRequests('/members/me');
  await app.open('priya@example.com');
  await page.getByLabel('Loading').waitFor();
  await app.capture('launch-loading', { isLoading: true });

  await app.failRequests('/members/me');
  await app.open();
  await app.expectText('Retry');
  await app.capture('launch-error');
});

test('error boundary', async ({ app, page }) => {
  await page.route('**/home', (route) => route.fulfill({ json: {} }));
  await app.open('priya@example.com');
  await app.expectText('Something went wrong');
  await app.capture('crash');
});
