import type { SystemTransaction } from '../../database/transactions.js';
import { FILTER_CONDITIONS } from './expressions.js';

/** `invited_at` is checked again once a row is locked, which leaves out a member that a concurrent request emailed. */
export async function lockNotEmailedMembers(system: SystemTransaction, chapterId: string): Promise<string[]> {
  const notEmailedIds = system
    .selectFrom('memberProfiles')
    .select('id')
    .where('chapterId', '=', chapterId)
    .where(FILTER_CONDITIONS.notEmailed);
  const rows = await system
    .selectFrom('members')
    .select('id')
    .where('id', 'in', notEmailedIds)
    .where('invitedAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return rows.map(({ id }) => id);
}
