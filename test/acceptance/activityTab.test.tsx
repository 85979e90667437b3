import { screen } from '@testing-library/react-native';

import { fillField, pickMember, pressButton, pressControl, pressTab } from '../support/actions';
import { createPair } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { TESTIMONIAL_TEXT } from '../support/testimonialFixtures';

async function openReceivedSegment(sectionLabel) {
  const [member] = await createPair();
  await renderApp(member);
  await pressTab('Activity');
  await pressTab(sectionLabel);
  await pressTab('Received');
}

it('shows a new referral that the segment and the status filter would hide', async () => {
  await openReceivedSegment('Referrals');
  await pressButton(/^Filter by status/);
  await pressControl('radio', 'Won');

  await pressButton('New referral');
  await pressTab('Inside');
  await pickMember('Give to', 'Bala Nair');
  await fillField('What they need', 'Printed cartons');
  await pressButton(/^Give referral/);

  expect(await screen.findByRole('button', { name: 'Printed cartons' })).toBeOnTheScreen();
});

it('shows a new thank-you that was added from Received', async () => {
  await openReceivedSegment('Thank-yous');

  await pressButton('New thank-you');
  await fillField('Amount in rupees', '50000');
  await pickMember('Thank', 'Bala Nair');
  await pressButton('Send thank-you');

  expect(await screen.findByRole('button', { name: '₹50,000' })).toBeOnTheScreen();
});

it('shows a new testimonial that was added from Received', async () => {
  await openReceivedSegment('Testimonials');

  await pressButton('Write a testimonial');
  await pickMember('About', 'Bala Nair');
  await fillField('Your testimonial', TESTIMONIAL_TEXT);
  await pressButton(/^Send for approval/);

  expect(await screen.findByText(`“${TESTIMONIAL_TEXT}”`)).toBeOnTheScreen();
});

it('stays on Received when the form is closed without a save', async () => {
  await openReceivedSegment('Referrals');

  await pressButton('New referral');
  await pressButton('Close');

  expect(await screen.findByText('No referrals received yet')).toBeOnTheScreen();
});
