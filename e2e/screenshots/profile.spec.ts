import { createChapterMembers, createMember, runSql } from '../../test/support/fixtures';
import { writeTestimonial } from '../../test/support/testimonialFixtures';
import { expect, test } from '../support/test';

async function scrollToEnd(page) {
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 4000);
}

test('member profiles', async ({ app, page }) => {
  await app.open('meera@example.com');
  await app.pressTab('Directory');
  const openProfile = async (name) => {
    await page.getByRole('searchbox').fill(name);
    await app.expectText(/^1\smember$/);
    await app.pressButton(name);
  };

  await openProfile('Priya Nair');
  await app.capture('profile');
  await scrollToEnd(page);
  await app.capture('profile-testimonials');

  for (const [name, captureName] of [
    ['Venkatanarasimha', 'profile-long-name'],
    ['सुनीता', 'profile-devanagari'],
    ['Anil Verma', 'profile-expired'],
  ]) {
    await app.pressButton(/^Back$/);
    await openProfile(name);
    await app.capture(captureName);
  }

  await app.pressButton(/^Back$/);
  await openProfile('Farhan');
  await app.pressButton('See all');
  await app.capture('profile-all-testimonials');
});

test('profile states', async ({ app, page }) => {
  await app.open('meera@example.com');
  await app.pressTab('Directory');
  await page.route(/\/members\/[\da-f-]{36}$/, () => undefined);
  await app.pressButton('Aditi Bhave');
  await app.capture('profile-loading', { isLoading: true });

  await app.pressButton(/^Back$/);
  await app.setAirplaneMode(true);
  await app.pressButton('Arjun Rao');
  await app.capture('profile-offline');
});

test('profile of someone who has left', async ({ app }) => {
  const [author, subject] = await createChapterMembers({ fullName: 'Rohan Kale' }, {});
  await writeTestimonial(author, subject, 'verified');
  await runSql('update members set access_revoked_at = now() where id = $1', [author.id]);
  await app.open(subject.email);
  await app.pressButton('Your profile');
  await app.pressButton('Rohan Kale');
  await app.capture('profile-former-member');

  await app.pressButton(/^Back$/);
  await app.failRequests(`/members/${author.id}`);
  await app.pressButton('Rohan Kale');
  await app.capture('profile-error');
});

test('own profile', async ({ app, page }) => {
  await app.open('meera@example.com');
  await app.pressButton('Your profile');
  await app.capture('profile-own');

  await app.pressButton('Edit profile');
  await app.capture('profile-edit');

  await app.fillField('Website', 'ftp://kulkarni.example.com');
  await app.pressButton('Save profile');
  const fieldError = page.getByText('Enter a web address');
  await expect(fieldError).toBeInViewport();
  await app.capture('profile-edit-error', { anchor: fieldError });
});

test('first sign-in', async ({ app }) => {
  const { email } = await createMember({ fullName: 'Gauri Sathe', businessName: '', profileCompletedAt: null });
  await app.open(email);
  await app.expectText('Complete your profile');
  await app.capture('profile-complete');
});
