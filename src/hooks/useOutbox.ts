import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useOutboxContext } from '@/context/OutboxContext';
import { showPending, showSuccess } from '@/services/feedback';
import type { Outbox } from '@/services/outbox/createOutbox';
import type { OutboxEntry, OutboxWrite } from '@/types/outbox';

export function useOutbox(): Outbox {
  return useOutboxContext().outbox;
}

/** The entries that `predicate` accepts, oldest first. */
export function useFilteredOutboxEntries(predicate: (entry: OutboxEntry) => boolean): OutboxEntry[] {
  return useStore(
    useOutboxContext().store,
    useShallow(({ entries }) => entries.filter(predicate)),
  );
}

export function useOutboxEntries<Write extends OutboxWrite>(kind: Write['kind']): OutboxEntry<Write>[] {
  return useFilteredOutboxEntries((entry) => entry.kind === kind) as OutboxEntry<Write>[];
}

/** The Pending and Failed entries. */
export function useUnsentEntries(): OutboxEntry[] {
  return useFilteredOutboxEntries(({ status }) => status !== 'sent');
}

/** Returns a function that submits a write through the outbox and shows the toast for its outcome. */
export function useSubmitWrite(): <Response>(
  write: OutboxWrite,
  getSuccessMessage: (response: Response) => string,
) => Promise<void> {
  const outbox = useOutbox();
  return async <Response>(write: OutboxWrite, getSuccessMessage: (response: Response) => string) => {
    const result = await outbox.submit<Response>(write);
    if (result.status === 'sent') showSuccess(getSuccessMessage(result.response));
    else showPending();
  };
}
