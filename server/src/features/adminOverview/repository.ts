import { sql } from 'kysely';

import type { Database } from '../../database/connection.js';
import { selectHighlightCounts } from '../highlights/expressions.js';
import type { AdminOverview } from './schemas.js';

type ChapterSummary = Pick<AdminOverview, 'defaultWeekday' | 'defaultTime' | 'highlightCounts'> & { today: string };

export function findChapterSummary(transaction: Database, chapterId: string): Promise<ChapterSummary | undefined> {
  return transaction
    .selectFrom('chapters')
    .select([
      'defaultWeekday',
      'defaultTime',
      selectHighlightCounts(chapterId).as('highlightCounts'),
      sql<string>`get_local_date(time_zone)`.as('today'),
    ])
    .where('id', '=', chapterId)
    .executeTakeFirst();
}
