import type { Database } from '../../database/connection.js';
import { acquireAdvisoryLock } from '../../database/locks.js';
import { isListedMember, MEMBER_COLUMNS } from '../members/expressions.js';
import type { Member } from '../members/schemas.js';

/** Makes imports into one chapter run one at a time, so that a repeated request finds the first one's members. */
export async function lockRoster(transaction: Database, chapterId: string): Promise<void> {
  await acquireAdvisoryLock(transaction, `roster:${chapterId}`);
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
