import type { ReactNode } from 'react';

import { HeroSkeleton, RowsSkeleton } from '@/components/ui/Skeleton';

export function ReportSkeleton(): ReactNode {
  return (
    <>
      <HeroSkeleton />
      <RowsSkeleton />
    </>
  );
}
