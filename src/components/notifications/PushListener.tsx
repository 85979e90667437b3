import { usePushMessages, usePushRegistration } from '@/hooks/usePush';

/** Render it after the navigator: a tap that starts the app can open its record only once the navigator has mounted. */
export function PushListener(): null {
  usePushRegistration();
  usePushMessages();
  return null;
}
