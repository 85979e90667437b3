import type { ReactNode } from 'react';

import type { QueryState } from '@/types/query';

import { Banner } from './Banner';
import { SkeletonPulse } from './Skeleton';

interface SectionFallbackProps {
  query: QueryState<unknown>;
  skeleton: ReactNode;
  /** What is missing, as the start of a sentence. */
  subject?: string;
}

/** A one-line `QueryFallback`, for a section of a screen whose other content stays in view. */
export function SectionFallback({ query, skeleton, subject = 'This' }: SectionFallbackProps): ReactNode {
  if (query.isPaused) {
    return (
      <Banner tone="neutral" icon="cloud-offline-outline" message={`${subject} will load when you’re back online.`} />
    );
  }
  if (query.error) {
    return (
      <Banner
        tone="neutral"
        icon="refresh"
        message={`${subject} didn’t load · Retry`}
        onPress={() => void query.refetch()}
      />
    );
  }
  return <SkeletonPulse>{skeleton}</SkeletonPulse>;
}
