import type { SeedStep } from '../context.js';

export const meetingSteps: SeedStep[] = [];
