import type { RequestContext, SystemTransaction } from '../../database/transactions.js';
import { calculatePoints } from './points.js';
import * as repository from './repository.js';
import type { ScoringTable } from './schemas.js';

export { lockMembers } from './repository.js';

interface Award extends repository.ScoreSource {
  occurredOn: string;
  recipients: { memberId: string; counterpartId: string | null }[];
  amountInr?: string;
}

export async function getScoringTable({ transaction }: RequestContext): Promise<ScoringTable> {
  return { rules: await repository.listRules(transaction), tiers: await repository.listTiers(transaction) };
}

/** Scores a record under the current rule. A recipient who already scored by this record is skipped. */
export async function awardPoints(
  system: SystemTransaction,
  { recipients, amountInr, ...event }: Award,
): Promise<void> {
  if (recipients.length === 0) return;
  const rule = await repository.getRule(system, event.kind);
  const score = {
    points: calculatePoints(rule, amountInr),
    rulePoints: rule.points,
    ruleUnitInr: rule.unitInr,
    ruleMaxPoints: rule.maxPoints,
  };
  await repository.insertEvents(
    system,
    recipients.map((recipient) => ({ ...event, ...score, ...recipient })),
  );
}

/** Scores a new amount under the rule that the record was first scored under. */
export async function recalculatePoints(
  system: SystemTransaction,
  source: repository.ScoreSource,
  amountInr: string,
): Promise<void> {
  const rule = await repository.findOriginalRule(system, source);
  if (rule) await repository.updateEvents(system, source, { points: calculatePoints(rule, amountInr) });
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
