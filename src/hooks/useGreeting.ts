import { useSyncExternalStore } from 'react';

import { subscribeToAppState } from './useAppState';

function getGreeting(): string {
  const hour = new Date().getHours();
  if (hour >= 4 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 17 ? 'Good afternoon' : 'Good evening';
}

/** The greeting for the phone's time of day. It is read again each time the app returns to the foreground. */
export function useGreeting(): string {
  return useSyncExternalStore(subscribeToAppState, getGreeting);
}
