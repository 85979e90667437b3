import type { SeedStep } from '../context.js';

export const inboxSteps: SeedStep[] = [];
