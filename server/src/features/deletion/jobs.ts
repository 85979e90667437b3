import { runSystemTransaction } from '../../database/transactions.js';
import { defineJob, enqueueJobs } from '../../jobs/defineJob.js';
import { listDueRequests } from './repository.js';
import { eraseRequester } from './service.js';

const completeDeletionJob = defineJob<{ id: string; memberId: string }>({
  name: 'completeDeletion',
  run: ({ pool }, request) => runSystemTransaction(pool, (system) => eraseRequester(system, request)),
});

/** Each request gets its own job, so one that fails holds up no other. */
export const queueDueDeletionsJob = defineJob({
  name: 'queueDueDeletions',
  schedule: '10 21 * * *',
  run: ({ pool }) =>
    runSystemTransaction(pool, async (system) =>
      enqueueJobs(system, completeDeletionJob, await listDueRequests(system)),
    ),
});

export const deletionJobs = [completeDeletionJob, queueDueDeletionsJob];
