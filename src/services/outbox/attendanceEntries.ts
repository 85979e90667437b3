import type { AttendanceWrite } from '@/services/api/attendance';
import type { OutboxEntry } from '@/types/outbox';
import { mergeMarkChanges } from '@/utils/rollCall';

import { upsertEntry } from './queue';

export function findAttendanceEntry(
  entries: OutboxEntry[],
  meetingId: string,
): OutboxEntry<AttendanceWrite> | undefined {
  return entries.find((entry): entry is OutboxEntry<AttendanceWrite> => entry.id === meetingId);
}

/** Adds the changes in `write` to its meeting's entry. Changes that the server has confirmed are dropped. */
export function mergeAttendanceWrite(entries: OutboxEntry[], write: AttendanceWrite): OutboxEntry[] {
  const entry = findAttendanceEntry(entries, write.id);
  const body = mergeMarkChanges(entry?.status === 'sent' ? undefined : entry?.body, write.body);
  return upsertEntry(entries, { ...write, body, status: 'pending', savedAt: new Date().toISOString() });
}
