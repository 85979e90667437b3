import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { registerPushToken, unregisterPushToken } from '@/services/api/notifications';
import type { PushGateway, PushMessage, PushPermission } from '@/types/push';

/** Also named in app.json, as the channel of messages that arrive while the app is closed. */
const ANDROID_CHANNEL_ID = 'default';

/** From Android 13, `status` is also "denied" before the first prompt, and `granted` ignores the switch in Settings. */
function toPermission({ status, granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function toMessage({ request }: Notifications.Notification, wasTapped: boolean): PushMessage {
  const { notificationId = '', kind = '', targetId = null } = (request.content.data ?? {}) as Partial<PushMessage>;
  return { notificationId, kind, targetId, wasTapped };
}

/** Android shows its permission prompt only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Referrals and chapter news',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const pushGateway: PushGateway = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await createChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },
  async getToken() {
    await createChannel();
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },
  register: (token) => registerPushToken(token, Constants.expoConfig?.ios?.bundleIdentifier),
  async unregister(token) {
    // Either one stops the messages, and the phone may be offline.
    await Promise.allSettled([token && unregisterPushToken(token), Notifications.unregisterForNotificationsAsync()]);
  },
  onMessage(handler) {
    // Without a handler, a message that arrives in the foreground is not shown.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner for a silent message.
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });

    function handleTap({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      handler(toMessage(notification, true));
    }
    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) => handler(toMessage(notification, false))),
      Notifications.addNotificationResponseReceivedListener(handleTap),
    ];
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleTap(launchResponse);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
