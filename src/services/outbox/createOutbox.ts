import { SUBMIT_TIMEOUT_MS } from '@/constants/timings';
import { ApiError, isTransientError } from '@/services/api/errors';
import type { OutboxEntry, OutboxWrite } from '@/types/outbox';

import { findNextEntry, getRetryDelayMs, upsertEntry } from './queue';

export interface OutboxOptions {
  getEntries(): OutboxEntry[];
  updateEntries(change: (entries: OutboxEntry[]) => OutboxEntry[]): Promise<void>;
  sendWrite(write: OutboxWrite): Promise<unknown>;
  isOnline(): boolean;
  /**
   * Called after a run in which the server accepted or refused at least one entry.
   * `backgroundEntries` have their new status. It is empty if the run answered a `submit`, whose form reports instead.
   */
  onAnswered(backgroundEntries: OutboxEntry[]): void;
}

export type SubmitResult<Response> = { status: 'sent'; response: Response } | { status: 'pending' };
type SendResult = SubmitResult<unknown> | { status: 'failed'; error: ApiError };

export interface Outbox {
  /**
   * Stores the write, then waits up to two seconds for the server's answer.
   * A refusal within that time is thrown, and leaves no new entry behind, because the form still holds the input.
   */
  submit<Response>(write: OutboxWrite): Promise<SubmitResult<Response>>;
  discard(id: string): Promise<void>;
  /** Runs `refetchLists`, and if it resolves, removes the entries that had been sent before it started. */
  removeSentEntriesAfter(refetchLists: () => Promise<void>): Promise<void>;
  /** Sends the pending entries now, one at a time and in order. */
  replay(): Promise<void>;
  /** Loads the stored entries and starts sending. Returns the function that stops it. */
  start(): () => void;
}

function applyResult(entry: OutboxEntry, result: SendResult): OutboxEntry {
  const failure = result.status === 'failed' ? { message: result.error.message } : undefined;
  return { ...entry, status: result.status, failure };
}

export function createOutbox({ getEntries, updateEntries, sendWrite, isOnline, onAnswered }: OutboxOptions): Outbox {
  const resultListeners = new Map<OutboxEntry, (result: SendResult) => void>();
  let isStarted = false;
  let isReplaying = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const discard = (id: string) => updateEntries((entries) => entries.filter((entry) => entry.id !== id));

  /** Throws on a transient error, which leaves the entry pending. */
  async function sendEntry(entry: OutboxEntry): Promise<SendResult> {
    const result = await sendWrite(entry).then(
      (response): SendResult => ({ status: 'sent', response }),
      (error: unknown): SendResult => {
        if (error instanceof ApiError && !isTransientError(error)) return { status: 'failed', error };
        throw error;
      },
    );
    // After sign-out another outbox instance may own the stored entries; it replays this one harmlessly.
    if (!isStarted) return { status: 'pending' };
    // Compared by reference: an entry that was replaced while in flight must still be sent.
    await updateEntries((entries) => entries.map((other) => (other === entry ? applyResult(entry, result) : other)));
    return result;
  }

  async function removeSentEntriesAfter(refetchLists: () => Promise<void>): Promise<void> {
    const sentEntries = getEntries().filter(({ status }) => status === 'sent');
    await refetchLists();
    if (sentEntries.length === 0 || !isStarted) return;
    await updateEntries((entries) => entries.filter((entry) => !sentEntries.includes(entry)));
  }

  async function replay(): Promise<void> {
    if (isReplaying || !isStarted) return;
    isReplaying = true;
    clearTimeout(retryTimer);
    let hasAnswer = false;
    let hasAnsweredSubmit = false;
    const backgroundEntries = new Map<string, OutboxEntry>();
    try {
      // An update that changes nothing loads the stored entries on the first run.
      await updateEntries((entries) => entries);
      while (isStarted && isOnline()) {
        const entry = findNextEntry(getEntries());
        if (!entry) break;
        const result = await sendEntry(entry);
        const listener = resultListeners.get(entry);
        if (listener) {
          listener(result);
          hasAnsweredSubmit = true;
        } else {
          backgroundEntries.set(entry.id, applyResult(entry, result));
        }
        hasAnswer = true;
        failureCount = 0;
      }
    } catch {
      failureCount += 1;
      if (isStarted) retryTimer = setTimeout(replay, getRetryDelayMs(failureCount));
      resolveSubmitsAsPending();
    }
    isReplaying = false;
    if (hasAnswer && isStarted) onAnswered(hasAnsweredSubmit ? [] : [...backgroundEntries.values()]);
  }

  function waitForResult(entry: OutboxEntry): Promise<SendResult> {
    return new Promise((resolve) => {
      const finish = (result: SendResult): void => {
        clearTimeout(timer);
        resultListeners.delete(entry);
        resolve(result);
      };
      const timer = setTimeout(() => finish({ status: 'pending' }), SUBMIT_TIMEOUT_MS);
      resultListeners.set(entry, finish);
    });
  }

  function resolveSubmitsAsPending(): void {
    for (const listener of resultListeners.values()) listener({ status: 'pending' });
  }

  async function submit<Response>(write: OutboxWrite): Promise<SubmitResult<Response>> {
    const isNewEntry = !getEntries().some(({ id, status }) => id === write.id && status !== 'sent');
    const entry: OutboxEntry = { savedAt: new Date().toISOString(), ...write, status: 'pending', failure: undefined };
    await updateEntries((entries) => upsertEntry(entries, entry));
    if (!isOnline()) return { status: 'pending' };

    void replay();
    const result = await waitForResult(entry);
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
      resolveSubmitsAsPending();
    };
  }

  return { submit, discard, removeSentEntriesAfter, replay, start };
}
