import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { unregisterPushToken } from '@/services/api/notifications';

import { pushGateway } from './pushGateway';

jest.mock('@/services/api/notifications', () => ({ unregisterPushToken: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  unregisterForNotificationsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const data = { notificationId: 'notification-1', kind: 'referralReceived', targetId: 'referral-1' };
const notification = { request: { content: { data } } };

function subscribeToMessages() {
  const handler = jest.fn();
  pushGateway.onMessage(handler);
  return handler;
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['iOS before the prompt', 'undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['Android 13 before the prompt', 'undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['Android 13 with notifications off', 'denied', { status: 'denied', granted: true, canAskAgain: true }],
  ['a final refusal', 'denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['an acceptance', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
])('reads %s as %s', async (_name, expected, response) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(response);

  expect(await pushGateway.getPermission()).toBe(expected);
});

it('creates a channel before the prompt, on Android only', async () => {
  let channelCountAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelCountAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { status: 'granted' };
  });

  await pushGateway.requestPermission();

  expect(channelCountAtPrompt).toBe(Platform.OS === 'android' ? 1 : 0);
});

it('returns the native token with its platform', async () => {
  expect(await pushGateway.getToken()).toEqual({ token: 'device-token', platform: Platform.OS });
});

it('unregisters the phone even when the server is unreachable', async () => {
  unregisterPushToken.mockRejectedValueOnce(new Error('Network request failed'));

  await pushGateway.unregister({ token: 'device-token', platform: 'ios' });

  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
});

it('shows a foreground message with the sound that an Android banner requires', async () => {
  subscribeToMessages();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

it('delivers a message that arrives', () => {
  const handler = subscribeToMessages();

  Notifications.addNotificationReceivedListener.mock.lastCall[0](notification);

  expect(handler).toHaveBeenCalledWith({ ...data, wasTapped: false });
});

it('delivers a tap on a message that has no data', () => {
  const handler = subscribeToMessages();
  const [tapListener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  tapListener({ notification: { request: { content: { data: null } } } });

  expect(handler).toHaveBeenCalledWith({ notificationId: '', kind: '', targetId: null, wasTapped: true });
});

it('delivers and clears the tap that started the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });

  expect(subscribeToMessages()).toHaveBeenCalledWith({ ...data, wasTapped: true });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
