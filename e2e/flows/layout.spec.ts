import { createPair } from '../../test/support/fixtures';
import { expect, test } from '../support/test';

const FULL_INTERSECTION = { ratio: 1 };

test.use({ viewport: { width: 360, height: 560 } });

test.beforeEach(async ({ app }) => {
  const [member] = await createPair();
  await app.open(member.email);
});

test('a form scrolls up to its first error, on a field without a keyboard too', async ({ app, page }) => {
  await app.pressButton(/^Referral$/);
  await page.getByText('Heat', { exact: true }).evaluate((label) => label.scrollIntoView());
  await expect(page.getByText('Give to', { exact: true })).not.toBeInViewport();

  await app.pressButton('Give referral');

  await expect(page.getByText('Give to', { exact: true })).toBeInViewport(FULL_INTERSECTION);
  await expect(page.getByLabel('Contact name')).not.toBeFocused();
});

test('a form scrolls down to the error of its last field', async ({ app, page }) => {
  await app.pressButton('Your profile');
  await app.pressButton('Edit profile');
  await app.fillField('Website', 'ftp://example.com');
  await page.getByLabel('Full name').scrollIntoViewIfNeeded();

  await app.pressButton('Save profile');

  await expect(page.getByText('Enter a web address')).toBeInViewport(FULL_INTERSECTION);
});

test('a toast shows above the pinned leaderboard row', async ({ app, page }) => {
  await app.pressButton(/^Meeting$/);
  await app.pressButton('Met with:');
  await app.pressButton('Bala Nair');
  await app.fillField('Topics', 'Exports');
  await app.pressButton('Log 1-to-1');
  const toast = page.getByRole('alert').filter({ hasText: 'logged' });
  await expect(toast).toBeVisible();

  await app.pressTab('Score');

  const rowBox = await page.getByRole('button', { name: /^You, / }).boundingBox();
  const getToastBottom = () => toast.evaluate((element) => element.getBoundingClientRect().bottom);
  await expect.poll(getToastBottom).toBeLessThan(rowBox.y);
});
