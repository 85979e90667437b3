import { screen, waitFor } from '@testing-library/react-native';

import {
  fillField,
  findScore,
  pickDateOrTime,
  pickMember,
  pressButton,
  pressControl,
  pressTab,
  waitForOfflineData,
} from '../support/actions';
import { logOneToOne } from '../support/activityFixtures';
import { setAirplaneMode } from '../support/fakeNetwork';
import { createMember, createPair, getDateFromToday } from '../support/fixtures';
import { renderApp } from '../support/renderApp';

async function submitOneToOne() {
  await pressButton('Meeting');
  await pickMember('Met with', 'Bala Nair');
  await fillField('Topics', 'Ideal clients');
  await pressButton('Log 1-to-1 · +5 points');
}

async function submitOneToOneOffline(member) {
  await renderApp(member);
  await findScore(0);
  await waitForOfflineData(member);
  await setAirplaneMode(true);
  await submitOneToOne();
}

async function openList() {
  await pressTab('Activity');
  await pressTab('1-to-1s');
}

async function openDetail(member, partnerName) {
  await renderApp(member);
  await openList();
  await pressButton(partnerName);
}

it('acceptance check 9: a member who expired yesterday cannot add a meeting', async () => {
  await renderApp(await createMember({ membershipExpiry: getDateFromToday(-1) }));
  await findScore(0);
  const countMessages = () => screen.queryAllByText('Membership expired – contact your chapter').length;
  const bannerCount = countMessages();

  await pressButton('Meeting');

  await waitFor(() => expect(countMessages()).toBe(bannerCount + 1));
  expect(screen.queryByText('New 1-to-1')).toBeNull();
});

it('acceptance check 10: an offline 1-to-1 shows Pending, then syncs and updates the points', async () => {
  const [member] = await createPair();
  await submitOneToOneOffline(member);

  expect(await findScore(0)).toBeOnTheScreen();
  await openList();
  expect(await screen.findByRole('button', { name: 'Ideal clients' })).toHaveTextContent(/Pending/);

  await setAirplaneMode(false);

  expect(await screen.findByText('+5 points')).toBeOnTheScreen();
  await pressTab('Home');
  expect(await findScore(5)).toBeOnTheScreen();
});

describe('the 1-to-1 form', () => {
  it('returns Home with the points', async () => {
    const [member] = await createPair();
    await renderApp(member);

    await submitOneToOne();

    expect(await screen.findByText('1-to-1 logged · +5 points')).toBeOnTheScreen();
    expect(await findScore(5)).toBeOnTheScreen();
  });

  it('keeps the input when the partner has already logged that date', async () => {
    const [member, partner] = await createPair();
    await logOneToOne(partner, member);
    await renderApp(member);

    await submitOneToOne();

    expect(await screen.findByText(/is already logged, and it counts for both of you/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Topics')).toHaveDisplayValue('Ideal clients');
  });

  it('corrects an entry that failed after reconnecting', async () => {
    const [member, partner] = await createPair();
    await submitOneToOneOffline(member);
    await openList();
    await logOneToOne(partner, member);
    await setAirplaneMode(false);

    await pressButton('Ideal clients');
    await pressButton(/^Failed · /);
    await pressButton('Edit');
    await pickDateOrTime('Date', getDateFromToday(-1));
    await pressButton(/^Log 1-to-1/);

    await screen.findByText('1-to-1 logged · +5 points');
    expect(await member.api.get('/members/me')).toMatchObject({ points: 10 });
  });
});

describe('a 1-to-1’s detail', () => {
  it('shows the author’s edit', async () => {
    const [author, partner] = await createPair();
    await logOneToOne(author, partner);
    await openDetail(author, 'Bala Nair');

    await pressButton('Edit');
    await pressControl('radio', 'Virtual');
    await pressButton('Save changes');

    await screen.findByText('Logged by');
    expect(screen.getByText('Virtual')).toBeOnTheScreen();
  });

  it('offers the partner no edit', async () => {
    const [author, partner] = await createPair();
    await logOneToOne(author, partner);

    await openDetail(partner, 'Asha Rao');

    expect(await screen.findByText('With Asha Rao')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });
});
