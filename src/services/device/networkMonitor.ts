import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '@/types/dependencies';

/** Android reports a network that is blocked for a background app as lost, and sends no event when it is unblocked. */
const OFFLINE_POLL_INTERVAL_MS = 3000;

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    let pollTimer: ReturnType<typeof setTimeout> | undefined;
    let activePoll: Promise<NetworkState> | undefined;

    function cancelPoll(): void {
      clearTimeout(pollTimer);
      activePoll = undefined;
    }

    function reportState({ isConnected, isInternetReachable }: NetworkState): void {
      cancelPoll();
      // Either is enough: the API may be on a local network without internet, and Android sets isConnected to false
      // for a transport that expo-network does not list, such as USB.
      const isOnline = isConnected !== false || isInternetReachable === true;
      if (!isOnline) pollTimer = setTimeout(pollState, OFFLINE_POLL_INTERVAL_MS);
      listener(isOnline);
    }

    async function pollState(): Promise<void> {
      // An unknown state counts as online, so that requests are still tried.
      const poll = getNetworkStateAsync().catch(() => ({}));
      activePoll = poll;
      const state = await poll;
      if (activePoll === poll) reportState(state);
    }

    const subscription = addNetworkStateListener(reportState);
    void pollState();
    return () => {
      subscription.remove();
      cancelPoll();
    };
  },
};
