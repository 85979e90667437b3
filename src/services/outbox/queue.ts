import type { OutboxEntry } from '@/types/outbox';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** The oldest pending entry that does not wait for another unsent one. */
export function findNextEntry(entries: OutboxEntry[]): OutboxEntry | undefined {
  const unsentIds = new Set(entries.filter(({ status }) => status !== 'sent').map(({ id }) => id));
  return entries.find(
    ({ status, dependsOnId }) => status === 'pending' && !(dependsOnId && unsentIds.has(dependsOnId)),
  );
}

/** Replaces the entry that has the same id, keeping its position, or appends `entry`. */
export function upsertEntry(entries: OutboxEntry[], entry: OutboxEntry): OutboxEntry[] {
  const isReplacement = entries.some(({ id }) => id === entry.id);
  return isReplacement ? entries.map((existing) => (existing.id === entry.id ? entry : existing)) : [...entries, entry];
}

/** Exponential backoff. The jitter keeps a hall full of phones from retrying at the same moment. */
export function getRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return maxDelayMs * (0.5 + Math.random() / 2);
}
