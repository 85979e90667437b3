import type { ReactNode } from 'react';

import { CardsSkeleton, HeroSkeleton, RowsSkeleton } from '@/components/ui/Skeleton';

/** The shape of a thank-you's or a 1-to-1's detail screen. */
export function DetailSkeleton(): ReactNode {
  return (
    <>
      <HeroSkeleton />
      <CardsSkeleton count={1} />
      <RowsSkeleton count={2} />
    </>
  );
}
