import { useQueryClient, type QueryKey } from '@tanstack/react-query';

import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useOutbox } from './useOutbox';
import { updateCachedItems } from './usePagedQuery';

interface RecordKeys {
  lists: QueryKey;
  detail(id: string): QueryKey;
}

/** A change to one record. Its detail screen and its lists show the result even if their refetch fails. */
export function useUpdateRecord<Record extends { id: string }, Input = void>(
  keys: RecordKeys,
  mutationFn: (input: Input) => Promise<Record>,
  successMessage: string,
): ApiMutation<Record, Input> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    successMessage,
    updateCache: (record) => {
      queryClient.setQueryData(keys.detail(record.id), record);
      updateCachedItems<Record>(queryClient, keys.lists, (items) =>
        items.map((item) => (item.id === record.id ? record : item)),
      );
    },
  });
}

/** The deletion of one record. It leaves its lists even if their refetch fails. */
export function useDeleteRecord(
  keys: RecordKeys,
  id: string,
  deleteRecord: (id: string) => Promise<void>,
  successMessage: string,
): ApiMutation {
  const queryClient = useQueryClient();
  const outbox = useOutbox();
  return useApiMutation({
    mutationFn: async () => {
      await deleteRecord(id);
      // The sent entry that created the record would draw its row again.
      await outbox.discard(id);
    },
    successMessage,
    updateCache: () =>
      updateCachedItems<{ id: string }>(queryClient, keys.lists, (items) => items.filter((item) => item.id !== id)),
  });
}
