import { createMember } from '../../test/support/fixtures';
import { test } from '../support/test';

const DIRECTORY_SEARCH = 'Name, business or city';

test('directory', async ({ app }) => {
  await app.open('meera@example.com');
  await app.pressTab('Directory');
  await app.capture('directory');

  await app.fillField(DIRECTORY_SEARCH, 'leather');
  await app.expectText('No match in your chapter');
  await app.capture('directory-empty');

  await app.pressButton('Clear search');
  await app.pressTab('Worldwide');
  await app.pressTab('Manufacturing');
  await app.capture('directory-worldwide');

  await app.pressTab(/^All$/);
  await app.fillField(DIRECTORY_SEARCH, 'acountant');
  await app.expectText('Close matches');
  await app.capture('directory-typo');

  await app.setAirplaneMode(true);
  await app.capture('directory-offline');
});

test('directory states', async ({ app }) => {
  await app.open('meera@example.com');
  await app.pressTab('Directory');
  await app.stallRequests('/members');
  await app.pressTab('Worldwide');
  await app.capture('directory-loading', { isLoading: true });

  await app.failRequests('/members');
  await app.pressTab('Retail');
  await app.capture('directory-error');
});

test('member picker', async ({ app }) => {
  await app.open('meera@example.com');
  await app.pressButton(/^Referral$/);
  await app.pressButton('Give to:');
  await app.capture('member-picker-recent');

  await app.fillField('Search all chapters', 'ani');
  await app.expectText('Chennai Marina');
  await app.capture('member-picker-worldwide');

  await app.setAirplaneMode(true);
  await app.fillField('Search your chapter', 'leather');
  await app.capture('member-picker-offline');
});

test('member picker in a new chapter', async ({ app }) => {
  await app.open((await createMember()).email);
  await app.pressButton(/^Referral$/);
  await app.pressButton('Give to:');
  await app.capture('member-picker-empty');
});
