import { createMember } from '../../test/support/fixtures';
import { createLongNameFixture } from '../support/longNameFixture';
import { test } from '../support/test';

async function openNotes(app, email) {
  await app.open(email);
  await app.pressTab('Activity');
  await app.pressTab('Thank-yous');
}

test('thank-you form', async ({ app }) => {
  await app.open('meera@example.com');
  await app.pressButton(/^Thank-you$/);
  await app.capture('thank-you-form-blank');

  await app.pressButton('Send thank-you');
  await app.capture('thank-you-form-errors');

  await app.pressButton('Linked referral');
  await app.capture('thank-you-referral-picker');

  await app.pressButton('Rohit Deshmukh');
  await app.fillField('Note (optional)', 'Signed the fit-out today. Thank you for the introduction!');
  await app.fillField('Amount in rupees', '250000');
  await app.capture('thank-you-form');

  await app.pressButton('Thank:');
  await app.pressButton('Dev Patel');
  await app.pressButton('Linked referral');
  await app.capture('thank-you-referral-picker-empty');
});

test('received thank-yous', async ({ app }) => {
  await openNotes(app, 'priya@example.com');
  await app.pressTab('Received');
  await app.capture('thank-yous-received');

  await app.pressButton('Referral:');
  await app.capture('thank-you-detail-received');
});

test('given thank-yous', async ({ app }) => {
  await openNotes(app, 'meera@example.com');
  await app.pressButton('₹11,80,000');
  await app.capture('thank-you-detail-locked');

  await app.pressButton(/^Back$/);
  await app.pressButton('₹2,50,000');
  await app.capture('thank-you-detail');
});

test('thank-yous with long names', async ({ app }) => {
  await openNotes(app, (await createLongNameFixture()).member.email);
  await app.capture('thank-yous-long-names');

  await app.pressButton('₹10,00,00,000');
  await app.capture('thank-you-detail-long-names');

  await app.pressButton(/^Edit$/);
  await app.fillField('Amount in rupees', '99999999.99');
  await app.capture('thank-you-edit');
});

test('a pending thank-you', async ({ app }) => {
  await openNotes(app, (await createLongNameFixture()).member.email);
  await app.pressButton('New thank-you');
  await app.pressButton('Linked referral');
  await app.pressButton('Dr. Annapoorneshwari');
  await app.setAirplaneMode(true);
  await app.fillField('Note (optional)', 'The whole hospital wing. Thank you!');
  await app.fillField('Amount in rupees', '100000000');
  await app.capture('thank-you-form-offline');

  await app.pressButton('Send thank-you');
  await app.capture('thank-yous-pending');
});

test('thank-you list states', async ({ app }) => {
  await openNotes(app, (await createMember()).email);
  await app.capture('thank-yous-empty');

  await app.failRequests('/thanks');
  await app.pressButton('Filter by period');
  await app.capture('thank-yous-filter');

  await app.pressControl('radio', 'Last 6 months');
  await app.capture('thank-yous-error');
});
