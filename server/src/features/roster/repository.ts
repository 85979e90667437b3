import { sql } from 'kysely';

import type { Database } from '../../database/connection.js';
import { isListedMember, MEMBER_COLUMNS } from '../members/expressions.js';
import type { Member } from '../members/schemas.js';

/** Makes imports into one chapter run one at a time, so that a repeated request finds the first one's members. */
export async function lockRoster(transaction: Database, chapterId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`roster:${chapterId}`}, 0))`.execute(transaction);
}

export function listRoster(transaction: Database, chapterId: string): Promise<Member[]> {
  return transaction
    .selectFrom('memberProfiles')
    .select(MEMBER_COLUMNS)
    .where('chapterId', '=', chapterId)
    .where(isListedMember)
    .orderBy('fullName')
    .orderBy('id')
    .execute();
}
