import {
  createChapterMembers,
  createMember,
  getDateFromToday,
  giveReferral,
  runSql,
} from '../../test/support/fixtures';
import { createLongNameFixture } from '../support/longNameFixture';
import { test } from '../support/test';

test('referral form', async ({ app }) => {
  await app.open('meera@example.com');
  await app.pressButton(/^Referral$/);
  await app.pressButton('Give to:');
  await app.pressButton('Dev Patel');
  await app.fillField('Contact name', 'Sanjay Bhosale');
  await app.fillField('Phone or email', '98220 123');
  await app.fillField('What they need', '20,000 printed cartons a month for a new snack brand');
  await app.pressButton('Give referral');
  await app.capture('referral-form-error');
});

test('referral form with the phone’s contacts', async ({ app, page }) => {
  await app.open('meera@example.com');
  await app.pressButton(/^Referral$/);
  await app.pressButton('From contacts');
  await app.capture('referral-form-contact-choice');

  await app.pressButton('90000 00201');
  // Playwright dismisses a dialog that has no listener, which refuses the preview's permission prompt.
  page.removeAllListeners('dialog');
  await app.pressButton('From contacts');
  await app.expectText('can’t use your contacts');
  await app.capture('referral-form-contacts-refused');
});

test('received referrals', async ({ app }) => {
  await app.open('meera@example.com');
  await app.pressTab('Activity');
  await app.pressTab('Received');
  await app.capture('referrals-received');

  const contactsByState = { new: 'Kavita Joshi', open: 'Rohit Deshmukh', won: 'Aniket Sabnis', thanked: 'Leela Menon' };
  for (const [state, contactName] of Object.entries(contactsByState)) {
    await app.pressButton(contactName);
    await app.capture(`referral-detail-${state}`);
    await app.pressButton(/^Back$/);
  }

  await app.pressButton('Filter by status');
  await app.capture('referrals-filter');

  await app.pressControl('radio', 'Won');
  await app.capture('referrals-won');
});

test('given referrals', async ({ app }) => {
  await app.open('meera@example.com');
  await app.pressTab('Activity');
  await app.capture('referrals-given');

  await app.pressButton('Radhika Oak');
  await app.capture('referral-detail-locked');

  await app.pressButton(/^Back$/);
  await app.pressButton('Sanjay Bhosale');
  await app.capture('referral-detail-giver');

  await app.pressButton(/^Edit$/);
  await app.capture('referral-edit');
});

test('referrals with long names, and pending', async ({ app }) => {
  const { member } = await createLongNameFixture();
  await app.open(member.email);
  await app.pressTab('Activity');
  await app.pressTab('Received');
  await app.capture('referrals-long-names');

  await app.setAirplaneMode(true);
  await app.pressButton('Mark contacted');
  await app.capture('referrals-pending');

  await app.pressButton('Dr. Annapoorneshwari');
  await app.capture('referral-detail-pending');
});

test('an expired member’s referral', async ({ app }) => {
  const [giver, receiver] = await createChapterMembers({ fullName: 'Arjun Rao' }, {});
  await giveReferral(giver, receiver);
  await runSql('update members set membership_expiry = $1 where id = $2', [getDateFromToday(-1), receiver.id]);
  await app.open(receiver.email);
  await app.pressTab('Activity');
  await app.pressTab('Received');
  await app.pressButton('Rohit Deshmukh');
  await app.pressButton('Won · thank Arjun');
  await app.capture('referral-detail-expired', { hasToast: true });
});

test('waiting referrals offline', async ({ app, page }) => {
  const receivedListResponse = page.waitForResponse('**/referrals?direction=received');
  await app.open('meera@example.com');
  await (await receivedListResponse).finished();
  await app.expectText('Biz Score');
  await app.setAirplaneMode(true);
  await app.pressButton('referrals are waiting');
  await app.expectText('Kavita Joshi');
  await app.capture('referrals-waiting-offline');
});

test('a referral that its giver has deleted', async ({ app }) => {
  const [giver, receiver] = await createChapterMembers({}, {});
  const { id } = await giveReferral(giver, receiver);
  await app.open(receiver.email);
  await app.expectText('1 referral is waiting');
  await giver.api.delete(`/referrals/${id}`);
  await app.pressButton('1 referral is waiting');
  await app.capture('referral-detail-deleted');
});

test('referral list states', async ({ app }) => {
  const { email } = await createMember();
  await app.open(email);
  await app.pressTab('Activity');
  await app.capture('referrals-empty');

  await app.stallRequests('/referrals');
  await app.pressButton('Filter by status');
  await app.pressControl('radio', 'Won');
  await app.capture('referrals-loading', { isLoading: true });

  await app.failRequests('/referrals');
  await app.pressButton('Filter by status');
  await app.pressControl('radio', 'Lost');
  await app.capture('referrals-error');
});
