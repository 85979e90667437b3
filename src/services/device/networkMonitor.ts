import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '@/types/dependencies';

// isInternetReachable is not used: iOS only mirrors isConnected, and the API may be on the local network.
const isOnline = (state: NetworkState): boolean => state.isConnected !== false;

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    let hasEvent = false;
    const subscription = addNetworkStateListener((state) => {
      hasEvent = true;
      listener(isOnline(state));
    });
    void getNetworkStateAsync().then((state) => {
      if (!hasEvent) listener(isOnline(state));
    });
    return () => subscription.remove();
  },
};
