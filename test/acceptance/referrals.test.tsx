import { screen } from '@testing-library/react-native';

import { fillField, findScore, pickMember, pressButton, pressControl, pressTab } from '../support/actions';
import { dropRequest, interceptRequests } from '../support/fakeNetwork';
import { createPair, giveReferral, runSql } from '../support/fixtures';
import { saveSelfReferral } from '../support/referralActions';
import { renderApp } from '../support/renderApp';

async function openReferral(member, segment) {
  const dependencies = await renderApp(member);
  await pressTab('Activity');
  await pressTab(segment);
  await pressButton('Rohit Deshmukh');
  return dependencies;
}

it('acceptance check 1: an inside referral earns 10 points and reaches the receiver as given', async () => {
  const [giver, receiver] = await createPair();
  await renderApp(giver);
  await findScore(0);

  await pressButton('Referral');
  await pressTab('Inside');
  await pickMember('Give to', 'Bala Nair');
  await fillField('What they need', 'Diwali gift boxes');
  await pressButton('Give referral · +10 points');

  expect(await screen.findByText('Referral given · +10 points')).toBeOnTheScreen();
  expect(await findScore(10)).toBeOnTheScreen();

  screen.unmount();
  await renderApp(receiver);
  await pressTab('Activity');
  await pressTab('Received');

  expect(await screen.findByRole('button', { name: 'Diwali gift boxes' })).toHaveTextContent(/Given/);
});

describe('the referral form', () => {
  it('prefills an inside referral with the giver’s contact', async () => {
    const [giver] = await createPair({ phone: '+919000000401' });
    await renderApp(giver);

    await pressButton('Referral');
    await pressTab('Inside');

    expect(await screen.findByDisplayValue('+91 90000 00401')).toBeOnTheScreen();
  });

  it('fills an outside contact from the phone’s contacts', async () => {
    const [giver] = await createPair();
    const { contactPicker } = await renderApp(giver);
    contactPicker.pickContact.mockResolvedValue({
      status: 'picked',
      value: { name: 'Sanjay', phonesAndEmails: ['90000 00501', 's@example.com'] },
    });

    await pressButton('Referral');
    await pressButton('From contacts');
    await pressButton('s@example.com');

    expect(await screen.findByLabelText('Phone or email')).toHaveDisplayValue('s@example.com');
  });

  it('saves a self referral without a receiver', async () => {
    const [giver] = await createPair();
    await renderApp(giver);

    await saveSelfReferral();

    expect(await findScore(10)).toBeOnTheScreen();
  });

  it('shows the server’s refusal beside the field and keeps the input', async () => {
    const [giver, receiver] = await createPair();
    await renderApp(giver);

    await pressButton('Referral');
    await pickMember('Give to', 'Bala Nair');
    await fillField('Contact name', 'Bala');
    await fillField('Phone or email', receiver.email);
    await fillField('What they need', 'Cartons');
    await pressButton(/^Give referral/);

    expect(await screen.findByText(/This contact is a member/)).toBeOnTheScreen();
    expect(screen.getByLabelText('What they need')).toHaveDisplayValue('Cartons');
  });

  it('stays open when the member chooses not to discard their input', async () => {
    const [giver] = await createPair();
    const { dialogs } = await renderApp(giver);
    dialogs.confirm.mockResolvedValue(false);

    await pressButton('Referral');
    await fillField('What they need', 'Cartons');
    await pressButton('Close');

    expect(dialogs.confirm).toHaveBeenCalledWith(expect.objectContaining({ confirmLabel: 'Discard' }));
    expect(await screen.findByDisplayValue('Cartons')).toBeOnTheScreen();
  });
});

describe('a referral’s detail', () => {
  it('lets the receiver move the status forward', async () => {
    const [giver, receiver] = await createPair();
    const referral = await giveReferral(giver, receiver);
    await openReferral(receiver, 'Received');

    await pressButton('Mark contacted');

    await screen.findByText('Marked as contacted');
    expect(await giver.api.get(`/referrals/${referral.id}`)).toMatchObject({ status: 'contacted' });
  });

  it('opens WhatsApp with the contact’s number', async () => {
    const [giver, receiver] = await createPair();
    await giveReferral(giver, receiver);
    const { links } = await openReferral(receiver, 'Received');

    await pressButton('WhatsApp');

    expect(links.openUrl).toHaveBeenCalledWith('https://wa.me/919000000301');
  });

  it('shows the giver’s edit', async () => {
    const [giver, receiver] = await createPair();
    await giveReferral(giver, receiver);
    await openReferral(giver, 'Given');

    await pressButton('Edit');
    await fillField('What they need', 'A smaller office');
    await pressButton('Save changes');

    expect(await screen.findByText('A smaller office')).toBeOnTheScreen();
  });

  it('removes a deleted referral from the list without waiting for a refetch', async () => {
    const [giver, receiver] = await createPair();
    await giveReferral(giver, receiver);
    await openReferral(giver, 'Given');
    interceptRequests((request, forward) => (request.method === 'DELETE' ? forward() : dropRequest()));

    await pressButton('Delete');

    expect(await screen.findByText('No referrals given yet')).toBeOnTheScreen();
  });

  it('says why a referral is locked after 7 days', async () => {
    const [giver, receiver] = await createPair();
    const referral = await giveReferral(giver, receiver);
    await runSql(`update referrals set created_at = now() - interval '8 days' where id = $1`, [referral.id]);

    await openReferral(giver, 'Given');

    expect(await screen.findByText(/can be edited or deleted for 7 days/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });
});

it('filters the list by status', async () => {
  const [giver, receiver] = await createPair();
  await giveReferral(giver, receiver);
  const lostReferral = await giveReferral(giver, receiver, { contactName: 'Imran Qureshi' });
  await receiver.api.put(`/referrals/${lostReferral.id}/status`, { status: 'closedLost' });
  await renderApp(giver);

  await pressTab('Activity');
  await pressButton('Filter by status');
  await pressControl('radio', 'Lost');

  expect(await screen.findByText('Imran Qureshi')).toBeOnTheScreen();
  expect(screen.queryByText('Rohit Deshmukh')).toBeNull();
});
