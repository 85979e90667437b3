import { runSystemTransaction } from '../../database/transactions.js';
import { defineJob } from '../../jobs/defineJob.js';
import { deleteUnusedImages } from './repository.js';

export const deleteUnusedImagesJob = defineJob({
  name: 'deleteUnusedImages',
  schedule: '20 22 * * *',
  run: ({ pool }) => runSystemTransaction(pool, deleteUnusedImages),
});

export const imageJobs = [deleteUnusedImagesJob];
