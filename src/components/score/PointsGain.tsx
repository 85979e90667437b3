import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { formatCount, formatNumber } from '@/utils/text';

/** "+10", at the end of a row. */
export function PointsGain({ points }: { points: number }): ReactNode {
  return (
    <AppText
      variant="bodyStrong"
      color={points > 0 ? 'primary' : 'textTertiary'}
      isTabular
      aria-label={formatCount(points, 'point')}
    >
      {points > 0 ? `+${formatNumber(points)}` : '0'}
    </AppText>
  );
}
