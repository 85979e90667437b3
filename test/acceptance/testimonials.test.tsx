import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressTab } from '../support/actions';
import { setAirplaneMode } from '../support/fakeNetwork';
import { createPair, getDateFromToday, runSql } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { requestTestimonial, TESTIMONIAL_TEXT, writeTestimonial } from '../support/testimonialFixtures';

const QUOTE = `“${TESTIMONIAL_TEXT}”`;

async function openSegment(member, segment) {
  await renderApp(member);
  await pressTab('Activity');
  await pressTab('Testimonials');
  await pressTab(segment);
}

async function answerRequestOffline(author) {
  await openSegment(author, 'Requests');
  await pressButton('Write it');
  await setAirplaneMode(true);
  await fillField('Your testimonial', TESTIMONIAL_TEXT);
  await pressButton(/^Send for approval/);
  await screen.findByText('No open requests');
  await pressTab('Written');
}

it('acceptance check 11: a testimonial is on the profile only after its subject approves it', async () => {
  const [author, subject] = await createPair();
  await renderApp(author);
  await pressTab('Directory');
  await pressButton('Bala Nair');
  await pressButton('Write one');
  await fillField('Your testimonial', TESTIMONIAL_TEXT);
  await pressButton('Send for approval · +5 points');

  expect(await screen.findByText('Yours is waiting for Bala’s approval.')).toBeOnTheScreen();
  expect(screen.queryByText(QUOTE)).toBeNull();

  screen.unmount();
  await openSegment(subject, 'Received');
  await pressButton('Approve');
  await screen.findByText('Added to your profile');
  screen.unmount();
  await renderApp(author);
  await pressTab('Directory');
  await pressButton('Bala Nair');

  expect(await screen.findByText(QUOTE)).toBeOnTheScreen();
});

it('requests a testimonial and withdraws the request', async () => {
  const [, subject] = await createPair();
  await openSegment(subject, 'Requests');

  await pressButton('Ask for a testimonial');
  await pressButton('Asha Rao');
  await pressButton('Withdraw');

  expect(await screen.findByText('Request withdrawn')).toBeOnTheScreen();
});

it('shows an answer written offline as Pending, and sends it after reconnecting', async () => {
  const [author, subject] = await createPair();
  await requestTestimonial(subject, author);
  await answerRequestOffline(author);
  expect(await screen.findByText('Pending')).toBeOnTheScreen();

  await setAirplaneMode(false);

  expect(await screen.findByText('In review')).toBeOnTheScreen();
});

it('reopens a failed entry with its text', async () => {
  const [author, subject] = await createPair();
  await requestTestimonial(subject, author);
  await runSql('update members set access_revoked_at = now() where id = $1', [subject.id]);
  await answerRequestOffline(author);
  await setAirplaneMode(false);

  await pressButton('Edit');

  expect(await screen.findByLabelText('Your testimonial')).toHaveDisplayValue(TESTIMONIAL_TEXT);
});

it('sends an edited testimonial back for approval', async () => {
  const [author, subject] = await createPair();
  await writeTestimonial(author, subject, 'verified');
  await openSegment(author, 'Written');

  await pressButton('Edit');
  await fillField('Your testimonial', 'Bala delivered early, and under the quote.');
  await pressButton('Send for approval');

  expect(await screen.findByText('In review')).toBeOnTheScreen();
});

it('lets an expired member hide a testimonial but not show it again', async () => {
  const [author, subject] = await createPair({}, { membershipExpiry: getDateFromToday(-1) });
  await writeTestimonial(author, subject);
  await openSegment(subject, 'Received');

  await pressButton('Hide');
  await pressButton('Show on my profile');

  expect(await screen.findByText('Membership expired – contact your chapter')).toBeOnTheScreen();
  expect(screen.getByText('Hidden')).toBeOnTheScreen();
});
