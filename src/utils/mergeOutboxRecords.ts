/**
 * Puts the records that are only in the outbox, newest first, ahead of the server's.
 * The result is undefined while the server's list has not loaded and there is nothing else to show.
 */
export function mergeOutboxRecords<Record extends { id: string }>(
  outboxRecords: Record[],
  serverRecords: Record[] | undefined,
): Record[] | undefined {
  if (outboxRecords.length === 0) return serverRecords;
  const serverIds = new Set(serverRecords?.map(({ id }) => id));
  return [...outboxRecords.filter(({ id }) => !serverIds.has(id)).reverse(), ...(serverRecords ?? [])];
}
