import { createMember } from '../../test/support/fixtures';
import { expect, test } from '../support/test';

test('a leader adds a highlight with a photo, which Home then loads from the server', async ({ app, page }) => {
  page.on('filechooser', (chooser) => chooser.setFiles('assets/icon.png'));
  await app.open((await createMember({ role: 'president' })).email);

  await app.pressButton('No chapter updates yet');
  await app.pressButton('Gallery');
  await expect(page.getByLabel('Remove photo')).toBeVisible();
  await app.fillField('Title', 'Annual dinner');
  await app.pressButton('Save highlight');

  const image = page.getByLabel('Annual dinner, highlight 1 of 1').locator('img[src*="/images/"]');
  await expect(image).toHaveJSProperty('naturalWidth', 1024);
});
