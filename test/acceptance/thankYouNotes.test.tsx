import { screen, waitFor } from '@testing-library/react-native';

import { fillField, findScore, pickMember, pressButton, pressTab, waitForOfflineData } from '../support/actions';
import { writeThankYouNote } from '../support/activityFixtures';
import { setAirplaneMode } from '../support/fakeNetwork';
import { createChapterMembers, giveReferral } from '../support/fixtures';
import { saveSelfReferral } from '../support/referralActions';
import { renderApp } from '../support/renderApp';

async function createReferralFixture() {
  const [giver, receiver] = await createChapterMembers(
    { fullName: 'Arjun Rao' },
    { fullName: 'Bala Nair' },
    { fullName: 'Chitra Sen' },
  );
  return { giver, receiver, referral: await giveReferral(giver, receiver) };
}

async function openReceivedReferral() {
  await pressTab('Activity');
  await pressTab('Received');
  await pressButton('Rohit Deshmukh');
}

async function openGivenNote() {
  await pressTab('Activity');
  await pressTab('Thank-yous');
  await pressButton('₹2,50,000');
}

async function linkReferral(contactName = 'Rohit Deshmukh') {
  await pressButton(/^Linked referral/);
  await pressButton(contactName);
}

async function fillNote() {
  await fillField('Amount in rupees', '250,000');
  await fillField('Note (optional)', 'Signed today');
}

it('acceptance check 2: a linked note closes the referral, earns 25 points and cannot be repeated', async () => {
  const { giver, receiver, referral } = await createReferralFixture();
  await renderApp(receiver);

  await pressButton('Thank-you');
  await linkReferral();
  await fillNote();
  await screen.findByText('Arjun earns 25 points and gets a notification.');
  await pressButton('Send thank-you');
  await screen.findByText('Thank-you sent · Arjun earned 25 points');
  await openReceivedReferral();

  expect(await screen.findByText('₹2,50,000 closed')).toBeOnTheScreen();
  expect(await giver.api.get(`/referrals/${referral.id}`)).toMatchObject({ status: 'closedWon' });
  await expect(writeThankYouNote(receiver, giver, { referralId: referral.id })).rejects.toThrow('409');

  screen.unmount();
  await renderApp(giver);

  expect(await findScore(10 + 25)).toBeOnTheScreen();
});

describe('the thank-you form', () => {
  it('shows beside the link that another phone has thanked the referral meanwhile', async () => {
    const { giver, receiver, referral } = await createReferralFixture();
    await renderApp(receiver);
    await pressButton('Thank-you');
    await linkReferral();
    await fillNote();
    await writeThankYouNote(receiver, giver, { referralId: referral.id });

    await pressButton('Send thank-you');

    expect(await screen.findByText('This referral already has a thank-you')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount in rupees')).toHaveDisplayValue('₹2,50,000');
  });

  it('drops the link when another member is chosen', async () => {
    const { receiver } = await createReferralFixture();
    await renderApp(receiver);
    await pressButton('Thank-you');
    await linkReferral();

    await pickMember('Thank', 'Chitra Sen');

    expect(await screen.findByText('Choose a referral')).toBeOnTheScreen();
  });
});

describe('a received referral', () => {
  it('stays won and offers the note again when the prefilled form is closed', async () => {
    const { giver, receiver, referral } = await createReferralFixture();
    await renderApp(receiver);
    await openReceivedReferral();

    await pressButton('Won · thank Arjun');
    await screen.findByLabelText('Linked referral (optional): Rohit Deshmukh');
    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Thank Arjun' })).toBeOnTheScreen();
    await waitFor(async () => expect((await giver.api.get(`/referrals/${referral.id}`)).status).toBe('closedWon'));
  });

  it('takes repeat business as an unlinked note', async () => {
    const { giver, receiver, referral } = await createReferralFixture();
    await writeThankYouNote(receiver, giver, { referralId: referral.id });
    await renderApp(receiver);
    await openReceivedReferral();

    await pressButton('Thank again');
    await fillField('Amount in rupees', 'Rs. 40,000.50');
    await pressButton('Send thank-you');

    expect(await screen.findByText('Thank-you sent · Arjun earned 4 points')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('links a cached referral, which shows as won while the note is pending', async () => {
    const { receiver } = await createReferralFixture();
    await renderApp(receiver);
    await waitForOfflineData(receiver);
    await setAirplaneMode(true);

    await pressButton('Thank-you');
    await linkReferral();
    await fillNote();
    await pressButton('Send thank-you');
    await pressTab('Activity');
    await pressTab('Received');

    expect(await screen.findByRole('button', { name: 'Rohit Deshmukh' })).toHaveTextContent(/Pending.*Won/);
  });

  it('sends a self referral before the note that links it', async () => {
    const [member] = await createChapterMembers({});
    await renderApp(member);
    await findScore(0);
    await setAirplaneMode(true);
    await saveSelfReferral();
    await pressButton('Thank-you');
    await linkReferral('Sanjay');
    await fillNote();
    await pressButton('Record closed business');
    await findScore(0);

    await setAirplaneMode(false);

    await waitFor(async () => {
      const { items } = await member.api.get('/thanks?direction=given');
      expect(items).toMatchObject([{ referralContactName: 'Sanjay' }]);
    });
  });
});

describe('a note’s detail', () => {
  it('shows the points of an edited amount', async () => {
    const { giver, receiver } = await createReferralFixture();
    await writeThankYouNote(receiver, giver);
    await renderApp(receiver);
    await openGivenNote();

    await pressButton('Edit');
    await fillField('Amount in rupees', '120000');
    await pressButton('Save changes');

    expect(await screen.findByText('12 points')).toBeOnTheScreen();
  });

  it('names the consequences before it deletes a linked note', async () => {
    const { giver, receiver, referral } = await createReferralFixture();
    await writeThankYouNote(receiver, giver, { referralId: referral.id });
    const { dialogs } = await renderApp(receiver);
    await openGivenNote();

    await pressButton('Delete');

    await screen.findByText('No thank-yous given yet');
    expect(dialogs.confirm.mock.calls[0][0].message).toMatch(/Arjun will lose 25 points.*referral will be open again/);
  });
});
