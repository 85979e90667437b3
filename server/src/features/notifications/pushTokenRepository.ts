import { sql } from 'kysely';

import type { SystemTransaction } from '../../database/transactions.js';
import type { PushRegistration } from './schemas.js';

export const MAX_DEVICES_PER_MEMBER = 5;

/** A token belongs to the member who signed in last on that phone. A member keeps their newest tokens only. */
export async function upsertPushToken(
  system: SystemTransaction,
  memberId: string,
  registration: PushRegistration,
): Promise<void> {
  const values = { ...registration, memberId, createdAt: sql<string>`now()` };
  await system
    .insertInto('pushTokens')
    .values(values)
    .onConflict((conflict) => conflict.column('token').doUpdateSet(values))
    .execute();
  const surplusTokens = system
    .selectFrom('pushTokens')
    .select('token')
    .where('memberId', '=', memberId)
    .orderBy('createdAt', 'desc')
    .offset(MAX_DEVICES_PER_MEMBER);
  await system.deleteFrom('pushTokens').where('token', 'in', surplusTokens).execute();
}

export async function deletePushToken(system: SystemTransaction, token: string): Promise<void> {
  await system.deleteFrom('pushTokens').where('token', '=', token).execute();
}
