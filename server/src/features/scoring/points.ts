import { toPaise } from '../../utils/money.js';
import type { ScoringRule, Tier } from './schemas.js';

interface TierProgress {
  tier: string;
  /** The tier's position from the lowest, which selects its badge colour. */
  tierIndex: number;
  nextTier: string | null;
  pointsToNextTier: number | null;
}

/** `amountInr` applies only to a rule with a unit. */
export function calculatePoints({ points, unitInr, maxPoints }: Omit<ScoringRule, 'kind'>, amountInr = '0'): number {
  if (unitInr === null || maxPoints === null) return points;
  const unitCount = Number(toPaise(amountInr) / toPaise(unitInr));
  return Math.min(maxPoints, unitCount * points);
}

/** `tiers` is in ascending order and starts at 0 points. */
export function getTierProgress(tiers: Tier[], points: number): TierProgress {
  const tierIndex = tiers.findLastIndex((tier) => tier.minPoints <= points);
  const [tier, nextTier] = [tiers[tierIndex], tiers[tierIndex + 1]];
  if (!tier) throw new Error(`No tier has minPoints <= ${points}`);
  return {
    tier: tier.name,
    tierIndex,
    nextTier: nextTier?.name ?? null,
    pointsToNextTier: nextTier ? nextTier.minPoints - points : null,
  };
}
