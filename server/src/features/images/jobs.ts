import type { Job } from '../../jobs/defineJob.js';

export const imageJobs: Job[] = [];
