import { expressionBuilder, sql, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { DB } from '../../database/schema.generated.js';
import type { Highlight, HighlightCounts, HighlightState } from './schemas.js';

const MAX_CAROUSEL_HIGHLIGHTS = 50;

export const HIGHLIGHT_COLUMNS = [
  'id',
  'chapterId',
  'title',
  'caption',
  'imageUrl',
  'startsOn',
  'endsOn',
  'active',
  'createdBy',
] as const;

/** True for a highlight of `chapterId` that is in `state` today, in that chapter's time zone. */
export function isHighlightInState(chapterId: string, state: HighlightState): RawBuilder<boolean> {
  const today = sql`(select get_local_date(time_zone) from chapters where chapters.id = ${chapterId})`;
  const conditions = {
    live: sql`active and starts_on <= ${today} and ends_on >= ${today}`,
    scheduled: sql`active and starts_on > ${today} and ends_on > ${today}`,
    ended: sql`active and ends_on < ${today}`,
    off: sql`not active`,
  };
  return sql<boolean>`(highlights.chapter_id = ${chapterId} and highlights.deleted_at is null and ${conditions[state]})`;
}

/** A subquery for the numbers of live and scheduled highlights of `chapterId`. */
export function selectHighlightCounts(chapterId: string): RawBuilder<HighlightCounts> {
  return sql<HighlightCounts>`json_build_object(
    'live', (select count(*) from highlights where ${isHighlightInState(chapterId, 'live')}),
    'scheduled', (select count(*) from highlights where ${isHighlightInState(chapterId, 'scheduled')}))`;
}

/** A subquery for the live highlights of `chapterId`, those that end soonest first. */
export function selectLiveHighlights(chapterId: string): RawBuilder<Highlight[]> {
  return jsonArrayFrom(
    expressionBuilder<DB>()
      .selectFrom('highlights')
      .select(HIGHLIGHT_COLUMNS)
      .where(isHighlightInState(chapterId, 'live'))
      .orderBy(sql`ends_on, id`)
      .limit(sql.lit(MAX_CAROUSEL_HIGHLIGHTS)),
  );
}
