import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';

import type { Dependencies } from '../dependencies.js';
import type { Job } from './defineJob.js';

const CONCURRENCY = 4;

export function createWorkerOptions(jobs: Job[], dependencies: Dependencies): RunnerOptions {
  return {
    pgPool: dependencies.pool,
    noHandleSignals: true,
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload: unknown) => job.run(dependencies, payload as object)]),
    ),
    // The queue's own messages quote error text, which can hold an email address.
    logger: new Logger((scope) => (level, _message, metadata) => {
      if (level !== 'error') return;
      const job = metadata?.job as { task_identifier: string } | undefined;
      dependencies.logger.error(
        { err: metadata?.error, source: job?.task_identifier ?? scope.label },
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
  });
}
