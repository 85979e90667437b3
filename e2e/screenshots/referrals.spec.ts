import { createChapterMembers, createMember, giveReferral } from '../../test/support/fixtures';
import { test } from '../support/test';

test('referral form', async ({ app }) => {
  await app.open('meera@example.com');
  await app.pressButton(/^Referral$/);
  await app.pressButton('Give to:');
  await app.capture('member-picker');

  await app.pressButton('Dev Patel');
  await app.fillField('Contact name', 'Sanjay Bhosale');
  await app.fillField('Phone or email', '98220 123');
  await app.fillField('What they need', '20,000 printed cartons a month for a new snack brand');
  await app.pressButton('Give referral');
  await app.capture('referral-form-error');
});

test('referral list and detail', async ({ app }) => {
  const [giver, receiver] = await createChapterMembers(
    { fullName: 'Arjun Rao', businessName: 'Rao Cloud Systems' },
    {},
  );
  const referral = await giveReferral(giver, receiver);
  await receiver.api.put(`/referrals/${referral.id}/status`, { status: 'inProgress' });
  await giveReferral(giver, receiver, {
    contactName: 'Kavita Joshi',
    heat: 'hot',
    need: 'Interiors for a 12-chair dental clinic',
  });
  await app.open(receiver.email);
  await app.pressTab('Activity');
  await app.pressTab('Received');
  await app.capture('referrals-received');

  await app.pressButton('Filter by status');
  await app.capture('referrals-filter');

  await app.pressControl('radio', 'In progress');
  await app.pressButton('Rohit Deshmukh');
  await app.capture('referral-detail');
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
