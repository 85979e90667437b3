import type { SeedStep } from '../context.js';

export const activitySteps: SeedStep[] = [];
