import type { MemberSummary, OneToOne } from '@/types/api';
import type { OutboxEntry } from '@/types/outbox';

interface OutboxRecordFields {
  points: number;
  createdAt: string;
  editableUntil: string;
  outboxEntry: OutboxEntry;
}

/** The server-assigned fields of a record that is still in the outbox. It has earned no points yet. */
export function getOutboxRecordFields(entry: OutboxEntry): OutboxRecordFields {
  return { points: 0, createdAt: entry.savedAt, editableUntil: entry.savedAt, outboxEntry: entry };
}

/** The party of the 1-to-1 who is not `memberId`. */
export function getPartner({ fromMember, withMember }: OneToOne, memberId: string): MemberSummary {
  return fromMember.id === memberId ? withMember : fromMember;
}
