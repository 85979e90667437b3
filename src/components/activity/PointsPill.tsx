import type { ReactNode } from 'react';

import { Pill } from '@/components/ui/Pill';
import { formatPointsGain } from '@/utils/text';

/** What a record earned the signed-in member, or nothing for zero. */
export function PointsPill({ points }: { points: number }): ReactNode {
  const label = formatPointsGain(points);
  return label ? <Pill label={label} tone="success" /> : null;
}
