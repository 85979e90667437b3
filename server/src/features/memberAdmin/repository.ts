import { sql, type Updateable } from 'kysely';

import type { Database } from '../../database/connection.js';
import { toColumnJson } from '../../database/identifiers.js';
import { acquireAdvisoryLock } from '../../database/locks.js';
import type { Members } from '../../database/schema.generated.js';
import type { SystemTransaction } from '../../database/transactions.js';
import { isOfficeHolder } from '../members/expressions.js';
import { selectManagedMembers, type ManagedMember } from './expressions.js';

export type MemberRowUpdate = Updateable<Members> & { id: string };

interface MemberChapter {
  name: string;
  city: string;
  today: string;
}

const UPDATABLE_COLUMNS = sql`chapter_id, full_name, email, phone, photo_image_id, business_name, speciality,
  category, city, website, role, joined_on, membership_expiry, is_pending_approval, access_revoked_at`;

export function findChapter(transaction: Database, id: string): Promise<MemberChapter | undefined> {
  return transaction
    .selectFrom('chapters')
    .select(['name', 'city', sql<string>`get_local_date(time_zone)`.as('today')])
    .where('id', '=', id)
    .executeTakeFirst();
}

export function findManagedMembers(transaction: Database, ids: string[]): Promise<ManagedMember[]> {
  return selectManagedMembers(transaction)
    .where(sql<boolean>`id = any(${ids})`)
    .execute();
}

export function findManagedMembersByEmail(transaction: Database, emails: string[]): Promise<ManagedMember[]> {
  return selectManagedMembers(transaction)
    .where(sql<boolean>`email = any(${emails})`)
    .execute();
}

export function listOfficeHolders(transaction: Database, chapterId: string): Promise<ManagedMember[]> {
  return selectManagedMembers(transaction).where('chapterId', '=', chapterId).where(isOfficeHolder).execute();
}

export async function hasOtherSuperAdmin(transaction: Database, memberId: string): Promise<boolean> {
  const superAdmin = await transaction
    .selectFrom('members')
    .select('id')
    .where('role', '=', sql.lit('superAdmin'))
    .where('id', '<>', memberId)
    .limit(1)
    .executeTakeFirst();
  return superAdmin !== undefined;
}

/** Makes changes of role run one at a time. The trigger guard_last_super_admin takes the same lock. */
export async function lockRoles(transaction: Database): Promise<void> {
  await acquireAdvisoryLock(transaction, 'memberRoles');
}

/** Sets the columns that each row names, in one statement, and returns the count of rows that the policies allowed. */
export async function updateMembers(transaction: Database, rows: MemberRowUpdate[]): Promise<number> {
  const { numAffectedRows } = await sql`
    update members
    set (${UPDATABLE_COLUMNS}) = (select ${UPDATABLE_COLUMNS} from jsonb_populate_record(members, input))
    from jsonb_array_elements(${toColumnJson(rows)}) as input
    where members.id = (input ->> 'id')::uuid and members.id = any(${rows.map(({ id }) => id)})`.execute(transaction);
  return Number(numAffectedRows);
}

export async function markProfileCompleted(transaction: Database, id: string): Promise<void> {
  await transaction
    .updateTable('members')
    .set({ profileCompletedAt: sql`now()` })
    .where('id', '=', id)
    .where('profileCompletedAt', 'is', null)
    .execute();
}

/** Brings the recorded status into line with the expiry date. */
export async function syncStatuses(system: SystemTransaction, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await sql`
    update members set status = profile.status
    from member_profiles as profile
    where members.id = any(${ids}) and profile.id = members.id and profile.status <> members.status`.execute(system);
}
