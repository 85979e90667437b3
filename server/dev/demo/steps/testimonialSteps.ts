import type { SeedStep } from '../context.js';

export const testimonialSteps: SeedStep[] = [];
