import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import {
  fillField,
  findScore,
  openSettings,
  pickMember,
  pressButton,
  pressTab,
  signOut,
  waitForOfflineData,
} from '../support/actions';
import { dropRequest, dropResponse, interceptRequests, requestLog, setAirplaneMode } from '../support/fakeNetwork';
import { createChapterMembers, giveReferral } from '../support/fixtures';
import { saveSelfReferral } from '../support/referralActions';
import { renderApp, restartApp } from '../support/renderApp';

async function startAsGiver() {
  const [giver, receiver] = await createChapterMembers({ fullName: 'Asha Rao' }, { fullName: 'Bala Nair' });
  await giveReferral(receiver, giver, { need: 'A cached need' });
  const dependencies = await renderApp(giver);
  await waitForOfflineData(giver);
  return { giver, receiver, dependencies };
}

async function saveReferral(contactInfo = '90000 00601') {
  await pressButton('Referral');
  await pickMember('Give to', 'Bala Nair');
  await fillField('Contact name', 'Sanjay');
  await fillField('Phone or email', contactInfo);
  await fillField('What they need', 'Cartons');
  await pressButton(/^Give referral/);
  await screen.findByText('Pending');
}

function waitForEmptyOutbox(member) {
  return waitFor(async () =>
    expect(await AsyncStorage.getItem(`mandali.outbox.${member.id}`)).toContain('"entries":[]'),
  );
}

/** An outside contact who is a member passes the form, and is refused by the server. */
async function openFailedEntry() {
  const { giver, receiver } = await startAsGiver();
  await setAirplaneMode(true);
  await saveReferral(receiver.email);
  await setAirplaneMode(false);
  await openSettings();
  await pressButton('1 failed');
  await screen.findByText(/This contact is a member/);
  return giver;
}

it('keeps cached lists and pending entries across an offline restart', async () => {
  const { dependencies } = await startAsGiver();
  await setAirplaneMode(true);
  await saveReferral();

  restartApp(dependencies);

  await pressTab('Activity');
  expect(await screen.findByRole('button', { name: 'Cartons' })).toHaveTextContent(/Pending/);
  await pressTab('Received');
  expect(await screen.findByText('A cached need')).toBeOnTheScreen();
});

it('says when a pending entry has been sent', async () => {
  await startAsGiver();
  await setAirplaneMode(true);
  await saveReferral();

  await setAirplaneMode(false);

  expect(await screen.findByText('Sent · Referral to Bala Nair')).toBeOnTheScreen();
});

it('drops a corrupt cache and still sends the outbox', async () => {
  const { giver, dependencies } = await startAsGiver();
  await setAirplaneMode(true);
  await saveReferral();
  screen.unmount();
  await AsyncStorage.setItem(`mandali.cache.${giver.id}`, '{"clientState":{"quer');
  await setAirplaneMode(false);
  // TanStack Query reports the discarded cache on the console.
  const consoleSpies = ['error', 'warn'].map((method) => jest.spyOn(console, method).mockImplementation());

  await renderApp(undefined, dependencies);

  expect(await findScore(10)).toBeOnTheScreen();
  consoleSpies.forEach((spy) => spy.mockRestore());
});

it('keeps an entry pending while a Wi-Fi login page answers', async () => {
  const { dependencies } = await startAsGiver();
  interceptRequests(async () => new Response('<html>Log in</html>', { headers: { 'Content-Type': 'text/html' } }));
  await saveReferral();

  interceptRequests();
  restartApp(dependencies);

  expect(await findScore(10)).toBeOnTheScreen();
});

it('logs a referral offline after an app update', async () => {
  const { giver, dependencies } = await startAsGiver();
  screen.unmount();
  const cacheKey = `mandali.cache.${giver.id}`;
  const cache = JSON.parse(await AsyncStorage.getItem(cacheKey));
  await AsyncStorage.setItem(cacheKey, JSON.stringify({ ...cache, buster: '0.9.0' }));
  await setAirplaneMode(true);
  await renderApp(undefined, dependencies);

  await saveReferral();

  expect(screen.getByRole('button', { name: 'Referral to Bala Nair' })).toHaveTextContent(/Pending/);
});

it('scores once when the response to a save is lost', async () => {
  const { giver, dependencies } = await startAsGiver();
  interceptRequests(dropResponse);
  await saveReferral();
  interceptRequests();

  restartApp(dependencies);

  await waitForEmptyOutbox(giver);
  expect(await findScore(10)).toBeOnTheScreen();
});

describe('a sent entry', () => {
  it('is followed by Home’s request, and only then by each prefetch', async () => {
    const { giver } = await startAsGiver();
    requestLog.length = 0;

    await saveSelfReferral();
    await waitForEmptyOutbox(giver);

    const watchedRequests = ['POST /referrals', 'GET /home', 'GET /members/options', 'GET /leaderboard'];
    expect(requestLog.filter((request) => watchedRequests.includes(request))).toEqual(watchedRequests);
  });

  it('stays in its list, through a restart, when the signal drops before the refetch', async () => {
    const { dependencies } = await startAsGiver();
    interceptRequests((request, forward) => (request.method === 'POST' ? forward() : dropRequest()));
    await saveSelfReferral();
    await screen.findByText('Referral given · +10 points');
    await setAirplaneMode(true);

    restartApp(dependencies);
    await pressTab('Activity');

    expect(await screen.findByRole('button', { name: 'Cartons' })).not.toHaveTextContent(/Pending/);
  });
});

describe('a failed entry', () => {
  it('can be edited and sent', async () => {
    const giver = await openFailedEntry();

    await pressButton('Edit');
    await fillField('Phone or email', '90000 00602');
    await pressButton(/^Give referral/);

    await screen.findByText('Everything is sent');
    expect((await giver.api.get('/referrals?direction=given')).items).toMatchObject([
      { need: 'Cartons', contactInfo: '+919000000602' },
    ]);
  });

  it('can be discarded', async () => {
    await openFailedEntry();

    await pressButton('Discard');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });
});

describe('signing out with an unsent entry', () => {
  it('warns first', async () => {
    const { dependencies } = await startAsGiver();
    await setAirplaneMode(true);
    await saveReferral();

    await signOut();

    expect(dependencies.dialogs.confirm.mock.lastCall[0].message).toMatch(/^1 item hasn’t been sent/);
  });

  it('sends it when its author returns, and never as another member', async () => {
    const { giver, receiver } = await startAsGiver();
    await setAirplaneMode(true);
    await saveReferral();
    await signOut();
    await setAirplaneMode(false);

    screen.unmount();
    await renderApp(receiver);
    await findScore(10);
    expect(requestLog).not.toContain('POST /referrals');

    screen.unmount();
    await renderApp(giver);
    expect(await findScore(10)).toBeOnTheScreen();
  });
});
