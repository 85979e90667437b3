import { useQuery, useQueryClient, type InfiniteData, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { hasStatus } from '@/services/api/errors';
import type { Page } from '@/types/api';
import type { WithOutboxEntry } from '@/types/outbox';
import type { QueryState } from '@/types/query';

interface RecordQueryOptions<Record> {
  id: string;
  queryKey: QueryKey;
  /** The key prefix of the paged lists that hold this kind of record. */
  listsKey: QueryKey;
  fetchRecord(id: string): Promise<Record>;
  outboxRecords?: WithOutboxEntry<Record>[];
}

/**
 * Loads one record for a detail screen. Until the server answers, it shows the copy in a cached list or
 * in the outbox, so the screen opens at once and works offline.
 */
export function useRecordQuery<Record extends { id: string }>({
  id,
  queryKey,
  listsKey,
  fetchRecord,
  outboxRecords,
}: RecordQueryOptions<Record>): QueryState<WithOutboxEntry<Record>> {
  const queryClient = useQueryClient();
  const outboxRecord = outboxRecords?.find((record) => record.id === id);
  const isOnServer = !outboxRecord || outboxRecord.outboxEntry?.status === 'sent';
  // With gcTime 0 an earlier visit's copy never hides a newer one in a list.
  const { data, error, isPaused, refetch } = useQuery({
    queryKey,
    queryFn: () => fetchRecord(id),
    enabled: isOnServer,
    gcTime: 0,
  });

  const record = data ?? findInCachedLists<Record>(queryClient, listsKey, id) ?? outboxRecord;
  return { data: hasStatus(error, 404) ? undefined : record, error, isPaused, refetch };
}

function findInCachedLists<Record extends { id: string }>(
  queryClient: QueryClient,
  listsKey: QueryKey,
  id: string,
): Record | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: listsKey })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as InfiniteData<Page<Record>> | undefined)?.pages ?? [])
    .flatMap((page) => page.items)
    .find((record) => record.id === id);
}
