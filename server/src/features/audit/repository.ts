import { sql } from 'kysely';

import type { Database } from '../../database/connection.js';
import type { AuditAction } from '../../database/schema.generated.js';
import type { SystemTransaction } from '../../database/transactions.js';
import { PAGE_QUERY_LIMIT } from '../../http/pagination.js';
import { selectMemberSummary } from '../members/expressions.js';
import { MEMBERSHIP_FIELDS, type AuditChange, type AuditEvent } from './schemas.js';

interface NewAuditEvent {
  memberId: string;
  actorId: string;
  action: AuditAction;
  changes?: AuditChange[];
  requestId?: string;
}

/** Inserts any number of events in one statement. */
export async function recordAuditEvents(system: SystemTransaction, events: NewAuditEvent[]): Promise<void> {
  if (events.length === 0) return;
  await sql`
    insert into audit_events (member_id, actor_id, action, changes, request_id)
    select "memberId", "actorId", action, coalesce(changes, '[]'), "requestId"
    from jsonb_to_recordset(${JSON.stringify(events)})
      as event("memberId" uuid, "actorId" uuid, action audit_action, changes jsonb, "requestId" uuid)`.execute(system);
}

/** Removes every recorded value of the member except chapter, role and dates. */
export async function erasePersonalAuditValues(system: SystemTransaction, memberId: string): Promise<void> {
  const membershipChanges = sql<string>`(
    select coalesce(jsonb_agg(change), '[]') from jsonb_array_elements(changes) as change
    where change ->> 'field' = any(${MEMBERSHIP_FIELDS}))`;
  await system
    .updateTable('auditEvents')
    .set({ changes: membershipChanges })
    .where('memberId', '=', memberId)
    .execute();
}

/** Returns a page's rows, newest first. */
export function listAuditEvents(transaction: Database, memberId: string, beforeId?: number): Promise<AuditEvent[]> {
  let query = transaction
    .selectFrom('auditEvents')
    .select(['id', 'action', 'createdAt'])
    .select([sql<AuditChange[]>`changes`.as('changes'), selectMemberSummary('auditEvents.actorId').as('actor')])
    .where('memberId', '=', memberId);
  if (beforeId !== undefined) query = query.where('id', '<', beforeId);
  return query.orderBy('id', 'desc').limit(PAGE_QUERY_LIMIT).execute();
}
