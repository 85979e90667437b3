import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeroCard } from '@/components/ui/HeroCard';
import { HeroFigure } from '@/components/ui/HeroFigure';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/theme';
import type { Standing } from '@/types/api';
import { formatRank, formatTierGap, hasRank } from '@/utils/score';
import { formatNumber } from '@/utils/text';

import { TierBadge } from './TierBadge';

export function ScoreCard({ standing }: { standing: Standing }): ReactNode {
  const { lifetimePoints, monthPoints, rankedMemberCount, pointsToNextTier } = standing;
  const progress = pointsToNextTier === null ? 1 : lifetimePoints / (lifetimePoints + pointsToNextTier);
  const rankText = formatRank(standing);
  return (
    <HeroCard style={styles.card}>
      <Row align="flex-end" justify="space-between">
        <Column accessible aria-label={`Biz Score ${lifetimePoints}`}>
          <AppText variant="label" color="onHeroSecondary">
            Biz Score
          </AppText>
          <HeroFigure>{formatNumber(lifetimePoints)}</HeroFigure>
        </Column>
        <Column gap="sm" align="flex-end">
          <TierBadge tier={standing.tier} tierIndex={standing.tierIndex} />
          <AppText variant="bodyStrong" color="onHero">
            {hasRank(standing) ? `${rankText} of ${rankedMemberCount}` : rankText}
          </AppText>
        </Column>
      </Row>
      <ProgressBar fraction={progress} label="Progress to the next tier" color="accent" trackColor="heroTrack" />
      <Row justify="space-between" wrap>
        <AppText variant="caption" color="onHeroSecondary">
          {monthPoints > 0 ? `+${formatNumber(monthPoints)} this month` : 'No points this month'}
        </AppText>
        <AppText variant="captionStrong" color="onHero">
          {formatTierGap(standing)}
        </AppText>
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
