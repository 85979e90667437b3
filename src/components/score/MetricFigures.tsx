import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { HeroFigure } from '@/components/ui/HeroFigure';
import { Icon } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { ACTIVITY_ICONS } from '@/constants/activity';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import type { Metrics } from '@/types/api';
import type { ActivityParams } from '@/types/navigation/core';
import { formatRupees } from '@/utils/money';
import { formatNumber } from '@/utils/text';

const COUNT_TILES = [
  {
    field: 'referralsGivenCount',
    labels: ['Referral given', 'Referrals given'],
    icon: ACTIVITY_ICONS.referral,
    list: { section: 'referrals', segment: 'given' },
  },
  {
    field: 'referralsReceivedCount',
    labels: ['Referral received', 'Referrals received'],
    icon: ACTIVITY_ICONS.referralReceived,
    list: { section: 'referrals', segment: 'received' },
  },
  {
    field: 'oneToOneCount',
    labels: ['1-to-1', '1-to-1s'],
    icon: ACTIVITY_ICONS.oneToOne,
    list: { section: 'oneToOnes' },
  },
  {
    field: 'inductionCount',
    labels: ['Induction', 'Inductions'],
    icon: ACTIVITY_ICONS.induction,
    list: { section: 'inductions' },
  },
] as const;

interface MetricFiguresProps {
  metrics: Metrics;
  onOpenList(list: ActivityParams): void;
}

export function BusinessFigures({ metrics, onOpenList }: MetricFiguresProps): ReactNode {
  return (
    <HeroCard style={styles.hero}>
      <Touchable onPress={() => onOpenList({ section: 'thankYouNotes', segment: 'received' })}>
        <AppText variant="label" color="onHeroSecondary">
          Business you generated
        </AppText>
        <HeroFigure>{formatRupees(metrics.businessGeneratedInr)}</HeroFigure>
      </Touchable>
      <Touchable onPress={() => onOpenList({ section: 'thankYouNotes', segment: 'given' })} style={styles.closedRow}>
        <AppText variant="caption" color="onHeroSecondary" style={styles.closedText}>
          Business you closed:{' '}
          <AppText variant="captionStrong" color="onHero">
            {formatRupees(metrics.businessClosedInr)}
          </AppText>
        </AppText>
        <Icon name="chevron-forward" size={16} color="onHeroSecondary" />
      </Touchable>
    </HeroCard>
  );
}

export function CountTiles({ metrics, onOpenList }: MetricFiguresProps): ReactNode {
  return (
    <Row wrap align="stretch">
      {COUNT_TILES.map(({ field, labels: [singular, plural], icon, list }) => (
        <Card key={field} onPress={() => onOpenList(list)} style={styles.tile}>
          <IconDisc {...icon} size={30} />
          <Column fill>
            <AppText variant="heading">{formatNumber(metrics[field])}</AppText>
            <AppText variant="caption" color="textTertiary">
              {metrics[field] === 1 ? singular : plural}
            </AppText>
          </Column>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: 0 },
  closedRow: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', paddingBottom: SPACING.md },
  closedText: { flex: 1 },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingRight: SPACING.xs,
  },
});
