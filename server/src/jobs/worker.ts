import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';

import type { Dependencies } from '../dependencies.js';
import type { Job } from './defineJob.js';

const CONCURRENCY = 4;
/** Small, because an urgent job waits behind the batch, and a killed server leaves its batch locked for four hours. */
const BATCH_SIZE = 4;
const BATCH_DELAY_MS = 50;

/** The queue stores a failed job's error text, and an SMTP error quotes the address, so the error is replaced. */
async function runJob(job: Job, dependencies: Dependencies, payload: unknown): Promise<void> {
  try {
    await job.run(dependencies, payload as object);
  } catch (error) {
    dependencies.logger.error({ err: error, job: job.name }, 'job failed');
    throw new Error(`Job ${job.name} failed; the server log has the cause`);
  }
}

export function createWorkerOptions(jobs: Job[], dependencies: Dependencies): RunnerOptions {
  return {
    pgPool: dependencies.pool,
    noHandleSignals: true,
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload: unknown) => runJob(job, dependencies, payload)]),
    ),
    logger: new Logger((scope) => (level, _message, metadata) => {
      const isQueueError = level === 'error' && !metadata?.job;
      if (isQueueError)
        dependencies.logger.error(
          { err: metadata?.error ?? metadata?.fatalError, source: scope.label },
          'job queue error',
        );
    }),
  };
}

export function startWorker(jobs: Job[], dependencies: Dependencies): Promise<Runner> {
  const cronItems = jobs.flatMap((job) => (job.schedule ? [{ task: job.name, match: job.schedule }] : []));
  return run({
    ...createWorkerOptions(jobs, dependencies),
    concurrency: CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
    // Without batches, each job costs three queries.
    preset: {
      worker: {
        localQueue: { size: BATCH_SIZE, refetchDelay: { durationMs: BATCH_DELAY_MS, threshold: BATCH_SIZE - 1 } },
        completeJobBatchDelay: BATCH_DELAY_MS,
      },
    },
  });
}
