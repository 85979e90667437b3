import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { sendRequest } from '@/services/api/client';
import type { PushGateway, PushMessage, PushPermission } from '@/types/push';

function toPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function toMessage({ request }: Notifications.Notification, wasTapped: boolean): PushMessage {
  const { notificationId = '', kind = '', targetId } = (request.content.data ?? {}) as Record<string, string>;
  return { notificationId, kind, targetId: targetId || null, wasTapped };
}

export const pushGateway: PushGateway = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
  async getToken() {
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },
  register: (token) => sendRequest({ method: 'put', url: '/push-tokens', data: token }),
  onMessage(handler) {
    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) => handler(toMessage(notification, false))),
      Notifications.addNotificationResponseReceivedListener(({ notification }) =>
        handler(toMessage(notification, true)),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
