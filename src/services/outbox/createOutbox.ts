import { ApiError, isTransientError } from '@/services/api/errors';
import type { OutboxEntry, OutboxWrite } from '@/types/outbox';

import { findNextEntry, getRetryDelayMs, upsertEntry } from './queue';

const SUBMIT_TIMEOUT_MS = 2000;

export interface OutboxOptions {
  getEntries(): OutboxEntry[];
  updateEntries(change: (entries: OutboxEntry[]) => OutboxEntry[]): Promise<void>;
  sendWrite(write: OutboxWrite): Promise<unknown>;
  isOnline(): boolean;
  /** Called after a run that sent at least one entry. */
  refetchLists(): Promise<void>;
}

export type SubmitResult<Response> = { status: 'sent'; response: Response } | { status: 'pending' };
type SendResult = SubmitResult<unknown> | { status: 'failed'; error: ApiError };

export interface Outbox {
  /**
   * Stores the write, then waits up to two seconds for the server's answer.
   * A refusal within that time is thrown, and leaves no new entry behind, because the form still holds the input.
   */
  submit<Response>(write: OutboxWrite): Promise<SubmitResult<Response>>;
  /** Stores the write and returns without waiting for the server. */
  enqueue(write: OutboxWrite): Promise<void>;
  discard(id: string): Promise<void>;
  /** Sends the pending entries now, one at a time and in order. */
  replay(): Promise<void>;
  /** Loads the stored entries and starts sending. Returns the function that stops it. */
  start(): () => void;
}

export function createOutbox({ getEntries, updateEntries, sendWrite, isOnline, refetchLists }: OutboxOptions): Outbox {
  const resultListeners = new Map<string, (result: SendResult) => void>();
  let isStarted = false;
  let isReplaying = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const discard = (id: string) => updateEntries((entries) => entries.filter((entry) => entry.id !== id));

  /** Throws on a transient error, which leaves the entry pending. */
  async function sendEntry(entry: OutboxEntry): Promise<void> {
    const result = await sendWrite(entry).then(
      (response): SendResult => ({ status: 'sent', response }),
      (error: unknown): SendResult => {
        if (error instanceof ApiError && !isTransientError(error)) return { status: 'failed', error };
        throw error;
      },
    );
    // After sign-out another outbox instance may own the stored entries; it replays this one harmlessly.
    if (!isStarted) return;
    const failure =
      result.status === 'failed' ? { message: result.error.message, fields: result.error.fields } : undefined;
    // Compared by reference: an entry that was replaced while in flight must still be sent.
    await updateEntries((entries) =>
      entries.map((other) => (other === entry ? { ...entry, status: result.status, failure } : other)),
    );
    resultListeners.get(entry.id)?.(result);
  }

  async function removeSentEntries(): Promise<void> {
    const sentEntries = getEntries().filter(({ status }) => status === 'sent');
    if (sentEntries.length === 0) return;
    await refetchLists();
    if (isStarted) await updateEntries((entries) => entries.filter((entry) => !sentEntries.includes(entry)));
  }

  async function replay(): Promise<void> {
    if (isReplaying || !isStarted) return;
    isReplaying = true;
    clearTimeout(retryTimer);
    try {
      // An update that changes nothing loads the stored entries on the first run.
      await updateEntries((entries) => entries);
      for (
        let entry = findNextEntry(getEntries());
        entry && isStarted && isOnline();
        entry = findNextEntry(getEntries())
      ) {
        await sendEntry(entry);
        failureCount = 0;
      }
    } catch {
      failureCount += 1;
      if (isStarted) retryTimer = setTimeout(replay, getRetryDelayMs(failureCount));
      for (const listener of resultListeners.values()) listener({ status: 'pending' });
    }
    isReplaying = false;
    // If this fails, the next run removes them.
    await removeSentEntries().catch(() => undefined);
  }

  async function enqueue(write: OutboxWrite): Promise<void> {
    const entry: OutboxEntry = { savedAt: new Date().toISOString(), ...write, status: 'pending', failure: undefined };
    await updateEntries((entries) => upsertEntry(entries, entry));
    void replay();
  }

  function waitForResult(id: string): Promise<SendResult> {
    return new Promise((resolve) => {
      const finish = (result: SendResult): void => {
        clearTimeout(timer);
        resultListeners.delete(id);
        resolve(result);
      };
      const timer = setTimeout(() => finish({ status: 'pending' }), SUBMIT_TIMEOUT_MS);
      resultListeners.set(id, finish);
    });
  }

  async function submit<Response>(write: OutboxWrite): Promise<SubmitResult<Response>> {
    const isNewEntry = !getEntries().some(({ id }) => id === write.id);
    await enqueue(write);
    if (!isOnline()) return { status: 'pending' };

    const result = await waitForResult(write.id);
    if (result.status !== 'failed') return result as SubmitResult<Response>;
    if (isNewEntry) await discard(write.id);
    throw result.error;
  }

  function start(): () => void {
    isStarted = true;
    void replay();
    return () => {
      isStarted = false;
      clearTimeout(retryTimer);
    };
  }

  return { submit, enqueue, discard, replay, start };
}
