import { useEffect } from 'react';

import { useOutboxContext } from '@/context/OutboxContext';
import { useSavedDraftStore } from '@/stores/savedDraftStore';

import { useRecordId } from './useRecordId';

/** The id to save an assistant's draft under, and whether its form has put it in the outbox without a refusal. */
export function useDraftRecord(draftKey: string): { id: string; isSaved: boolean } {
  const { store: outboxStore } = useOutboxContext();
  const savedId = useSavedDraftStore((savedIds) => savedIds[draftKey]);
  const id = useRecordId(savedId);

  useEffect(
    () =>
      outboxStore.subscribe(({ entries }) => {
        const entry = entries.find((other) => other.id === id);
        if (entry) useSavedDraftStore.setState({ [draftKey]: entry.status === 'failed' ? undefined : id });
      }),
    [outboxStore, draftKey, id],
  );

  return { id, isSaved: savedId !== undefined };
}
