import { createChapterMembers } from '../../test/support/fixtures';
import { requestTestimonial } from '../../test/support/testimonialFixtures';
import { test } from '../support/test';

async function openTestimonials(app, email) {
  await app.open(email);
  await app.pressTab('Activity');
  await app.pressTab('Testimonials');
}

test('testimonial lists', async ({ app }) => {
  await openTestimonials(app, 'meera@example.com');
  await app.pressTab('Received');
  await app.capture('testimonials-received');

  await app.pressTab('Written');
  await app.capture('testimonials-written');

  await app.pressButton(/^Edit$/);
  await app.capture('testimonial-edit');
});

test('testimonial requests', async ({ app }) => {
  const [member, requester, author] = await createChapterMembers(
    {},
    { fullName: 'Kavya Shetty', businessName: 'Pixelwala Digital' },
    { fullName: 'Joseph Mathew', businessName: 'Deccan Logistics' },
  );
  await requestTestimonial(member, author);
  await requestTestimonial(requester, member);
  await openTestimonials(app, member.email);
  await app.capture('testimonials-requests');

  await app.pressButton('Write it');
  await app.capture('testimonial-form');

  await app.setAirplaneMode(true);
  await app.fillField('Your testimonial', 'Kavya’s campaign brought us 41 enquiries in its first month.');
  await app.pressButton('Send for approval');
  await app.pressTab('Written');
  await app.capture('testimonials-pending');
});

test('testimonials of an expired member', async ({ app }) => {
  await openTestimonials(app, 'anil@example.com');
  await app.capture('testimonials-empty');

  await app.pressButton('Ask for a testimonial');
  await app.capture('testimonials-expired', { hasToast: true });
});

test('testimonial list states', async ({ app }) => {
  await app.stallRequests('/testimonials');
  await openTestimonials(app, 'priya@example.com');
  await app.capture('testimonials-loading', { isLoading: true });

  await app.failRequests('/testimonials');
  await app.pressTab('Received');
  await app.capture('testimonials-error');
});
