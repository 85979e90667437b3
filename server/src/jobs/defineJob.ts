import { sql, type RawBuilder } from 'kysely';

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
  await sql`select ${createEnqueueCall(job, sql.val(JSON.stringify(payloads)))}`.execute(system);
}

/** The SQL call behind `enqueueJobs`, for a statement that computes the JSON array of `payloads` itself. */
export function createEnqueueCall(job: Job, payloads: RawBuilder<unknown>): RawBuilder<void> {
  const { name, maxAttempts = DEFAULT_MAX_ATTEMPTS } = job;
  const priority = job.isUrgent ? -1 : 0;
  return sql`enqueue_jobs(${name}, ${payloads}, ${maxAttempts}, ${priority})`;
}
