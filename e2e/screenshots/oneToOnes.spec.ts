import { createMember, getDateFromToday } from '../../test/support/fixtures';
import { createLongNameFixture } from '../support/longNameFixture';
import { test } from '../support/test';

async function openOneToOnes(app, email) {
  await app.open(email);
  await app.pressTab('Activity');
  await app.pressTab('1-to-1s');
}

test('1-to-1 form', async ({ app }) => {
  await app.open('meera@example.com');
  await app.pressButton(/^Meeting$/);
  await app.pressButton('Met with:');
  await app.pressButton('Arjun Rao');
  await app.fillField('Topics', 'Offices that are moving this year, and who introduces whom');
  await app.capture('one-to-one-form');
});

test('1-to-1 list and detail', async ({ app }) => {
  await openOneToOnes(app, 'meera@example.com');
  await app.capture('one-to-ones');

  await app.pressButton('Payal Jhaveri');
  await app.capture('one-to-one-detail-locked');

  await app.pressButton(/^Back$/);
  await app.pressButton('Arjun Rao');
  await app.capture('one-to-one-detail');

  await app.pressButton(/^Edit$/);
  await app.capture('one-to-one-edit');
});

test('1-to-1s with long names, duplicate and pending', async ({ app }) => {
  await openOneToOnes(app, (await createLongNameFixture()).member.email);
  await app.pressButton('New 1-to-1');
  await app.pressButton('Met with:');
  await app.pressButton('Venkatanarasimha');
  await app.fillField('Topics', 'A tour of the machine shop');
  await app.pickDateOrTime('Date', getDateFromToday(-1));
  await app.pressButton('Log 1-to-1');
  await app.expectText('is already logged');
  await app.capture('one-to-one-form-duplicate');

  await app.setAirplaneMode(true);
  await app.pickDateOrTime('Date', getDateFromToday());
  await app.pressButton('Log 1-to-1');
  await app.capture('one-to-ones-pending');

  await app.pressButton('A tour of the machine shop');
  await app.capture('one-to-one-detail-pending');
});

test('1-to-1 list states', async ({ app }) => {
  await openOneToOnes(app, (await createMember()).email);
  await app.capture('one-to-ones-empty');

  await app.stallRequests('/one-to-ones');
  await app.pressButton('Filter by period');
  await app.pressControl('radio', 'Last 6 months');
  await app.capture('one-to-ones-loading', { isLoading: true });

  await app.setAirplaneMode(true);
  await app.pressButton('Filter by period');
  await app.pressControl('radio', 'Last 12 months');
  await app.capture('one-to-ones-offline');
});

test('an expired member’s 1-to-1s', async ({ app }) => {
  await openOneToOnes(app, 'anil@example.com');
  await app.pressButton('New 1-to-1');
  await app.capture('one-to-ones-expired', { hasToast: true });
});
