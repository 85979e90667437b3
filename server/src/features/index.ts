import type { Route } from '../http/defineRoute.js';
import type { Job } from '../jobs/defineJob.js';
import { activityReviewRoutes } from './activityReview/routes.js';
import { adminOverviewRoutes } from './adminOverview/routes.js';
import { assistantRoutes } from './assistant/routes.js';
import { attendanceRoutes } from './attendance/routes.js';
import { authJobs } from './auth/jobs.js';
import { authRoutes } from './auth/routes.js';
import { chapterRoutes } from './chapters/routes.js';
import { deletionJobs } from './deletion/jobs.js';
import { deletionRoutes } from './deletion/routes.js';
import { directoryJobs } from './directory/jobs.js';
import { directoryRoutes } from './directory/routes.js';
import { healthRoutes } from './health/routes.js';
import { highlightRoutes } from './highlights/routes.js';
import { homeRoutes } from './home/routes.js';
import { imageJobs } from './images/jobs.js';
import { imageRoutes } from './images/routes.js';
import { inductionRoutes } from './inductions/routes.js';
import { leaderboardRoutes } from './leaderboard/routes.js';
import { meetingJobs } from './meetings/jobs.js';
import { meetingRoutes } from './meetings/routes.js';
import { memberAdminJobs } from './memberAdmin/jobs.js';
import { memberAdminRoutes } from './memberAdmin/routes.js';
import { memberRoutes } from './members/routes.js';
import { metricsRoutes } from './metrics/routes.js';
import { notificationJobs } from './notifications/jobs.js';
import { notificationRoutes } from './notifications/routes.js';
import { oneToOneRoutes } from './oneToOnes/routes.js';
import { referralJobs } from './referrals/jobs.js';
import { referralRoutes } from './referrals/routes.js';
import { reportRoutes } from './reports/routes.js';
import { rosterRoutes } from './roster/routes.js';
import { scoringRoutes } from './scoring/routes.js';
import { testimonialRoutes } from './testimonials/routes.js';
import { thankYouNoteRoutes } from './thankYouNotes/routes.js';

export const routes: Route[] = [
  ...activityReviewRoutes,
  ...adminOverviewRoutes,
  ...assistantRoutes,
  ...attendanceRoutes,
  ...authRoutes,
  ...chapterRoutes,
  ...deletionRoutes,
  ...directoryRoutes,
  ...healthRoutes,
  ...highlightRoutes,
  ...homeRoutes,
  ...imageRoutes,
  ...inductionRoutes,
  ...leaderboardRoutes,
  ...meetingRoutes,
  ...memberAdminRoutes,
  ...memberRoutes,
  ...metricsRoutes,
  ...notificationRoutes,
  ...oneToOneRoutes,
  ...referralRoutes,
  ...reportRoutes,
  ...rosterRoutes,
  ...scoringRoutes,
  ...testimonialRoutes,
  ...thankYouNoteRoutes,
];

export const jobs: Job[] = [
  ...authJobs,
  ...deletionJobs,
  ...directoryJobs,
  ...imageJobs,
  ...meetingJobs,
  ...memberAdminJobs,
  ...notificationJobs,
  ...referralJobs,
];
