import type { DemoContext } from '../context.js';

export const seedSteps: ((demo: DemoContext) => Promise<void>)[] = [];
