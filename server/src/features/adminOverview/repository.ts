import { sql } from 'kysely';

import type { Database } from '../../database/connection.js';
import { selectHighlightCounts } from '../highlights/expressions.js';
import type { AdminOverview } from './schemas.js';

type ChapterSummary = Pick<AdminOverview, 'defaultWeekday' | 'defaultTime' | 'hasPresident' | 'highlightCounts'> & {
  today: string;
};

export function findChapterSummary(transaction: Database, chapterId: string): Promise<ChapterSummary | undefined> {
  return transaction
    .selectFrom('chapters')
    .select([
      'defaultWeekday',
      'defaultTime',
      sql<boolean>`exists (select from members where chapter_id = chapters.id and role = 'president')`.as(
        'hasPresident',
      ),
      selectHighlightCounts(chapterId).as('highlightCounts'),
      sql<string>`get_local_date(time_zone)`.as('today'),
    ])
    .where('id', '=', chapterId)
    .executeTakeFirst();
}
