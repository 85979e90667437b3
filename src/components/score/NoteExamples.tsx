import type { ReactNode } from 'react';

import { DetailRow } from '@/components/ui/DetailRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { ScoringRule } from '@/types/api';
import { formatRupees } from '@/utils/money';
import { formatCount } from '@/utils/text';

const EXAMPLE_UNIT_COUNTS = [1, 25];

/** Worked amounts for the rule that is scored by amount. */
export function NoteExamples({ rules }: { rules: ScoringRule[] }): ReactNode {
  const { points, unitInr, maxPoints } = rules.find(({ kind }) => kind === 'thankYouReceived') ?? {};
  if (!points || !unitInr || !maxPoints) return null;

  const unitCountAtCap = Math.ceil(maxPoints / points);
  const formatUnits = (unitCount: number): string => formatRupees((Number(unitInr) * unitCount).toFixed(2));
  return (
    <>
      <SectionHeading>What a thank-you earns you</SectionHeading>
      <RowGroup>
        <DetailRow label={`Under ${formatUnits(1)}`} value="0 points" />
        {EXAMPLE_UNIT_COUNTS.filter((unitCount) => unitCount < unitCountAtCap).map((unitCount) => (
          <DetailRow key={unitCount} label={formatUnits(unitCount)} value={formatCount(unitCount * points, 'point')} />
        ))}
        <DetailRow label={`${formatUnits(unitCountAtCap)} or more`} value={formatCount(maxPoints, 'point')} />
      </RowGroup>
    </>
  );
}
