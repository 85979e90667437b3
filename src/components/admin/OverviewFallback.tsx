import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { HeroSkeleton, SkeletonPulse } from '@/components/ui/Skeleton';
import type { QueryState } from '@/types/query';

/** Smaller than `QueryFallback`, so that the admin menu stays in view without the overview. */
export function OverviewFallback({ query }: { query: QueryState<unknown> }): ReactNode {
  if (query.isPaused) {
    return (
      <Banner
        tone="neutral"
        icon="stats-chart-outline"
        message="The chapter’s figures will load when you’re back online."
      />
    );
  }
  if (query.error) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle"
        message="The chapter’s figures didn’t load · Retry"
        onPress={() => void query.refetch()}
      />
    );
  }
  return (
    <SkeletonPulse>
      <HeroSkeleton height={166} />
    </SkeletonPulse>
  );
}
