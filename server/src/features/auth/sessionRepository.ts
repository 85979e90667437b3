import { sql } from 'kysely';

import { runPipelined } from '../../database/pipeline.js';
import type { SystemTransaction } from '../../database/transactions.js';
import type { AccessTokenClaims } from '../../http/tokenSigner.js';

const REFRESH_TOKEN_LIFETIME_DAYS = 90;

export interface Session extends AccessTokenClaims {
  sessionId: string;
}

export async function insertRefreshToken(
  system: SystemTransaction,
  { memberId, sessionId }: Session,
  tokenHash: string,
  parentTokenHash: string | null,
): Promise<void> {
  const expiresAt = sql<string>`now() + make_interval(days => ${REFRESH_TOKEN_LIFETIME_DAYS})`;
  await system
    .insertInto('refreshTokens')
    .values({ tokenHash, memberId, sessionId, parentTokenHash, expiresAt })
    .execute();
}

export function findSession(system: SystemTransaction, tokenHash: string): Promise<Session | undefined> {
  return system
    .selectFrom('refreshTokens')
    .innerJoin('members', 'members.id', 'refreshTokens.memberId')
    .select(['sessionId', 'memberId', 'chapterId', 'role'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', sql<string>`now()`)
    .where('accessRevokedAt', 'is', null)
    .executeTakeFirst();
}

/** Deletes the session's tokens except `tokenHash` and its direct successors. */
export async function deleteSupersededTokens(
  system: SystemTransaction,
  sessionId: string,
  tokenHash: string,
): Promise<void> {
  await system
    .deleteFrom('refreshTokens')
    .where('sessionId', '=', sessionId)
    .where('tokenHash', '<>', tokenHash)
    .where('parentTokenHash', 'is distinct from', tokenHash)
    .execute();
}

export async function deleteSession(system: SystemTransaction, tokenHash: string): Promise<void> {
  const sessionId = system.selectFrom('refreshTokens').select('sessionId').where('tokenHash', '=', tokenHash);
  await system.deleteFrom('refreshTokens').where('sessionId', '=', sessionId).execute();
}

export async function deleteMemberSessions(system: SystemTransaction, memberId: string): Promise<void> {
  await runPipelined([
    system.deleteFrom('refreshTokens').where('memberId', '=', memberId).execute(),
    system.deleteFrom('pushTokens').where('memberId', '=', memberId).execute(),
  ]);
}

export async function deleteExpiredTokens(system: SystemTransaction): Promise<void> {
  await system
    .deleteFrom('refreshTokens')
    .where('expiresAt', '<', sql<string>`now()`)
    .execute();
}
