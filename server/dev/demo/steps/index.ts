import type { SeedStep } from '../context.js';
import { activitySteps } from './activitySteps.js';
import { highlightSteps } from './highlightSteps.js';
import { inboxSteps } from './inboxSteps.js';
import { inductionSteps } from './inductionSteps.js';
import { meetingSteps } from './meetingSteps.js';
import { memberAdminSteps } from './memberAdminSteps.js';
import { testimonialSteps } from './testimonialSteps.js';

/** In the order in which they run. */
export const seedSteps: SeedStep[] = [
  ...activitySteps,
  ...meetingSteps,
  ...inductionSteps,
  ...testimonialSteps,
  ...highlightSteps,
  ...memberAdminSteps,
  ...inboxSteps,
];
