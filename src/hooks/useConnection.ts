import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useReachabilityStore } from '@/stores/reachabilityStore';

const subscribeToNetwork = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange);

/** Whether the phone has a network. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToNetwork, () => onlineManager.isOnline());
}

/** Whether the last request got an answer from the API. */
export function useIsApiReachable(): boolean {
  return useReachabilityStore((state) => state.isApiReachable);
}
