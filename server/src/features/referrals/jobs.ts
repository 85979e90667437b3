import type { Job } from '../../jobs/defineJob.js';

export const referralJobs: Job[] = [];
