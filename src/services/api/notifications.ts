import type { InboxNotification, Page } from '@/types/api';
import type { PushToken } from '@/types/push';

import { sendPublicRequest, sendRequest } from './client';

export function listNotifications(cursor: string | undefined): Promise<Page<InboxNotification>> {
  return sendRequest({ url: '/notifications', params: { cursor } });
}

export function markNotificationAsRead(id: string): Promise<void> {
  return sendRequest({ method: 'post', url: `/notifications/${id}/read` });
}

export function markAllNotificationsAsRead(): Promise<void> {
  return sendRequest({ method: 'post', url: '/notifications/read' });
}

export function registerPushToken(token: PushToken, bundleId: string | undefined): Promise<void> {
  return sendRequest({ method: 'put', url: '/push-tokens', data: { ...token, bundleId } });
}

export function unregisterPushToken({ token }: PushToken): Promise<void> {
  return sendPublicRequest({ method: 'post', url: '/push-tokens/unregister', data: { token } });
}
