import { createStore, type StoreApi } from 'zustand';

import { readOutbox, writeOutbox } from '@/services/outbox/storage';
import type { OutboxEntry } from '@/types/outbox';

export interface OutboxState {
  entries: OutboxEntry[];
  /** Applies `change` and stores the result. `entries` changes only after the write to disk has succeeded. */
  updateEntries(change: (entries: OutboxEntry[]) => OutboxEntry[]): Promise<void>;
}

export function createOutboxStore(memberId: string): StoreApi<OutboxState> {
  let isLoaded = false;
  let previousUpdate: Promise<unknown> = Promise.resolve();

  return createStore<OutboxState>((set, get) => ({
    entries: [],
    updateEntries(change) {
      // Updates run one at a time, so that none overwrites another's result.
      const update = previousUpdate.then(async () => {
        const current = isLoaded ? get().entries : await readOutbox(memberId);
        const entries = change(current);
        if (entries !== current) await writeOutbox(memberId, entries);
        isLoaded = true;
        set({ entries });
      });
      previousUpdate = update.catch(() => undefined);
      return update;
    },
  }));
}
