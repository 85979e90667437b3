import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { refetchAllQueries } from '@/config/queryClient';
import { useAuthStore } from '@/context/AuthContext';

/** Refetches the member's record, and all that depends on it, when a new token names another role or chapter. */
export function useRefetchOnClaimsChange(): void {
  const authStore = useAuthStore();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      authStore.subscribe(({ session }, { session: previous }) => {
        if (!session || !previous) return;
        if (session.role !== previous.role || session.chapterId !== previous.chapterId)
          void refetchAllQueries(queryClient);
      }),
    [authStore, queryClient],
  );
}
