import { seedPresidentActivity } from './activity/presidentActivity.js';
import { seedRandomActivity } from './activity/randomActivity.js';
import { backdateScoreEvents } from './activity/records.js';
import type { DemoContext } from './context.js';

export async function seedActivity(demo: DemoContext): Promise<void> {
  await seedRandomActivity(demo);
  await seedPresidentActivity(demo);
  await backdateScoreEvents(demo);
}
