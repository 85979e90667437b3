import type { ScoringRule } from '@/types/api';

import { formatRupees, toPaise } from './money';
import { formatCount, formatNumber } from './text';

/** Says what a new note earns `recipientName` under the server's `rule`. Without `amountInr` it states the rule. */
export function describeNotePoints(recipientName: string, rule?: ScoringRule, amountInr?: string): string {
  if (!rule?.points || !rule.unitInr || !rule.maxPoints) return `${recipientName} gets a notification.`;

  const unitLabel = formatRupees(rule.unitInr);
  if (amountInr === undefined) {
    const rate = `${formatCount(rule.points, 'point')} for every ${unitLabel}`;
    return `${recipientName} earns ${rate}, up to ${formatNumber(rule.maxPoints)}.`;
  }
  const unitCount = Math.floor(toPaise(amountInr) / toPaise(rule.unitInr));
  const points = Math.min(rule.maxPoints, unitCount * rule.points);
  return points === 0
    ? `${recipientName} gets a notification. Points start at ${unitLabel}.`
    : `${recipientName} earns ${formatCount(points, 'point')} and gets a notification.`;
}
