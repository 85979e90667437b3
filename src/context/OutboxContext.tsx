import { focusManager, onlineManager, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import type { StoreApi } from 'zustand';

import { refetchAllQueries } from '@/config/queryClient';
import { sendRequest } from '@/services/api/client';
import { createOutbox, type Outbox } from '@/services/outbox/createOutbox';
import { showReplayOutcome } from '@/services/outbox/replayFeedback';
import { createOutboxStore, type OutboxState } from '@/stores/outboxStore';
import { useReachabilityStore } from '@/stores/reachabilityStore';

import { useRequiredContext } from './useRequiredContext';

interface OutboxContextValue {
  outbox: Outbox;
  store: StoreApi<OutboxState>;
}

const OutboxContext = createContext<OutboxContextValue | null>(null);

function createContextValue(memberId: string, queryClient: QueryClient): OutboxContextValue {
  const store = createOutboxStore(memberId);
  const outbox = createOutbox({
    getEntries: () => store.getState().entries,
    updateEntries: store.getState().updateEntries,
    sendWrite: ({ method, path, body }) => sendRequest({ method, url: path, data: body }, memberId),
    isOnline: () => onlineManager.isOnline(),
    onAnswered(backgroundEntries) {
      showReplayOutcome(backgroundEntries);
      void refetchAllQueries(queryClient);
    },
  });
  return { outbox, store };
}

/** Runs the member's outbox, and replays it when the network, the API or the app comes back. */
export function OutboxProvider({ memberId, children }: PropsWithChildren<{ memberId: string }>): ReactNode {
  const queryClient = useQueryClient();
  const [value] = useState(() => createContextValue(memberId, queryClient));

  useEffect(() => {
    const { start, replay } = value.outbox;
    const cleanups = [
      start(),
      onlineManager.subscribe(replay),
      focusManager.subscribe(replay),
      useReachabilityStore.subscribe(
        (current, previous) => current.isApiReachable && !previous.isApiReachable && replay(),
      ),
    ];
    return () => cleanups.forEach((cleanup) => cleanup());
  }, [value]);

  return <OutboxContext value={value}>{children}</OutboxContext>;
}

export function useOutboxContext(): OutboxContextValue {
  return useRequiredContext(OutboxContext, 'OutboxProvider');
}
