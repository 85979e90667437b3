import { runSystemTransaction, type SystemTransaction } from '../../database/transactions.js';
import type { Dependencies } from '../../dependencies.js';
import { createFieldError, createRateLimitError, HttpError } from '../../http/errors.js';
import { enqueueJobs } from '../../jobs/defineJob.js';
import { hashCode } from './codeHash.js';
import { sendSignInCodeJob } from './jobs.js';
import { limitCodeRequests } from './rateLimits.js';
import type { TokenPair } from './schemas.js';
import { startSession } from './sessionService.js';
import * as repository from './signInRepository.js';

const FAILURES_PER_LOCKOUT = 5;
const LOCKOUT_MINUTES = 15;
const MAX_FAILURES_PER_DAY = 20;

export async function requestCode(dependencies: Dependencies, email: string): Promise<void> {
  const { memberId } = await runSystemTransaction(dependencies.pool, (system) => getSignInMember(system, email));
  await limitCodeRequests(dependencies, email);
  await runSystemTransaction(dependencies.pool, (system) => enqueueJobs(system, sendSignInCodeJob, [{ memberId }]));
}

export async function verifyCode({ pool, tokenSigner }: Dependencies, email: string, code: string): Promise<TokenPair> {
  const tokens = await runSystemTransaction(pool, async (system) => {
    const member = await getSignInMember(system, email);
    const lockout = await repository.findLockout(system, member.memberId);
    if (lockout) throw createLockoutError(lockout);

    if (!(await repository.consumeCode(system, member.memberId, hashCode(tokenSigner, email, code)))) {
      // Throwing here would roll back the failure count.
      await recordFailure(system, member);
      return undefined;
    }
    await repository.recordSignIn(system, member.memberId);
    return startSession(system, tokenSigner, member);
  });
  if (!tokens) throw createFieldError('code', 'That code is wrong or has expired');
  return tokens;
}

async function getSignInMember(system: SystemTransaction, email: string): Promise<repository.SignInMember> {
  const member = await repository.lockSignInMember(system, email);
  if (!member) throw new HttpError(403, 'notInvited', 'Ask your chapter admin for an invite');
  return member;
}

async function recordFailure(system: SystemTransaction, member: repository.SignInMember): Promise<void> {
  const failureCount = await repository.incrementFailureCount(system, member);
  if (failureCount >= MAX_FAILURES_PER_DAY) await repository.lockSignIn(system, member, 'untilMidnight');
  else if (failureCount % FAILURES_PER_LOCKOUT === 0) await repository.lockSignIn(system, member, LOCKOUT_MINUTES);
}

function createLockoutError({ failureCount, remainingMinutes }: repository.Lockout): HttpError {
  const delay = remainingMinutes <= 1 ? 'in a minute' : `in ${remainingMinutes} minutes`;
  const retryTime = failureCount >= MAX_FAILURES_PER_DAY ? 'tomorrow' : delay;
  return createRateLimitError('signInLocked', `Too many wrong codes. Try again ${retryTime}.`);
}
