import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { RowsSkeleton, SkeletonPulse } from '@/components/ui/Skeleton';
import type { QueryState } from '@/types/query';

/** Takes the place of a section that a cached copy of the profile does not have. */
export function SectionFallback({ query }: { query: QueryState<unknown> }): ReactNode {
  if (query.isPaused) {
    return <Banner tone="neutral" icon="cloud-offline-outline" message="This will load when you’re back online." />;
  }
  if (query.error) {
    return (
      <Banner tone="neutral" icon="refresh" message="This didn’t load · Retry" onPress={() => void query.refetch()} />
    );
  }
  return (
    <SkeletonPulse>
      <RowsSkeleton count={1} />
    </SkeletonPulse>
  );
}
