import type { Job } from '../../jobs/defineJob.js';

export const meetingJobs: Job[] = [];
