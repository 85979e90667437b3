import { sql } from 'kysely';

import type { Database } from '../../database/connection.js';
import { isListedMember, MEMBER_COLUMNS } from './expressions.js';
import type { CurrentMember, Member } from './schemas.js';

export type SelectableMember = Pick<Member, 'fullName' | 'chapterId' | 'status'>;

export function getCurrentMember(transaction: Database, id: string): Promise<CurrentMember> {
  return transaction
    .selectFrom('memberProfiles')
    .select(MEMBER_COLUMNS)
    .select([
      sql<string | null>`(select auth_id from members where id = ${id})`.as('authId'),
      sql<boolean>`profile_completed_at is not null`.as('isProfileComplete'),
      sql<number>`extract(epoch from timezone(time_zone, now()) - timezone('UTC', now()))::int / 60`.as(
        'utcOffsetMinutes',
      ),
    ])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

export function findListedMember(transaction: Database, id: string): Promise<SelectableMember | undefined> {
  return transaction
    .selectFrom('memberProfiles')
    .select(['fullName', 'chapterId', 'status'])
    .where('id', '=', id)
    .where(isListedMember)
    .executeTakeFirst();
}

export async function hasMemberWithContact(transaction: Database, phoneOrEmail: string): Promise<boolean> {
  const member = await transaction
    .selectFrom('members')
    .select('id')
    .where((where) => where.or({ email: phoneOrEmail, phone: phoneOrEmail }))
    .where(isListedMember)
    .executeTakeFirst();
  return member !== undefined;
}

/** The chapter's office holders, and any Super Admin who is a member of it. */
export async function listLeaderIds(transaction: Database, chapterId: string): Promise<string[]> {
  const leaders = await transaction
    .selectFrom('members')
    .select('id')
    .where('chapterId', '=', chapterId)
    .where('role', '<>', 'member')
    .execute();
  return leaders.map(({ id }) => id);
}
