import type { SeedStep } from '../context.js';

export const inductionSteps: SeedStep[] = [];
