import { seedPresidentActivity } from '../activity/presidentActivity.js';
import { seedRandomActivity } from '../activity/randomActivity.js';
import { backdateScoreEvents } from '../activity/records.js';
import type { SeedStep } from '../context.js';

export const activitySteps: SeedStep[] = [seedRandomActivity, seedPresidentActivity, backdateScoreEvents];
