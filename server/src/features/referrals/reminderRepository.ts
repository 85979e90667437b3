import { sql } from 'kysely';

import type { SystemTransaction } from '../../database/transactions.js';
import { isListedMember } from '../members/expressions.js';

/** Lists the referrals still "given" whose age in days is within the bounds, and whose receiver can update them. */
export function listUncontactedReferrals(
  system: SystemTransaction,
  minAgeDays: number,
  maxAgeDays: number,
): Promise<{ id: string; giverId: string; receiverId: string }[]> {
  return system
    .selectFrom('referrals')
    .select(['id', 'giverId', 'receiverId'])
    .where('status', '=', sql.lit('given' as const))
    .where('deletedAt', 'is', null)
    .where('createdAt', '<=', sql<string>`now() - make_interval(days => ${minAgeDays})`)
    .where('createdAt', '>', sql<string>`now() - make_interval(days => ${maxAgeDays})`)
    .where(
      sql<boolean>`not exists (select from notifications where target_id = referrals.id and kind = 'referralReminder')`,
    )
    .where(
      sql<boolean>`exists (
        select from member_profiles as receiver
        where receiver.id = receiver_id and receiver.status <> 'expired' and ${isListedMember})`,
    )
    .execute();
}
