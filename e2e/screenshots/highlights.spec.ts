import { createMember, getDateFromToday } from '../../test/support/fixtures';
import { test } from '../support/test';

async function openHighlights(app) {
  await app.pressTab('Admin');
  await app.pressButton(/^Highlights/);
}

test('the demo chapter’s highlights', async ({ app, page }) => {
  await app.open('meera@example.com');
  await openHighlights(app);
  await app.capture('highlights-live');

  await app.pressTab('Scheduled');
  await app.pressButton('Actions for Annual');
  await app.capture('highlight-menu');

  await app.pressButton('Its photo, text or dates');
  await app.capture('highlight-edit');

  await app.stallRequests('/images');
  page.on('filechooser', (chooser) => chooser.setFiles('assets/icon.png'));
  await app.pressButton('Gallery');
  await app.expectText('Uploading photo');
  await app.capture('highlight-uploading');

  await app.pressButton('Cancel upload');
  await app.failRequests('/images');
  await app.pressButton('Gallery');
  await app.expectText('Retry upload');
  await app.capture('highlight-upload-failed');

  await app.pressButton('Cancel upload');
  // Chromium denies every permission that is not in this list.
  await page.context().grantPermissions([]);
  await app.pressButton('Camera');
  await app.expectText('Settings');
  await app.capture('highlight-camera-refused');
});

test('a chapter’s first highlight', async ({ app, page }) => {
  await app.open((await createMember({ fullName: 'Zoya Merchant', role: 'president' })).email);
  await app.expectText('No chapter updates yet');
  await app.capture('home-leader-empty');

  await app.pressButton('No chapter updates yet');
  await app.pressButton('Save highlight');
  await app.capture('highlight-new-error');

  await app.fillField('Title', 'Nominations are open');
  await app.fillField('Caption (optional)', 'Stand for next year’s leadership team');
  // Scrolling in a short window keeps the dates in view in every variant.
  await page.setViewportSize({ width: 360, height: 500 });
  await page.getByLabel('Active').scrollIntoViewIfNeeded();
  await app.capture('highlight-new');

  await app.pressButton('Save highlight');
  await app.pressButton('highlight 1 of 1');
  await app.capture('highlight-detail-no-image');
});

test('highlight list states', async ({ app }) => {
  await app.open((await createMember({ role: 'president' })).email);
  await openHighlights(app);
  await app.capture('highlights-empty');

  await app.stallRequests('/highlights');
  await app.pressTab('Ended');
  await app.capture('highlights-loading', { isLoading: true });

  await app.failRequests('/highlights');
  await app.pressTab('Off');
  await app.capture('highlights-error');

  await app.setAirplaneMode(true);
  await app.pressTab('Scheduled');
  await app.capture('highlights-offline');
});

test('an expired leader’s highlights', async ({ app }) => {
  await app.open((await createMember({ role: 'president', membershipExpiry: getDateFromToday(-1) })).email);
  await openHighlights(app);
  await app.capture('highlights-expired');
});
