import type { Route } from '../http/defineRoute.js';
import type { Job } from '../jobs/defineJob.js';
import { authJobs } from './auth/jobs.js';
import { authRoutes } from './auth/routes.js';
import { directoryRoutes } from './directory/routes.js';
import { healthRoutes } from './health/routes.js';
import { leaderboardRoutes } from './leaderboard/routes.js';
import { memberRoutes } from './members/routes.js';
import { referralRoutes } from './referrals/routes.js';
import { scoringRoutes } from './scoring/routes.js';

export const routes: Route[] = [
  ...authRoutes,
  ...directoryRoutes,
  ...healthRoutes,
  ...leaderboardRoutes,
  ...memberRoutes,
  ...referralRoutes,
  ...scoringRoutes,
];

export const jobs: Job[] = [...authJobs];
