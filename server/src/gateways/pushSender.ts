import type { PushPlatform } from '../database/schema.generated.js';

const TIMEOUT_MS = 10_000;
const GORUSH_PLATFORMS: Record<PushPlatform, number> = { ios: 1, android: 2 };

export interface PushDevice {
  token: string;
  platform: PushPlatform;
  bundleId: string | null;
}

export interface PushMessage {
  text: string;
  data: { notificationId: string; kind: string; targetId: string | null };
}

export interface PushSender {
  send(devices: PushDevice[], message: PushMessage): Promise<void>;
}

/** Posts to a Gorush relay (github.com/appleboy/gorush), whose base address is `relayUrl`. */
export function createPushSender(relayUrl: string): PushSender {
  const endpoint = relayUrl.replace(/(\/api\/push)?\/*$/, '/api/push');
  return {
    async send(devices, { text, data }) {
      const notifications = devices.map(({ token, platform, bundleId }) => ({
        tokens: [token],
        platform: GORUSH_PLATFORMS[platform],
        // For iOS, `topic` is the bundle id. For Android it would broadcast to a topic.
        topic: platform === 'ios' ? bundleId : undefined,
        title: 'Mandali',
        message: text,
        sound: 'default',
        // expo-notifications reads a remote message's data from its `body` key.
        data: { body: data },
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
