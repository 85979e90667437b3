import { runPipelined } from '../../database/pipeline.js';
import type { ScoreKind } from '../../database/schema.generated.js';
import type { RequestContext, SystemTransaction } from '../../database/transactions.js';
import { createFieldError } from '../../http/errors.js';
import type { Page } from '../../http/pagination.js';
import { toActivityPage } from '../activity/pagination.js';
import type { ActivityListQuery } from '../activity/schemas.js';
import { calculatePoints } from './points.js';
import * as repository from './repository.js';
import type { ScoreEvent, ScoringRule, ScoringTable, Tier, UpdateScoringRule } from './schemas.js';

export { getScoringRule } from './repository.js';

interface Award {
  sourceId: string;
  occurredOn: string;
  recipients: { memberId: string; counterpartId: string | null }[];
  amountInr?: string;
}

export async function getScoringTable({ transaction }: RequestContext): Promise<ScoringTable> {
  const [rules, tiers] = await runPipelined([repository.listRules(transaction), repository.listTiers(transaction)]);
  return { rules, tiers };
}

/** Existing score events keep the rule that they were scored under. */
export async function updateRule(
  context: RequestContext,
  kind: ScoreKind,
  changes: UpdateScoringRule,
): Promise<ScoringTable> {
  const rule = await repository.getScoringRule(context.transaction, kind);
  if (rule.unitInr === null && (changes.unitInr !== undefined || changes.maxPoints !== undefined)) {
    throw createFieldError('unitInr', 'Only thank-you notes are scored by amount');
  }
  const [, table] = await runPipelined([
    repository.updateRule(context.transaction, { ...rule, ...changes }),
    getScoringTable(context),
  ]);
  return table;
}

export async function replaceTiers(context: RequestContext, tiers: Tier[]): Promise<ScoringTable> {
  const [, table] = await runPipelined([repository.replaceTiers(context.transaction, tiers), getScoringTable(context)]);
  return table;
}

export async function listScoreEvents(context: RequestContext, query: ActivityListQuery): Promise<Page<ScoreEvent>> {
  return toActivityPage(await repository.listOwnEvents(context, query));
}

/** A recipient who already scored by this record is skipped. */
export async function awardPoints(
  system: SystemTransaction,
  rule: ScoringRule,
  { sourceId, occurredOn, recipients, amountInr }: Award,
): Promise<void> {
  if (recipients.length === 0) return;
  const event = {
    kind: rule.kind,
    sourceId,
    occurredOn,
    points: calculatePoints(rule, amountInr),
    rulePoints: rule.points,
    ruleUnitInr: rule.unitInr,
    ruleMaxPoints: rule.maxPoints,
  };
  await repository.insertEvents(
    system,
    recipients.map(({ memberId, counterpartId }) => ({ memberId, counterpartId, ...event })),
  );
}

/** Scores a new amount under the rule that the record was first scored under, and returns the new points. */
export async function recalculatePoints(
  system: SystemTransaction,
  source: repository.ScoreSource,
  amountInr: string,
): Promise<number> {
  const rule = await repository.findOriginalRule(system, source);
  if (!rule) return 0;
  const points = calculatePoints(rule, amountInr);
  await repository.updateEvents(system, source, { points });
  return points;
}

export function movePointsToDate(
  system: SystemTransaction,
  source: repository.ScoreSource,
  occurredOn: string,
): Promise<void> {
  return repository.updateEvents(system, source, { occurredOn });
}

/** Reverses the record's points for `memberIds`, or for everyone who scored by it. */
export function reversePoints(
  system: SystemTransaction,
  source: repository.ScoreSource,
  memberIds?: string[],
): Promise<void> {
  return repository.deleteEvents(system, source, memberIds);
}
