import { sql, type Insertable } from 'kysely';

import type { Database } from '../../database/connection.js';
import { toColumnJson } from '../../database/identifiers.js';
import { runPipelined } from '../../database/pipeline.js';
import type { ScoreEvents, ScoreKind } from '../../database/schema.generated.js';
import type { RequestContext, SystemTransaction } from '../../database/transactions.js';
import { selectActivityPage } from '../activity/expressions.js';
import type { ActivityListQuery } from '../activity/schemas.js';
import { selectMemberSummary } from '../members/expressions.js';
import type { ScoreEvent, ScoringRule, Tier } from './schemas.js';

/** Identifies the score events of one record. */
export interface ScoreSource {
  kind: ScoreKind;
  sourceId: string;
}

export function listRules(transaction: Database): Promise<ScoringRule[]> {
  return transaction
    .selectFrom('scoringRules')
    .select(['kind', 'points', 'unitInr', 'maxPoints'])
    .orderBy('kind')
    .execute();
}

export function getScoringRule(transaction: Database, kind: ScoreKind): Promise<ScoringRule> {
  return transaction
    .selectFrom('scoringRules')
    .select(['kind', 'points', 'unitInr', 'maxPoints'])
    .where('kind', '=', kind)
    .executeTakeFirstOrThrow();
}

export function listTiers(transaction: Database): Promise<Tier[]> {
  return transaction.selectFrom('tiers').select(['name', 'minPoints']).orderBy('minPoints').execute();
}

export async function updateRule(transaction: Database, { kind, ...changes }: ScoringRule): Promise<void> {
  await transaction
    .updateTable('scoringRules')
    .set(changes)
    .where('kind', '=', kind)
    .returning('kind')
    .executeTakeFirstOrThrow();
}

export async function replaceTiers(transaction: Database, tiers: Tier[]): Promise<void> {
  await runPipelined([
    // Without the lock, two concurrent replacements would each keep the other's rows. Reads are not blocked.
    sql`lock table tiers in exclusive mode`.execute(transaction),
    transaction.deleteFrom('tiers').execute(),
    transaction.insertInto('tiers').values(tiers).execute(),
  ]);
}

export function listOwnEvents(
  { transaction, caller }: RequestContext,
  filter: ActivityListQuery,
): Promise<ScoreEvent[]> {
  const query = transaction
    .selectFrom('scoreEvents')
    .select(['id', 'kind', 'sourceId', 'points', 'occurredOn', 'createdAt'])
    .select([
      selectMemberSummary('scoreEvents.counterpartId').as('counterpart'),
      sql<string | null>`(select amount_inr from thank_you_notes as note where note.id = source_id)`.as('amountInr'),
    ])
    .where('memberId', '=', caller.id);
  return selectActivityPage(query, 'occurredOn', caller.today, filter).execute();
}

export function findOriginalRule(
  system: SystemTransaction,
  { kind, sourceId }: ScoreSource,
): Promise<ScoringRule | undefined> {
  return system
    .selectFrom('scoreEvents')
    .select(['kind', 'rulePoints as points', 'ruleUnitInr as unitInr', 'ruleMaxPoints as maxPoints'])
    .where((where) => where.and({ kind, sourceId }))
    .executeTakeFirst();
}

/** One JSON parameter takes any number of rows, so a roll call of any size uses the same prepared statement. */
export async function insertEvents(system: SystemTransaction, events: Insertable<ScoreEvents>[]): Promise<void> {
  const columns = sql`member_id, counterpart_id, kind, source_id, occurred_on, points, rule_points, rule_unit_inr, rule_max_points`;
  await sql`
    insert into score_events (${columns})
    select ${columns} from jsonb_populate_recordset(null::score_events, ${toColumnJson(events)})
    on conflict do nothing`.execute(system);
}

export async function updateEvents(
  system: SystemTransaction,
  { kind, sourceId }: ScoreSource,
  changes: { points: number } | { occurredOn: string },
): Promise<void> {
  await system
    .updateTable('scoreEvents')
    .set(changes)
    .where((where) => where.and({ kind, sourceId }))
    .execute();
}

export async function deleteEvents(
  system: SystemTransaction,
  { kind, sourceId }: ScoreSource,
  memberIds?: string[],
): Promise<void> {
  if (memberIds?.length === 0) return;
  await system
    .deleteFrom('scoreEvents')
    .where((where) => where.and({ kind, sourceId }))
    .$if(memberIds !== undefined, (query) => query.where('memberId', '=', sql<string>`any(${memberIds})`))
    .execute();
}
