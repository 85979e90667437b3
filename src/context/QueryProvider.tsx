import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { createQueryClient } from '@/config/queryClient';
import { createCachePersistence } from '@/config/queryPersister';

import { useDependencies } from './DependenciesContext';

/** Holds one member's query cache. Give it `key={memberId}`, so that no data outlives a sign-out. */
export function QueryProvider({ memberId, children }: PropsWithChildren<{ memberId: string | undefined }>): ReactNode {
  const { networkMonitor } = useDependencies();
  const [client] = useState(createQueryClient);
  const [persistence] = useState(() => (memberId ? createCachePersistence(memberId) : undefined));

  useEffect(() => persistence?.start(), [persistence]);
  useEffect(() => networkMonitor.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [networkMonitor]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);

  if (!persistence) return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
  return (
    // Restored data is shown at once, and marked stale because it may predate the last write.
    <PersistQueryClientProvider
      client={client}
      persistOptions={persistence.options}
      onSuccess={() => client.invalidateQueries({ refetchType: 'none' })}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
