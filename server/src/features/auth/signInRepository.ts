import { sql } from 'kysely';

import type { SystemTransaction } from '../../database/transactions.js';
import type { AccessTokenClaims } from '../../http/tokenSigner.js';

export const CODE_LIFETIME_MINUTES = 10;
/** Mail can be slow, so a resend does not invalidate the previous two codes. */
const VALID_CODE_COUNT = 3;

export interface SignInMember extends AccessTokenClaims {
  timeZone: string;
}

export interface Lockout {
  failureCount: number;
  remainingMinutes: number;
}

/** Finds the member who may sign in with `email`, and locks the row so that attempts count one at a time. */
export function lockSignInMember(system: SystemTransaction, email: string): Promise<SignInMember | undefined> {
  return system
    .selectFrom('members')
    .innerJoin('chapters', 'chapters.id', 'members.chapterId')
    .select(['members.id as memberId', 'chapterId', 'role', 'timeZone'])
    .where('email', '=', email)
    .where('accessRevokedAt', 'is', null)
    .where('isPendingApproval', '=', false)
    .modifyEnd(sql`for no key update of members`)
    .executeTakeFirst();
}

export async function findEmail(system: SystemTransaction, memberId: string): Promise<string | undefined> {
  const member = await system
    .selectFrom('members')
    .select('email')
    .where('id', '=', memberId)
    .where('accessRevokedAt', 'is', null)
    .executeTakeFirst();
  return member?.email ?? undefined;
}

export async function insertCode(system: SystemTransaction, memberId: string, codeHash: string): Promise<void> {
  const expiresAt = sql<string>`now() + make_interval(mins => ${CODE_LIFETIME_MINUTES})`;
  await system.insertInto('signInCodes').values({ memberId, codeHash, expiresAt }).execute();
}

export async function deleteCode(system: SystemTransaction, memberId: string, codeHash: string): Promise<void> {
  await system.deleteFrom('signInCodes').where('memberId', '=', memberId).where('codeHash', '=', codeHash).execute();
}

/** Expires the code if it is valid, and returns whether it was. The row stays, so no older code becomes valid again. */
export async function consumeCode(system: SystemTransaction, memberId: string, codeHash: string): Promise<boolean> {
  const newestCodeIds = system
    .selectFrom('signInCodes')
    .select('id')
    .where('memberId', '=', memberId)
    .orderBy('id', 'desc')
    .limit(VALID_CODE_COUNT);
  const { numUpdatedRows } = await system
    .updateTable('signInCodes')
    .set({ expiresAt: sql`'epoch'` })
    .where('id', 'in', newestCodeIds)
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', sql<string>`now()`)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export function findLockout(system: SystemTransaction, memberId: string): Promise<Lockout | undefined> {
  return system
    .selectFrom('signInFailures')
    .select([
      'failureCount',
      sql<number>`ceil(extract(epoch from locked_until - clock_timestamp()) / 60)::int`.as('remainingMinutes'),
    ])
    .where('memberId', '=', memberId)
    .where('lockedUntil', '>', sql<string>`now()`)
    .executeTakeFirst();
}

/** Records a wrong attempt, and returns the member's count of them today. */
export async function incrementFailureCount(system: SystemTransaction, member: SignInMember): Promise<number> {
  const today = sql<string>`get_local_date(${member.timeZone})`;
  const { failureCount } = await system
    .insertInto('signInFailures')
    .values({ memberId: member.memberId, failureDate: today, failureCount: 1 })
    .onConflict((conflict) =>
      conflict.column('memberId').doUpdateSet({
        failureDate: today,
        failureCount: sql`case when sign_in_failures.failure_date = ${today} then sign_in_failures.failure_count + 1 else 1 end`,
      }),
    )
    .returning('failureCount')
    .executeTakeFirstOrThrow();
  return failureCount;
}

export async function lockSignIn(
  system: SystemTransaction,
  member: SignInMember,
  minutes: number | 'untilMidnight',
): Promise<void> {
  const lockedUntil =
    minutes === 'untilMidnight'
      ? sql<string>`(get_local_date(${member.timeZone}) + 1)::timestamp at time zone ${member.timeZone}`
      : sql<string>`now() + make_interval(mins => ${minutes})`;
  await system.updateTable('signInFailures').set({ lockedUntil }).where('memberId', '=', member.memberId).execute();
}

export async function recordSignIn(system: SystemTransaction, memberId: string): Promise<void> {
  await system.deleteFrom('signInFailures').where('memberId', '=', memberId).execute();
  await system
    .updateTable('members')
    .set({ authId: sql`gen_random_uuid()`, status: sql`case when status = 'invited' then 'active' else status end` })
    .where('id', '=', memberId)
    .where('authId', 'is', null)
    .execute();
}

export async function deleteMemberCodes(system: SystemTransaction, memberId: string): Promise<void> {
  await system.deleteFrom('signInCodes').where('memberId', '=', memberId).execute();
}

export async function deleteExpiredSignInData(system: SystemTransaction): Promise<void> {
  // A used code stays until the member's other codes have expired: see consumeCode.
  const memberIdsWithValidCode = system
    .selectFrom('signInCodes')
    .select('memberId')
    .where('expiresAt', '>', sql<string>`now()`);
  await system.deleteFrom('signInCodes').where('memberId', 'not in', memberIdsWithValidCode).execute();
  await system
    .deleteFrom('signInFailures')
    .where('failureDate', '<', sql<string>`current_date - 2`)
    .execute();
  await system.deleteFrom('rateLimits').where('expire', '<', Date.now()).execute();
}
