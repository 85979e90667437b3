import { randomBytes, randomUUID } from 'node:crypto';

import { runPipelined } from '../../database/pipeline.js';
import { runSystemTransaction, type SystemTransaction } from '../../database/transactions.js';
import type { Dependencies } from '../../dependencies.js';
import { createUnauthorizedError } from '../../http/errors.js';
import type { AccessTokenClaims, TokenSigner } from '../../http/tokenSigner.js';
import type { TokenPair } from './schemas.js';
import * as repository from './sessionRepository.js';
import { deleteMemberCodes } from './signInRepository.js';

export function startSession(
  system: SystemTransaction,
  tokenSigner: TokenSigner,
  claims: AccessTokenClaims,
): Promise<TokenPair> {
  return issueTokens(system, tokenSigner, { ...claims, sessionId: randomUUID() }, null);
}

/** `refreshToken` stays valid until a successor is used, so a lost response signs no one out. */
export function refreshSession({ pool, tokenSigner }: Dependencies, refreshToken: string): Promise<TokenPair> {
  const tokenHash = tokenSigner.hashSecret(refreshToken);
  return runSystemTransaction(pool, async (system) => {
    const session = await repository.findSession(system, tokenHash);
    if (!session) throw createUnauthorizedError();
    await repository.deleteSupersededTokens(system, session.sessionId, tokenHash);
    return issueTokens(system, tokenSigner, session, tokenHash);
  });
}

export function endSession({ pool, tokenSigner }: Dependencies, refreshToken: string): Promise<void> {
  return runSystemTransaction(pool, (system) => repository.deleteSession(system, tokenSigner.hashSecret(refreshToken)));
}

/** Deletes the member's refresh tokens, push tokens and sign-in codes. */
export async function revokeCredentials(system: SystemTransaction, memberId: string): Promise<void> {
  await runPipelined([repository.deleteMemberSessions(system, memberId), deleteMemberCodes(system, memberId)]);
}

async function issueTokens(
  system: SystemTransaction,
  tokenSigner: TokenSigner,
  session: repository.Session,
  parentTokenHash: string | null,
): Promise<TokenPair> {
  const refreshToken = randomBytes(32).toString('base64url');
  await repository.insertRefreshToken(system, session, tokenSigner.hashSecret(refreshToken), parentTokenHash);
  return { accessToken: tokenSigner.signAccessToken(session), refreshToken };
}
