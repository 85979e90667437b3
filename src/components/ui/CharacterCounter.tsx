import type { ReactNode } from 'react';

import { formatNumber } from '@/utils/text';

import { AppText } from './AppText';

const VISIBLE_FROM_FRACTION = 0.8;

export function CharacterCounter({ length, limit }: { length: number; limit: number }): ReactNode {
  if (length < limit * VISIBLE_FROM_FRACTION) return null;
  return (
    <AppText variant="caption" color={length > limit ? 'danger' : 'textTertiary'} align="right" isTabular>
      {`${formatNumber(length)} / ${formatNumber(limit)}`}
    </AppText>
  );
}
