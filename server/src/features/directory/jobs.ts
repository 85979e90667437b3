import { runSystemTransaction } from '../../database/transactions.js';
import { defineJob } from '../../jobs/defineJob.js';
import { reconcileSearchWords } from './repository.js';

/** The trigger takes no lock, so it can miss a word that two members give up, or swap, at the same moment. */
export const reconcileSearchWordsJob = defineJob({
  name: 'reconcileSearchWords',
  schedule: '20 21 * * *',
  run: ({ pool }) => runSystemTransaction(pool, reconcileSearchWords),
});

export const directoryJobs = [reconcileSearchWordsJob];
