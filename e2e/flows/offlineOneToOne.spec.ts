import { createChapterMembers } from '../../test/support/fixtures';
import { expect, test } from '../support/test';

test('a 1-to-1 logged offline survives a restart, then syncs', async ({ app, page }) => {
  const [member] = await createChapterMembers({ fullName: 'Asha Rao' }, { fullName: 'Bala Nair' });
  await app.open(member.email);
  await app.pressButton(/^Meeting$/);
  await app.pressButton('Met with:');
  await app.pressButton('Bala Nair');
  await app.setAirplaneMode(true);
  await app.fillField('Topics', 'Ideal clients');
  await app.pressButton('Log 1-to-1');
  await app.expectText('Saved on your phone');

  // The preview needs a network to load its bundle, so a failing API keeps the entry queued through the restart.
  await app.failRequests('/one-to-ones');
  await app.setAirplaneMode(false);
  await page.reload();
  await app.pressTab('Activity');
  await app.pressTab('1-to-1s');
  await app.expectText(/^Pending$/);

  await app.setAirplaneMode(true);
  await page.unrouteAll();
  await app.setAirplaneMode(false);
  await app.pressTab('Home');

  await expect(page.getByLabel('Biz Score 5', { exact: true })).toBeVisible();
});
