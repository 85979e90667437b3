import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { TOKENS_STORAGE_KEY } from '@/stores/authStore';

import { advanceClock, fillField, findScore, pressButton, signOut, waitForPersistedCache } from '../support/actions';
import { dropRequest, interceptRequests, requestLog } from '../support/fakeNetwork';
import { createMember, runSql, waitForSignInCode } from '../support/fixtures';
import { renderApp, restartApp } from '../support/renderApp';

async function submitEmail(email) {
  await fillField('Email', email);
  await pressButton('Send code');
}

async function invalidateAccessToken({ secureStorage }) {
  const tokens = JSON.parse(await secureStorage.getItem(TOKENS_STORAGE_KEY));
  await secureStorage.setItem(
    TOKENS_STORAGE_KEY,
    JSON.stringify({ ...tokens, accessToken: `${tokens.accessToken}AAAA` }),
  );
}

describe('signing in', () => {
  it('takes a pasted code and keeps the tokens in secure storage', async () => {
    const { email } = await createMember();
    const { secureStorage } = await renderApp();
    await submitEmail(email);

    await fillField('Six-digit code', (await waitForSignInCode(email)).replace(/^(\d{3})/, ' $1 '));

    expect(await findScore(0)).toBeOnTheScreen();
    expect(await secureStorage.getItem(TOKENS_STORAGE_KEY)).toContain('refreshToken');
  });

  it('tells an uninvited email to ask for an invite', async () => {
    await renderApp();

    await submitEmail('stranger@example.com');

    expect(await screen.findByText('Ask your chapter admin for an invite')).toBeOnTheScreen();
  });

  it('reports each wrong code, and then the lock-out', async () => {
    const { email } = await createMember();
    await renderApp();
    await submitEmail(email);

    for (let attempt = 0; attempt < 5; attempt += 1) {
      await fillField('Six-digit code', '000000');
      await waitFor(() => expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue(''));
      await screen.findByText('That code is wrong or has expired');
    }
    await fillField('Six-digit code', '000000');

    expect(await screen.findByText(/Too many wrong codes/)).toBeOnTheScreen();
  });

  it('offers a resend after 30 seconds', async () => {
    const { email } = await createMember();
    await renderApp();
    await submitEmail(email);
    await screen.findByText(/^Resend code in \d+ s/);

    advanceClock(30_000);
    await pressButton('Resend code');

    expect(await waitForSignInCode(email, 2)).toMatch(/^\d{6}$/);
  });

  it('shows a spinner while the server is slow, and Retry when no answer comes', async () => {
    const { email } = await createMember();
    await renderApp();
    let failRequest;
    const failure = new Promise((resolve) => (failRequest = resolve));
    interceptRequests(() => failure.then(dropRequest));

    await submitEmail(email);
    await screen.findByRole('button', { name: 'Send code', busy: true });
    failRequest();
    await screen.findByRole('button', { name: 'Retry' });
    interceptRequests();
    await pressButton('Retry');

    expect(await screen.findByText('Enter your code')).toBeOnTheScreen();
  });
});

describe('a cached sign-in', () => {
  it('opens Home while the server is unreachable', async () => {
    const member = await createMember();
    const dependencies = await renderApp(member);
    await waitForPersistedCache(member, 'unreadNotificationCount');

    interceptRequests(dropRequest);
    restartApp(dependencies);

    expect(await screen.findByText(/Can’t reach Mandali/)).toBeOnTheScreen();
    expect(await findScore(0)).toBeOnTheScreen();
  });

  it('refreshes a refused access token once', async () => {
    const dependencies = await renderApp(await createMember());
    await invalidateAccessToken(dependencies);

    restartApp(dependencies);

    expect(await findScore(0)).toBeOnTheScreen();
    expect(requestLog.filter((request) => request === 'POST /auth/refresh')).toHaveLength(1);
  });

  it('ends when the server refuses the refresh', async () => {
    const member = await createMember();
    await runSql('update members set access_revoked_at = now() where id = $1', [member.id]);

    await renderApp(member);

    expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });

  it('is cleared, with the cache, by signing out', async () => {
    const member = await createMember();
    const { secureStorage } = await renderApp(member);
    await waitForPersistedCache(member, member.email);

    await signOut();

    expect(await secureStorage.getItem(TOKENS_STORAGE_KEY)).toBeNull();
    expect(await AsyncStorage.getItem(`mandali.cache.${member.id}`)).toBeNull();
  });
});
