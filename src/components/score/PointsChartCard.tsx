import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BarChart } from '@/components/ui/BarChart';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import type { Metrics } from '@/types/api';
import { formatDate, formatShortYear } from '@/utils/dates';
import { formatCount, formatNumber } from '@/utils/text';

const DATE_PATTERNS = { month: { short: 'MMM', full: 'MMMM yyyy' }, year: { short: 'yyyy', full: 'yyyy' } };

export function PointsChartCard({ metrics, onOpenHistory }: { metrics: Metrics; onOpenHistory(): void }): ReactNode {
  const { unit, buckets } = metrics.pointsSeries;
  const bars = buckets.map(({ startsOn, points }) => ({
    key: startsOn,
    value: points,
    valueLabel: formatNumber(points),
    label: formatDate(startsOn, DATE_PATTERNS[unit].short),
    labelQualifier: formatShortYear(startsOn),
    accessibilityLabel: `${formatDate(startsOn, DATE_PATTERNS[unit].full)}: ${formatCount(points, 'point')}`,
  }));

  return (
    <Card>
      <Touchable aria-label={`Points: ${formatNumber(metrics.points)}`} onPress={onOpenHistory} style={styles.total}>
        <SectionLabel
          trailing={
            <Row gap="xs">
              <AppText variant="heading">{formatNumber(metrics.points)}</AppText>
              <Icon name="chevron-forward" size={16} color="textTertiary" />
            </Row>
          }
        >
          Points
        </SectionLabel>
      </Touchable>
      <BarChart bars={bars} />
    </Card>
  );
}

const styles = StyleSheet.create({ total: { marginVertical: -SPACING.md, paddingVertical: SPACING.md } });
