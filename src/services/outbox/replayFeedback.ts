import { showSuccess, showWarning } from '@/services/feedback';
import type { OutboxEntry } from '@/types/outbox';
import { formatCount } from '@/utils/text';

/** Shows one toast for the `entries` that were sent or refused in the background. A refusal takes precedence. */
export function showReplayOutcome(entries: OutboxEntry[]): void {
  const failedEntries = entries.filter(({ status }) => status === 'failed');
  // A roll call is sent at every pause in the taps, and its footer shows the status.
  const sentEntries = entries.filter(({ status, kind }) => status === 'sent' && kind !== 'markAttendance');

  if (failedEntries.length > 0) showWarning(`Couldn’t send · ${describeEntries(failedEntries)}. Fix it from Home.`);
  else if (sentEntries.length > 0) showSuccess(`Sent · ${describeEntries(sentEntries)}`);
}

function describeEntries(entries: OutboxEntry[]): string {
  const [firstEntry] = entries;
  return firstEntry && entries.length === 1 ? firstEntry.title : formatCount(entries.length, 'saved item');
}
