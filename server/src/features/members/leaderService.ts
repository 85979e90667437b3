import type { Database } from '../../database/connection.js';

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
