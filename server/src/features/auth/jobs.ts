import { randomInt } from 'node:crypto';

import { runSystemTransaction } from '../../database/transactions.js';
import type { Mail } from '../../gateways/mailSender.js';
import { defineJob } from '../../jobs/defineJob.js';
import { hashCode } from './codeHash.js';
import { deleteExpiredTokens } from './sessionRepository.js';
import * as repository from './signInRepository.js';

/** The job generates the code, so the code exists in clear only in memory and in the mail. */
export const sendSignInCodeJob = defineJob<{ memberId: string }>({
  name: 'sendSignInCode',
  // Six attempts span about four minutes; a later code would arrive after the member has given up.
  maxAttempts: 6,
  isUrgent: true,
  async run({ pool, tokenSigner, mailSender }, { memberId }) {
    const email = await runSystemTransaction(pool, (system) => repository.findEmail(system, memberId));
    if (!email) return;

    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const codeHash = hashCode(tokenSigner, email, code);
    await runSystemTransaction(pool, (system) => repository.insertCode(system, memberId, codeHash));
    try {
      await mailSender.send(createCodeMail(email, code));
    } catch (error) {
      // An undelivered code must not displace a delivered one from the newest three.
      await runSystemTransaction(pool, (system) => repository.deleteCode(system, memberId, codeHash));
      throw error;
    }
  },
});

export const deleteExpiredCredentialsJob = defineJob({
  name: 'deleteExpiredCredentials',
  schedule: '40 21 * * *',
  run: ({ pool }) =>
    runSystemTransaction(pool, async (system) => {
      await repository.deleteExpiredSignInData(system);
      await deleteExpiredTokens(system);
    }),
});

export const authJobs = [sendSignInCodeJob, deleteExpiredCredentialsJob];

function createCodeMail(to: string, code: string): Mail {
  return {
    to,
    subject: 'Your Mandali sign-in code',
    text: [
      `Your Mandali sign-in code is ${code}`,
      `It works once, for the next ${repository.CODE_LIFETIME_MINUTES} minutes. Please don’t share it with anyone.`,
      'If you didn’t ask for a code, you can ignore this email.',
    ].join('\n\n'),
  };
}
