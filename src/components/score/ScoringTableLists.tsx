import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { RowGroup } from '@/components/ui/RowGroup';
import { SCORE_KINDS, TIER_TONES } from '@/constants/scoring';
import type { ScoringRule, Tier } from '@/types/api';
import { formatRupees } from '@/utils/money';
import { formatCount, formatNumber } from '@/utils/text';

import { PointsGain } from './PointsGain';

export function ScoringRuleList({
  rules,
  onEdit,
}: {
  rules: ScoringRule[];
  onEdit?(rule: ScoringRule): void;
}): ReactNode {
  return (
    <RowGroup>
      {rules.map((rule) => {
        const { label, icon, tone } = SCORE_KINDS[rule.kind];
        return (
          <ListRow
            key={rule.kind}
            title={label}
            subtitle={describeRule(rule)}
            leading={<IconDisc icon={icon} tone={tone} />}
            trailing={
              <Row gap="xs">
                <PointsGain points={rule.points} />
                {onEdit && <Icon name="chevron-forward" size={18} color="textTertiary" />}
              </Row>
            }
            onPress={onEdit && (() => onEdit(rule))}
          />
        );
      })}
    </RowGroup>
  );
}

export function TierList({ tiers, currentTier }: { tiers: Tier[]; currentTier?: string }): ReactNode {
  return (
    <RowGroup>
      {tiers.map(({ name, minPoints }, index) => (
        <ListRow
          key={name}
          title={name}
          subtitle={minPoints === 0 ? 'Everyone starts here' : `From ${formatCount(minPoints, 'point')}`}
          leading={<IconDisc icon="medal" tone={TIER_TONES[index]} />}
          trailing={name === currentTier && <Pill label="Your tier" tone="primary" />}
        />
      ))}
    </RowGroup>
  );
}

function describeRule({ kind, unitInr, maxPoints }: ScoringRule): string {
  if (unitInr === null || maxPoints === null) return SCORE_KINDS[kind].description;
  return `Per ${formatRupees(unitInr)}, up to ${formatNumber(maxPoints)} a note`;
}
