import { screen, waitFor } from '@testing-library/react-native';

import { STARTER_QUESTIONS } from '@/constants/assistant';

import { fillField, findScore, pressButton } from '../support/actions';
import { interceptRequests, requestLog, setAirplaneMode } from '../support/fakeNetwork';
import { createChapterMembers, createMember, waitForSignInCode } from '../support/fixtures';
import { renderApp, restartApp } from '../support/renderApp';

const POINTS_REPLY = /Your lifetime Biz Score is 0 points/;
const WELCOME = 'How can I help, Asha?';

async function openAssistant() {
  const [member] = await createChapterMembers(
    { fullName: 'Asha Rao' },
    { fullName: 'Rahul Joshi', speciality: 'Chartered accountant', phone: '+919000000951' },
    { fullName: 'Rahul Mehta' },
  );
  const dependencies = await renderApp(member);
  await pressButton('Assistant');
  return { member, dependencies };
}

async function sendMessage(text) {
  await fillField('Message', text);
  await pressButton('Send');
}

async function openConversation() {
  const fixture = await openAssistant();
  await sendMessage('my points');
  await screen.findByText(POINTS_REPLY);
  return fixture;
}

// The first question trains the fixture server's model, which on a busy machine can outlast the app's timeout.
beforeAll(async () => (await createMember()).api.post('/assistant/chat', { message: 'hello' }));

it('acceptance check 12: offline, the assistant shows the connection message and sending is disabled', async () => {
  await renderApp(await createMember());
  await findScore(0);
  await setAirplaneMode(true);

  await pressButton('Assistant');
  await fillField('Message', 'my points');

  expect(screen.getByText('The assistant needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

  await setAirplaneMode(false);
  await pressButton('Send');

  expect(await screen.findByText(POINTS_REPLY)).toBeOnTheScreen();
});

it('opens the prefilled form from a draft, after asking which member, and saves nothing', async () => {
  await openAssistant();

  await sendMessage('thank rahul for 2.5 lakh');
  await pressButton('Rahul Mehta');
  await pressButton('Review and save');

  expect(await screen.findByDisplayValue('₹2,50,000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Thank:.*Rahul Mehta/ })).toBeOnTheScreen();
  expect(requestLog).not.toContain('POST /thanks');
});

it('opens the record from a draft that has been saved, so that it is not saved twice', async () => {
  await openAssistant();
  await sendMessage('thank rahul mehta for 2.5 lakh');
  await pressButton('Review and save');
  await pressButton('Send thank-you');

  await pressButton('Saved · view it');

  expect(await screen.findByText('To Rahul Mehta')).toBeOnTheScreen();
});

it('stops saying that nothing is sent once a draft has been saved', async () => {
  await openAssistant();
  await sendMessage('thank rahul mehta for 2.5 lakh');
  await screen.findByText(/Nothing is sent until you save it/);

  await pressButton('Review and save');
  await pressButton('Send thank-you');

  expect(await screen.findByText('You’ve saved this draft.')).toBeOnTheScreen();
  expect(screen.queryByText(/Nothing is sent/)).toBeNull();
});

it('calls a member whom a starter question found', async () => {
  const { dependencies } = await openAssistant();

  await pressButton('Find a chartered accountant');
  await pressButton('Call Rahul Joshi');

  expect(dependencies.links.openUrl).toHaveBeenCalledWith('tel:+919000000951');
});

it('opens the screen that an answer explains', async () => {
  await openAssistant();

  await sendMessage('how do I change my photo');
  await pressButton('Edit your profile');

  expect(await screen.findByRole('button', { name: 'Save profile' })).toBeOnTheScreen();
});

it('sends a failed message again on Retry', async () => {
  await openAssistant();
  interceptRequests(() => Promise.reject(new TypeError('Network request failed')));
  await sendMessage('my points');
  await screen.findByText(/^Not sent/);

  interceptRequests();
  await pressButton('Retry');

  expect(await screen.findByText(POINTS_REPLY)).toBeOnTheScreen();
  expect(screen.getAllByLabelText('You: my points')).toHaveLength(1);
});

it('counts the characters of an overlong message and does not send it', async () => {
  await openAssistant();

  await fillField('Message', 'a'.repeat(2001));

  expect(await screen.findByText('2,001 / 2,000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

describe('the conversation', () => {
  it('is kept after leaving the screen', async () => {
    await openConversation();

    await pressButton('Back');
    await waitFor(() => expect(screen.queryByText(POINTS_REPLY)).toBeNull());
    await pressButton('Assistant');

    expect(await screen.findByText(POINTS_REPLY)).toBeOnTheScreen();
  });

  it('is cleared by New chat', async () => {
    await openConversation();

    await pressButton('New chat');

    expect(await screen.findByText(WELCOME)).toBeOnTheScreen();
  });

  it('is cleared when the app closes', async () => {
    const { dependencies } = await openConversation();

    restartApp(dependencies);
    await pressButton('Assistant');

    expect(await screen.findByText(WELCOME)).toBeOnTheScreen();
  });

  it('is cleared at sign-out', async () => {
    const { member } = await openConversation();

    for (const label of ['Back', 'Your profile', 'Settings', 'Sign out']) await pressButton(label);
    await fillField('Email', member.email);
    await pressButton('Send code');
    await fillField('Six-digit code', await waitForSignInCode(member.email));
    await pressButton('Assistant');

    expect(await screen.findByText(WELCOME)).toBeOnTheScreen();
  });
});

it.each([
  ['member', ['nextTier', 'openReferrals', 'suggestOneToOne', 'findMember', 'weeklyPitch']],
  ['leader', ['chapterTotals', 'expiringMembers', 'nextTier', 'suggestOneToOne', 'findMember']],
  ['expired', ['howToRenew', 'chapterLeaders', 'summary', 'findMember']],
])('has %s starter questions that the server understands', async (audience, expectedIntents) => {
  const { api } = await createMember({ role: 'president' });

  const responses = await Promise.all(
    STARTER_QUESTIONS[audience].map(({ text }) => api.post('/assistant/chat', { message: text })),
  );

  expect(responses.map(({ intent }) => intent)).toEqual(expectedIntents);
});
