import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Layout';
import { QueryContent } from '@/components/ui/ScrollContent';
import { HeroSkeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { RADII } from '@/constants/theme';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useMetrics } from '@/hooks/useScoring';
import type { Metrics, Period } from '@/types/api';
import type { ActivityParams } from '@/types/navigation/core';
import type { Action } from '@/types/ui';

import { BusinessFigures, CountTiles } from './MetricFigures';
import { PointsChartCard } from './PointsChartCard';

interface MetricsSectionProps {
  period: Period;
  emptyAction: Action;
  onOpenHistory(): void;
}

export function MetricsSection({ period, emptyAction, onOpenHistory }: MetricsSectionProps): ReactNode {
  const openTab = useOpenTab();
  const query = useMetrics(period);
  const openList = (list: ActivityParams) => openTab({ screen: 'Activity', params: { ...list, period } });

  return (
    <QueryContent query={query} skeleton={<MetricsSkeleton />}>
      {(metrics) =>
        hasActivity(metrics) ? (
          <>
            <BusinessFigures metrics={metrics} onOpenList={openList} />
            <CountTiles metrics={metrics} onOpenList={openList} />
            <PointsChartCard metrics={metrics} onOpenHistory={onOpenHistory} />
          </>
        ) : (
          <EmptyState
            icon="stats-chart"
            title="No activity in this period"
            message="Your referrals, 1-to-1s and closed business will add up here."
            action={emptyAction}
          />
        )
      }
    </QueryContent>
  );
}

function MetricsSkeleton(): ReactNode {
  const tile = (
    <Column fill>
      <SkeletonBlock height={66} radius={RADII.card} />
    </Column>
  );
  const tileRow = (
    <Row>
      {tile}
      {tile}
    </Row>
  );
  return (
    <>
      <HeroSkeleton height={122} />
      {tileRow}
      {tileRow}
      <SkeletonBlock height={190} radius={RADII.card} />
    </>
  );
}

function hasActivity({ pointsSeries, ...figures }: Metrics): boolean {
  return Object.values(figures).some((figure) => Number(figure) > 0);
}
