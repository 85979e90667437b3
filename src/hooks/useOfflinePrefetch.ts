import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { PREFETCH_DELAY_MS } from '@/constants/timings';
import { isTransientError } from '@/services/api/errors';
import { findNextEntry } from '@/services/outbox/queue';
import type { CurrentMember, Page } from '@/types/api';
import type { PagedQueryDefinition, QueryDefinition } from '@/types/query';

import { getRollCallQuery } from './useAttendance';
import { useCurrentMember } from './useCurrentMember';
import { useHome } from './useHome';
import { getInductionsQuery } from './useInductions';
import { getMeetingScheduleQuery } from './useMeetings';
import { memberOptionsQuery } from './useMembers';
import { notificationsQuery } from './useNotifications';
import { getOneToOnesQuery } from './useOneToOnes';
import { useOutbox, useUnsentEntries } from './useOutbox';
import { fetchPagedQuery } from './usePagedQuery';
import { getReferralsQuery, THANKABLE_FILTER } from './useReferrals';
import { getLeaderboardQuery, getMetricsQuery, scoringTableQuery } from './useScoring';
import { getTestimonialsQuery } from './useTestimonials';
import { getThankYouNotesQuery } from './useThankYouNotes';

/** A launch, a write, a push message or news on Home makes a query stale sooner. */
const PREFETCH_STALE_TIME_MS = 10 * 60_000;

type OfflineQuery = QueryDefinition<unknown> | PagedQueryDefinition<Page<unknown>>;

/** In order of need: what the forms use, then the lists. */
function listOfflineQueries({ chapterId, role }: CurrentMember): OfflineQuery[] {
  return [
    memberOptionsQuery,
    scoringTableQuery,
    getReferralsQuery(THANKABLE_FILTER),
    ...(role === 'member' ? [] : [getRollCallQuery(chapterId)]),
    getReferralsQuery({ direction: 'received' }),
    getReferralsQuery({ direction: 'given' }),
    getThankYouNotesQuery({ direction: 'given' }),
    getThankYouNotesQuery({ direction: 'received' }),
    getOneToOnesQuery(),
    getInductionsQuery(),
    getTestimonialsQuery('requests'),
    getTestimonialsQuery('received'),
    getTestimonialsQuery('written'),
    notificationsQuery,
    getMeetingScheduleQuery(chapterId),
    getMetricsQuery('6m'),
    getLeaderboardQuery('lifetime'),
  ];
}

/** Fetches the stale `queries` one at a time. It rejects at the first transient error, and when `signal` aborts. */
async function fetchInOrder(queryClient: QueryClient, queries: OfflineQuery[], signal: AbortSignal): Promise<void> {
  for (const query of queries) {
    const options = { ...query, staleTime: PREFETCH_STALE_TIME_MS };
    try {
      await ('fetchPage' in options ? fetchPagedQuery(queryClient, options) : queryClient.query(options));
    } catch (error) {
      if (isTransientError(error)) throw error;
    }
    if (signal.aborted) throw new Error('The prefetch was aborted');
  }
}

/**
 * Fetches the queries for offline use after each answer to Home's request, which follows a launch, a return to the
 * app, a reconnection and every write. It stops while Home or the outbox is using the connection.
 */
export function useOfflinePrefetch(): void {
  const queryClient = useQueryClient();
  const outbox = useOutbox();
  const member = useCurrentMember();
  const { isSuccess, isFetchedAfterMount, fetchStatus, dataUpdatedAt } = useHome();
  const isOutboxIdle = findNextEntry(useUnsentEntries()) === undefined;
  const canPrefetch = isSuccess && isFetchedAfterMount && fetchStatus === 'idle' && isOutboxIdle;
  const delayRef = useRef(0);

  const prefetch = useEffectEvent((signal: AbortSignal) => {
    // Only the run at launch starts without a delay.
    delayRef.current = PREFETCH_DELAY_MS;
    outbox
      .removeSentEntriesAfter(() => fetchInOrder(queryClient, listOfflineQueries(member), signal))
      // Home's next answer starts another run.
      .catch(() => undefined);
  });

  useEffect(() => {
    if (!canPrefetch) return undefined;
    const controller = new AbortController();
    const timer = setTimeout(() => prefetch(controller.signal), delayRef.current);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [canPrefetch, dataUpdatedAt]);
}
