import { createChapterMembers, waitForSignInCode } from '../../test/support/fixtures';
import { expect, test } from '../support/test';

test('a member signs in, gives a referral and gains 10 points', async ({ app, page }) => {
  const [giver] = await createChapterMembers({ fullName: 'Asha Rao' }, { fullName: 'Bala Nair' });
  await app.open();
  await app.fillField('Email', giver.email);
  await app.pressButton('Send code');
  await app.fillField('Six-digit code', await waitForSignInCode(giver.email));

  await app.pressButton(/^Referral$/);
  await app.pressButton('Give to:');
  await app.pressButton('Bala Nair');
  await app.fillField('Contact name', 'Sanjay Bhosale');
  await app.fillField('Phone or email', '90000 00201');
  await app.fillField('What they need', 'Printed cartons');
  await app.pressButton('Give referral');

  await expect(page.getByLabel('Biz Score 10', { exact: true })).toBeVisible();
});
