import { sql, type Insertable } from 'kysely';

import type { Database } from '../../database/connection.js';
import { toColumnJson } from '../../database/identifiers.js';
import type { Members } from '../../database/schema.generated.js';
import type { SystemTransaction } from '../../database/transactions.js';
import { MEMBER_COLUMNS } from '../members/expressions.js';
import type { Member } from '../members/schemas.js';

/** Inserts any number of members in one statement. */
export async function insertMembers(transaction: Database, rows: Insertable<Members>[]): Promise<void> {
  await sql`
    insert into members (id, chapter_id, full_name, email, phone, business_name, speciality, category, city, website,
      joined_on, membership_expiry)
    select id, chapter_id, full_name, email, phone, coalesce(business_name, ''), coalesce(speciality, ''), category,
      city, website, joined_on, membership_expiry
    from jsonb_populate_recordset(null::members, ${toColumnJson(rows)})`.execute(transaction);
}

/** The member that the request `requestId` of `actorId` created or reopened. */
export function findCreatedMember(
  system: SystemTransaction,
  requestId: string,
  actorId: string,
): Promise<Member | undefined> {
  const memberId = system
    .selectFrom('auditEvents')
    .select('memberId')
    .where((where) => where.and({ requestId, actorId }));
  return system.selectFrom('memberProfiles').select(MEMBER_COLUMNS).where('id', '=', memberId).executeTakeFirst();
}

export async function markInvited(system: SystemTransaction, ids: string[]): Promise<void> {
  await sql`update members set invited_at = now() where id = any(${ids})`.execute(system);
}

export async function clearInvitedAt(system: SystemTransaction, id: string): Promise<void> {
  await system.updateTable('members').set({ invitedAt: null }).where('id', '=', id).execute();
}
