import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Calls `onChange` when the app enters or leaves the foreground. Returns the unsubscribe function. */
export function subscribeToAppState(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}

export function useIsAppInForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => focusManager.isFocused());
}
