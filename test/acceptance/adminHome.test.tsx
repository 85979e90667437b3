import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, pressControl, pressTab, submitWithLostResponse } from '../support/actions';
import { createChapter, createChapterMembers, createMember, getDateFromToday, giveReferral } from '../support/fixtures';
import { renderApp } from '../support/renderApp';

async function openAdmin(member) {
  await renderApp(member);
  await pressTab('Admin');
}

it('tells a leader what needs attention', async () => {
  const [leader] = await createChapterMembers(
    { role: 'vp' },
    { membershipExpiry: getDateFromToday(12) },
    { authId: null },
  );

  await openAdmin(leader);

  expect(await screen.findByText('1 membership expires in the next 30 days')).toBeOnTheScreen();
  expect(screen.getByText('2 active · 1 invited')).toBeOnTheScreen();
});

it('tells a Super Admin that the chapter has no President', async () => {
  await openAdmin(await createMember({ role: 'superAdmin' }));

  expect(await screen.findByText(/^This chapter has no President/)).toBeOnTheScreen();
});

it('lets a leader email every unsent invitation at once', async () => {
  const [leader] = await createChapterMembers({ role: 'vp' }, { authId: null }, { authId: null });
  await openAdmin(leader);
  await pressButton(/^Members/);

  await pressButton('Send 2 invitations');

  expect(await screen.findByText('2 invitations sent')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Not sent yet')).not.toBeOnTheScreen());
});

it('lets a leader void a record, which stays in the list as voided', async () => {
  const [leader, giver, receiver] = await createChapterMembers(
    { role: 'president' },
    { fullName: 'Asha Rao' },
    { fullName: 'Bala Nair' },
  );
  await giveReferral(giver, receiver);
  await openAdmin(leader);
  await pressButton('Activity review');
  await pressButton('Asha Rao to Bala Nair');

  await fillField('Reason for voiding', 'Logged twice');
  await pressButton('Void and notify');

  expect(await screen.findByText('Referral voided · 10 points reversed')).toBeOnTheScreen();
  expect(await screen.findByText('Voided')).toBeOnTheScreen();
});

describe('a Super Admin', () => {
  beforeEach(async () => openAdmin(await createMember({ role: 'superAdmin' })));

  it('creates a chapter, which Admin then shows', async () => {
    await pressButton('Chapters');
    await pressButton('New chapter');
    await fillField('Chapter name', 'Nashik Navigators');
    await fillField('City', 'Nashik');
    await pressButton(/^Meeting day:/);
    await pressControl('radio', 'Tuesday');

    await pressButton('Create chapter');

    expect(await screen.findByText('Nashik Navigators · Last 30 days')).toBeOnTheScreen();
    expect(screen.getByText('Tuesdays, 7:30 am')).toBeOnTheScreen();
  });

  it('creates a chapter with the name that was corrected after a lost response', async () => {
    await pressButton('Chapters');
    await pressButton('New chapter');
    await fillField('Chapter name', `Surt ${crypto.randomUUID()}`);
    await fillField('City', 'Surat');
    await submitWithLostResponse('Create chapter');
    const name = `Surat ${crypto.randomUUID()}`;

    await fillField('Chapter name', name);
    await pressButton('Create chapter');

    expect(await screen.findByRole('button', { name: `Chapter: ${name}` })).toBeOnTheScreen();
  });

  it('chooses which chapter Admin shows', async () => {
    const chapter = await createChapter({ name: `Titans ${crypto.randomUUID()}`, defaultWeekday: 1 });
    await pressButton(/^Chapter:/);

    await fillField('Chapter or city', chapter.name);
    await pressButton(chapter.name);

    expect(await screen.findByText('Mondays, 7:30 am')).toBeOnTheScreen();
  });

  it('opens a chapter in Admin from the list of chapters', async () => {
    const chapter = await createChapter({ name: `Achievers ${crypto.randomUUID()}` });
    await pressButton('Chapters');
    await fillField('Chapter or city', chapter.name);
    await pressButton(chapter.name);

    await pressButton('Manage this chapter');

    expect(await screen.findByRole('button', { name: `Chapter: ${chapter.name}` })).toBeOnTheScreen();
  });

  it('sees why a rule is refused', async () => {
    await pressButton('Points and tiers');
    await pressButton('Thank-you received');

    await fillField('For every (₹)', '0');
    await pressButton('Save points');

    expect(await screen.findByText('Enter an amount from ₹1 to ₹9,99,99,999')).toBeOnTheScreen();
  });

  it('sees a rule’s amount grouped the Indian way as it is typed', async () => {
    await pressButton('Points and tiers');
    await pressButton('Thank-you received');

    await fillField('For every (₹)', '10,0000');

    expect(await screen.findByDisplayValue('1,00,000')).toBeOnTheScreen();
  });

  it('sees why tiers are refused', async () => {
    await pressButton('Points and tiers');
    await pressButton('Edit tiers');

    await fillField('Tier 3', 'Silver');
    await pressButton('Save tiers');

    expect(await screen.findByText('Another tier has this name')).toBeOnTheScreen();
  });
});
