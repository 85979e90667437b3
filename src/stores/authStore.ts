import { jwtDecode } from 'jwt-decode';
import { createStore, type StoreApi } from 'zustand';

import { clearPersistedCache } from '@/config/queryPersister';
import { endSession, refreshSession } from '@/services/api/auth';
import { hasStatus } from '@/services/api/errors';
import type { MemberRole, TokenPair } from '@/types/api';
import type { SecureStorage } from '@/types/dependencies';

export const TOKENS_STORAGE_KEY = 'mandali.tokens';

interface Claims {
  memberId: string;
  chapterId: string;
  role: MemberRole;
}

export type Session = TokenPair & Claims;

export interface AuthState {
  /** False until secure storage has been read. */
  isRestored: boolean;
  session: Session | null;
  restoreSession(): Promise<void>;
  signIn(tokens: TokenPair): Promise<void>;
  /** Concurrent calls share one request. Only a refusal by the server signs the member out. */
  refreshTokens(): Promise<void>;
  /** Clears the tokens and the cache. The member's outbox stays for their next sign-in. */
  signOut(): Promise<void>;
}

function toSession(tokens: TokenPair): Session {
  const { memberId, chapterId, role } = jwtDecode<Claims>(tokens.accessToken);
  return { ...tokens, memberId, chapterId, role };
}

export function createAuthStore(secureStorage: SecureStorage): StoreApi<AuthState> {
  let activeRefresh: Promise<void> | undefined;

  return createStore<AuthState>((set, get) => {
    async function exchangeRefreshToken(): Promise<void> {
      const { session, signIn, signOut } = get();
      if (!session) return;
      try {
        const tokens = await refreshSession(session.refreshToken);
        if (get().session === session) await signIn(tokens);
      } catch (error) {
        if (hasStatus(error, 401) && get().session === session) await signOut();
        throw error;
      }
    }

    return {
      isRestored: false,
      session: null,
      async restoreSession() {
        try {
          const json = await secureStorage.getItem(TOKENS_STORAGE_KEY);
          set({ session: json ? toSession(JSON.parse(json) as TokenPair) : null });
        } finally {
          set({ isRestored: true });
        }
      },
      async signIn(tokens) {
        set({ session: toSession(tokens) });
        await secureStorage.setItem(TOKENS_STORAGE_KEY, JSON.stringify(tokens));
      },
      refreshTokens() {
        activeRefresh ??= exchangeRefreshToken().finally(() => (activeRefresh = undefined));
        return activeRefresh;
      },
      async signOut() {
        const { session } = get();
        if (!session) return;
        set({ session: null });
        // Sign-out works offline too. The token is then gone from the phone, and expires on the server.
        endSession(session.refreshToken).catch(() => undefined);
        await secureStorage.removeItem(TOKENS_STORAGE_KEY);
        await clearPersistedCache(session.memberId);
      },
    };
  });
}
