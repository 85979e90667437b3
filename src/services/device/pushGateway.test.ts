import { Platform } from 'react-native';

import { registerPushToken, unregisterPushToken } from '@/services/api/notifications';

import { expo as appConfig } from '../../../app.json';
import { buildPermission, installExpoModule, removeExpoModule } from '../../../test/support/nativeModules';

jest.mock('@/services/api/notifications', () => ({ registerPushToken: jest.fn(), unregisterPushToken: jest.fn() }));

// From the Swift and Kotlin modules of the same names.
const nativePermissions = installExpoModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => buildPermission('granted')),
});
const nativeChannels = installExpoModule('ExpoNotificationChannelManager', { setNotificationChannelAsync: jest.fn() });
const nativeTokens = installExpoModule('ExpoPushTokenManager', {
  getDevicePushTokenAsync: async () => 'device-token',
  unregisterForNotificationsAsync: jest.fn(),
});
const nativeHandler = installExpoModule('ExpoNotificationsHandlerModule', { handleNotificationAsync: jest.fn() });
const nativeEmitter = installExpoModule('ExpoNotificationsEmitter', {
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
});
installExpoModule('NotificationsServerRegistrationModule', { getRegistrationInfoAsync: async () => null });
installExpoModule('ExponentConstants', {
  executionEnvironment: 'bare',
  manifest: Platform.select({ ios: appConfig, android: JSON.stringify(appConfig) }),
});
// The library requires these without the adapter calling them.
installExpoModule('ExpoNotificationChannelGroupManager', {});
installExpoModule('ExpoTopicSubscriptionModule', {});
// A release build lacks this module. With it, the library assumes Expo Go and refuses push on Android.
removeExpoModule('ExpoGo');
const { pushGateway } = jest.requireActual('./pushGateway');

const token = { token: 'device-token', platform: Platform.OS };
const data = { notificationId: 'notification-1', kind: 'referralReceived', targetId: 'referral-1' };
// The server puts `data` under the key "body", which iOS passes on as an object and Android as JSON.
const content = Platform.select({ ios: { data }, android: { dataString: JSON.stringify(data) } });
const notification = { request: { identifier: 'message-1', content } };

describe('permission', () => {
  it.each([
    ['iOS before the prompt', 'undetermined', buildPermission('undetermined')],
    ['Android 13 before the prompt', 'undetermined', buildPermission('denied', { canAskAgain: true })],
    ['Android 13 with notifications off', 'denied', buildPermission('denied', { granted: true, canAskAgain: true })],
    ['a final refusal', 'denied', buildPermission('denied')],
    ['an acceptance', 'granted', buildPermission('granted')],
  ])('reads %s as %s', async (_name, expected, permission) => {
    nativePermissions.getPermissionsAsync.mockResolvedValueOnce(permission);

    expect(await pushGateway.getPermission()).toBe(expected);
  });

  it('returns the answer to the prompt', async () => {
    expect(await pushGateway.requestPermission()).toBe('granted');
  });

  if (Platform.OS === 'android') {
    it('creates the channel that app.json names before the prompt', async () => {
      const [, { defaultChannel }] = appConfig.plugins.find(([name]) => name === 'expo-notifications');

      await pushGateway.requestPermission();

      expect(nativeChannels.setNotificationChannelAsync).toHaveBeenCalledWith(defaultChannel, expect.anything());
      expect(nativeChannels.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
        nativePermissions.requestPermissionsAsync.mock.invocationCallOrder[0],
      );
    });
  }
});

describe('registration', () => {
  it('returns the native token with its platform', async () => {
    expect(await pushGateway.getToken()).toEqual(token);
  });

  it('registers with the bundle identifier, which APNs takes as the topic', async () => {
    await pushGateway.register(token);

    expect(registerPushToken).toHaveBeenCalledWith(token, appConfig.ios.bundleIdentifier);
  });

  it('unregisters the phone even when the server is unreachable', async () => {
    unregisterPushToken.mockRejectedValueOnce(new Error('Network request failed'));

    await pushGateway.unregister(token);

    expect(nativeTokens.unregisterForNotificationsAsync).toHaveBeenCalled();
  });

  it('unregisters from the server even when the native module rejects', async () => {
    nativeTokens.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('Unregistering failed'));

    await pushGateway.unregister(token);

    expect(unregisterPushToken).toHaveBeenCalledWith(token);
  });
});

describe('messages', () => {
  const handler = jest.fn();
  let unsubscribe;

  beforeEach(() => {
    unsubscribe = pushGateway.onMessage(handler);
  });
  afterEach(() => unsubscribe());

  it('shows a foreground message with the sound that an Android banner requires', async () => {
    nativeHandler.emit('onHandleNotification', { id: 'message-1', notification });
    await new Promise(setImmediate);

    expect(nativeHandler.handleNotificationAsync).toHaveBeenCalledWith(
      'message-1',
      expect.objectContaining({ shouldShowBanner: true, shouldPlaySound: true }),
    );
  });

  it('delivers a message that arrives', () => {
    nativeEmitter.emit('onDidReceiveNotification', notification);

    expect(handler).toHaveBeenCalledWith({ ...data, wasTapped: false });
  });

  it('delivers a tap', () => {
    nativeEmitter.emit('onDidReceiveNotificationResponse', { notification });

    expect(handler).toHaveBeenCalledWith({ ...data, wasTapped: true });
  });

  it('delivers a tap on a message that has no data', () => {
    nativeEmitter.emit('onDidReceiveNotificationResponse', { notification: { request: { content: { data: null } } } });

    expect(handler).toHaveBeenCalledWith({ notificationId: '', kind: '', targetId: null, wasTapped: true });
  });

  it('delivers and clears the tap that started the app', () => {
    unsubscribe();
    nativeEmitter.getLastNotificationResponse.mockReturnValueOnce({ notification });

    unsubscribe = pushGateway.onMessage(handler);

    expect(handler).toHaveBeenCalledWith({ ...data, wasTapped: true });
    expect(nativeEmitter.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('delivers nothing after unsubscribing', () => {
    unsubscribe();

    nativeEmitter.emit('onDidReceiveNotification', notification);
    nativeEmitter.emit('onDidReceiveNotificationResponse', { notification });

    expect(handler).not.toHaveBeenCalled();
  });
});
