import { randomUUID } from 'node:crypto';

import { createDeletionRequest } from '../../src/features/deletion/service.js';
import { getDemoMember, runAsMember, type DemoContext } from './context.js';

export async function seedDeletionRequest(demo: DemoContext): Promise<void> {
  await runAsMember(demo, getDemoMember(demo, 'tarun@example.com'), demo.today, (context) =>
    createDeletionRequest(context, randomUUID()),
  );
}
