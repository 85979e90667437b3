import type { MemberSummary } from '@/types/api';

/** Drops a member's other fields, so that no contact detail is stored with an outbox entry. */
export function toMemberSummary({ id, fullName, businessName, photoUrl }: MemberSummary): MemberSummary {
  return { id, fullName, businessName, photoUrl };
}
