import type { PushPlatform } from '../database/schema.generated.js';

/** The default of Gorush's `max_notification`. */
export const MAX_PUSHES_PER_REQUEST = 100;
const TIMEOUT_MS = 10_000;
const GORUSH_PLATFORMS: Record<PushPlatform, number> = { ios: 1, android: 2 };

/** One message to one device. */
export interface Push {
  token: string;
  platform: PushPlatform;
  bundleId: string | null;
  text: string;
  notificationId: string;
  kind: string;
  targetId: string | null;
}

export interface PushSender {
  /** Takes at most `MAX_PUSHES_PER_REQUEST`. */
  send(pushes: Push[]): Promise<void>;
}

/** Posts to a Gorush relay (github.com/appleboy/gorush), whose base address is `relayUrl`. */
export function createPushSender(relayUrl: string): PushSender {
  const endpoint = relayUrl.replace(/(\/api\/push)?\/*$/, '/api/push');
  return {
    async send(pushes) {
      const notifications = pushes.map(({ token, platform, bundleId, text, notificationId, kind, targetId }) => ({
        tokens: [token],
        platform: GORUSH_PLATFORMS[platform],
        // For iOS, `topic` is the bundle id. For Android it would broadcast to a topic.
        topic: platform === 'ios' ? bundleId : undefined,
        title: 'Mandali',
        message: text,
        sound: 'default',
        // expo-notifications reads a remote message's data from its `body` key.
        data: { body: { notificationId, kind, targetId } },
      }));
      const response = await fetch(endpoint, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ notifications }),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) {
        throw Object.assign(new Error('The push relay refused the request'), { responseCode: response.status });
      }
    },
  };
}
