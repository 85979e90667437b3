import { sql, type RawBuilder } from 'kysely';

import type { Tier } from './schemas.js';

/** A subquery for every tier in ascending order, for a query that would otherwise need a second round trip. */
export const allTiers = sql<Tier[]>`(
  select json_agg(json_build_object('name', name, 'minPoints', min_points) order by min_points) from tiers)`;

/** A subquery for the points that the record in `idColumn` earned each member who scored by it. */
export function selectEarnedPoints(idColumn: string): RawBuilder<number> {
  return sql<number>`coalesce((select points from score_events where source_id = ${sql.ref(idColumn)} limit 1), 0)`;
}
