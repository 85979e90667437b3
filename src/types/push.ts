export interface PushToken {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushMessage {
  notificationId: string;
  kind: string;
  targetId: string | null;
  /** True when the member tapped the message, false when it only arrived. */
  wasTapped: boolean;
}

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushGateway {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  getToken(): Promise<PushToken>;
  /** Tells the server to send the signed-in member's messages to `token`. */
  register(token: PushToken): Promise<void>;
  /** `token` is undefined when the app has been offline since it started. */
  unregister(token: PushToken | undefined): Promise<void>;
  /** Also delivers the tap that started the app. Returns the unsubscribe function. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
