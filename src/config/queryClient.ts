import { QueryClient } from '@tanstack/react-query';

import { isTransientError } from '@/services/api/errors';

const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A query that is garbage-collected also leaves the persisted cache.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
      },
      // Offline, a write that the outbox does not carry fails at once instead of pausing.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/**
 * Marks every query stale after a write, and refetches those on screen. One write can change the score,
 * Home, several lists and a report, so no list of affected queries is kept.
 */
export async function refetchAllQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation alone would reuse a first load that started before the write.
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}
