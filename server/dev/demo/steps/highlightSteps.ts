import type { SeedStep } from '../context.js';

export const highlightSteps: SeedStep[] = [];
