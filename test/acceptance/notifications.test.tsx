import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakePushGateway } from '../../dev/fakePush';
import { findScore, pressButton, pressTab, signOut } from '../support/actions';
import { createMember, createPair, giveReferral } from '../support/fixtures';
import { renderApp, restartApp } from '../support/renderApp';

/** Gives a referral, and records the push message that the server sends for it. */
async function recordReferralPush(pushGateway, giver, receiver, wasTapped) {
  await giveReferral(giver, receiver, { need: 'The pushed need' });
  const [{ id, kind, targetId }] = (await receiver.api.get('/notifications')).items;
  pushGateway.record({ notificationId: id, kind, targetId, wasTapped });
}

describe('the inbox', () => {
  it('opens a notification’s record', async () => {
    const [giver, receiver] = await createPair();
    await giveReferral(giver, receiver, { need: 'The notified need' });
    await renderApp(receiver);

    await pressButton(/^Notifications/);
    await pressButton('Asha Rao gave you a referral');

    expect(await screen.findByText('The notified need')).toBeOnTheScreen();
  });

  it('clears the bell’s count when all are marked as read', async () => {
    const [giver, receiver] = await createPair();
    await giveReferral(giver, receiver);
    await renderApp(receiver);

    await pressButton(/^Notifications.*1 unread/);
    await pressButton('Mark all as read');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
  });
});

describe('a push message', () => {
  it('refreshes the list on screen', async () => {
    const [giver, receiver] = await createPair();
    const { pushGateway } = await renderApp(receiver);
    await pressTab('Activity');
    await pressTab('Received');
    await screen.findByText('No referrals received yet');
    await recordReferralPush(pushGateway, giver, receiver, false);

    act(() => pushGateway.replay());

    expect(await screen.findByText('The pushed need')).toBeOnTheScreen();
  });

  it('opens its referral when the tap starts the app', async () => {
    const [giver, receiver] = await createPair();
    const pushGateway = createFakePushGateway();
    await recordReferralPush(pushGateway, giver, receiver, true);
    await giveReferral(giver, receiver, { need: 'A later need' });

    await renderApp(receiver, { pushGateway });

    await screen.findByText('Timeline');
    expect(screen.getByText('The pushed need')).toBeOnTheScreen();
  });
});

describe('push registration', () => {
  it('gives a reason, and then registers', async () => {
    const { pushGateway, dialogs } = await renderApp(await createMember(), {
      pushGateway: createFakePushGateway('undetermined'),
    });

    await waitFor(() => expect(pushGateway.registeredTokens.size).toBe(1));
    expect(dialogs.confirm.mock.lastCall[0].message).toMatch(/when you get a referral/);
  });

  it('asks a new member only after the profile prompt has closed', async () => {
    const { dialogs } = await renderApp(await createMember({ profileCompletedAt: null }), {
      pushGateway: createFakePushGateway('undetermined'),
    });
    await screen.findByText('Complete your profile');
    expect(dialogs.confirm).not.toHaveBeenCalled();

    await pressButton('Later');

    await waitFor(() => expect(dialogs.confirm).toHaveBeenCalledTimes(1));
  });

  it('does not ask again after "Not now"', async () => {
    const dialogs = { confirm: jest.fn().mockResolvedValue(false) };
    const dependencies = await renderApp(await createMember(), {
      dialogs,
      pushGateway: createFakePushGateway('undetermined'),
    });
    await waitFor(() => expect(dialogs.confirm).toHaveBeenCalled());

    restartApp(dependencies);
    await findScore(0);

    expect(dialogs.confirm).toHaveBeenCalledTimes(1);
  });

  it('ends at sign-out', async () => {
    const { pushGateway } = await renderApp(await createMember());
    await waitFor(() => expect(pushGateway.registeredTokens.size).toBe(1));

    await signOut();

    expect(pushGateway.registeredTokens.size).toBe(0);
  });
});
