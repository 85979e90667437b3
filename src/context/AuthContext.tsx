import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { configureApiClient } from '@/services/api/client';
import { createAuthStore, type AuthState } from '@/stores/authStore';
import { useReachabilityStore } from '@/stores/reachabilityStore';

import { useDependencies } from './DependenciesContext';
import { useRequiredContext } from './useRequiredContext';

const AuthContext = createContext<StoreApi<AuthState> | null>(null);

/** Connects the API client to the auth store, and restores the cached sign-in. */
export function AuthProvider({ children }: PropsWithChildren): ReactNode {
  const { apiUrl, secureStorage, crashReporter } = useDependencies();
  const [store] = useState(() => createAuthStore(secureStorage));
  const memberId = useStore(store, (state) => state.session?.memberId ?? null);

  useEffect(() => {
    configureApiClient({
      baseUrl: apiUrl,
      getCredentials: () => store.getState().session,
      refreshTokens: () => store.getState().refreshTokens(),
      onReachabilityChange: (isApiReachable) => useReachabilityStore.setState({ isApiReachable }),
    });
    store.getState().restoreSession().catch(crashReporter.reportError);
  }, [apiUrl, crashReporter, store]);

  useEffect(() => {
    crashReporter.setMemberId(memberId);
  }, [crashReporter, memberId]);

  return <AuthContext value={store}>{children}</AuthContext>;
}

export function useAuthStore(): StoreApi<AuthState> {
  return useRequiredContext(AuthContext, 'AuthProvider');
}

export function useAuth<Selection>(selector: (state: AuthState) => Selection): Selection {
  return useStore(useAuthStore(), selector);
}
