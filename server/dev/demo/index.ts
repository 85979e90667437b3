import { sql } from 'kysely';

import { runTransaction } from '../../src/database/session.js';
import type { Dependencies } from '../../src/dependencies.js';
import { createSeededRandom, type DemoContext } from './context.js';
import { seedActivity } from './seedActivity.js';
import { seedDeletionRequest } from './seedDeletionRequest.js';
import { seedHighlights } from './seedHighlights.js';
import { seedInductions } from './seedInductions.js';
import { seedMeetings } from './seedMeetings.js';
import { seedMemberHistory } from './seedMemberHistory.js';
import { applyFinalExpiries, DEMO_TIME_ZONE, seedMembers } from './seedMembers.js';
import { seedTestimonials } from './seedTestimonials.js';

const RANDOM_SEED = 730;

/** Fills an empty database with demo data, in one transaction. A database that has a chapter is left as it is. */
export function seedDemoData(dependencies: Dependencies): Promise<void> {
  return runTransaction(dependencies.pool, async (session) => {
    const transaction = session.getDatabase('none');
    if (await transaction.selectFrom('chapters').select('id').limit(1).executeTakeFirst()) return;

    const { today } = await transaction
      .selectNoFrom(sql<string>`get_local_date(${DEMO_TIME_ZONE})`.as('today'))
      .executeTakeFirstOrThrow();
    const members = await seedMembers(transaction, today);
    const demo: DemoContext = {
      dependencies,
      session,
      transaction,
      today,
      members,
      getRandom: createSeededRandom(RANDOM_SEED),
    };
    await seedActivity(demo);
    await seedMeetings(demo);
    await seedInductions(demo);
    await seedTestimonials(demo);
    await seedHighlights(demo);
    await seedMemberHistory(demo);
    await seedDeletionRequest(demo);
    await applyFinalExpiries(demo);
    // Mail and push for months-old demo activity would only fill the console.
    await sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`.execute(transaction);
  });
}
