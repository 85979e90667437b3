import { sql } from 'kysely';

import type { SystemTransaction } from '../database/transactions.js';
import type { Dependencies } from '../dependencies.js';

const DEFAULT_MAX_ATTEMPTS = 25;

/** A payload holds ids only, never a name, an address or a code: the job reads the rest when it runs. */
export interface Job<Payload extends object = object> {
  name: string;
  /** A cron expression in UTC. However many servers run, one of them takes each occurrence. */
  schedule?: string;
  /** A job that throws is retried with exponential backoff, up to this many attempts. */
  maxAttempts?: number;
  /** A member is waiting for the result, so the job runs ahead of any backlog. */
  isUrgent?: boolean;
  run(dependencies: Dependencies, payload: Payload): Promise<void>;
}

export function defineJob<Payload extends object>(job: Job<Payload>): Job<Payload> {
  return job;
}

/** Queues one run of `job` for each payload. The runs start only if the transaction commits. */
export async function enqueueJobs<Payload extends object>(
  system: SystemTransaction,
  job: Job<Payload>,
  payloads: Payload[],
): Promise<void> {
  if (payloads.length === 0) return;
  const { name, maxAttempts = DEFAULT_MAX_ATTEMPTS } = job;
  const priority = job.isUrgent ? -1 : 0;
  await sql`select enqueue_jobs(${name}, ${JSON.stringify(payloads)}, ${maxAttempts}, ${priority})`.execute(system);
}
