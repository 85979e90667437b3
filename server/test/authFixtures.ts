import { runSystemTransaction } from '../src/database/transactions.js';
import { startSession } from '../src/features/auth/sessionService.js';
import { createClient, dependencies } from './testServer.js';

export function postCodeRequest({ email }) {
  return createClient().post('/auth/code').send({ email });
}

export function postRefresh(refreshToken) {
  return createClient().post('/auth/refresh').send({ refreshToken });
}

/** Signs `member` in without a code, and returns the token pair. */
export function createSession(member) {
  return runSystemTransaction(dependencies.pool, (system) =>
    startSession(system, dependencies.tokenSigner, { ...member, memberId: member.id }),
  );
}
