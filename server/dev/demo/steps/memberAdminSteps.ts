import type { SeedStep } from '../context.js';

export const memberAdminSteps: SeedStep[] = [];
