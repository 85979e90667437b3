import type { PushGateway, PushMessage, PushPermission } from '@/types/push';

export interface FakePushGateway extends PushGateway {
  registeredTokens: Set<string>;
  /** Keeps a message until `replay`. */
  record(message: PushMessage): void;
  /** Delivers the recorded messages. Those recorded before the app starts are delivered when it subscribes. */
  replay(): void;
}

export function createFakePushGateway(initialPermission: PushPermission = 'granted'): FakePushGateway {
  const handlers = new Set<(message: PushMessage) => void>();
  const messages: PushMessage[] = [];
  const registeredTokens = new Set<string>();
  let permission = initialPermission;

  function replay(): void {
    for (const message of messages.splice(0)) handlers.forEach((handler) => handler(message));
  }

  return {
    registeredTokens,
    record: (message) => void messages.push(message),
    replay,
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
    getToken: async () => ({ token: 'fake-push-token', platform: 'android' }),
    register: async ({ token }) => void registeredTokens.add(token),
    unregister: async () => registeredTokens.clear(),
    onMessage(handler) {
      handlers.add(handler);
      replay();
      return () => void handlers.delete(handler);
    },
  };
}
