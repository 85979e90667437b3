import { createMember } from '../../test/support/fixtures';
import { test } from '../support/test';

test('sign-in', async ({ app }) => {
  await app.open();
  await app.expectText('Good business');
  await app.capture('sign-in');

  await app.fillField('Email', 'stranger@example.com');
  await app.pressButton('Send code');
  await app.expectText('Ask your chapter admin');
  await app.capture('sign-in-not-invited');

  await app.setAirplaneMode(true);
  await app.pressButton('Send code');
  await app.expectText('Retry');
  await app.capture('sign-in-unreachable');
});

test('sign-in code', async ({ app }) => {
  const { email } = await createMember({ email: 'asha@example.com' });
  await app.open();
  await app.fillField('Email', email);
  await app.pressButton('Send code');
  await app.fillField('Six-digit code', '482');
  await app.capture('sign-in-code');

  for (let attempt = 0; attempt < 5; attempt += 1) {
    await app.fillField('Six-digit code', '0');
    await app.fillField('Six-digit code', '000000');
    await app.expectText('wrong or has expired');
  }
  await app.capture('sign-in-code-wrong');

  await app.fillField('Six-digit code', '000000');
  await app.expectText('Too many wrong codes');
  await app.capture('sign-in-code-locked');
});
