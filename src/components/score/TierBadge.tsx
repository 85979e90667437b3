import type { ReactNode } from 'react';

import { Pill } from '@/components/ui/Pill';
import { TIER_TONES } from '@/constants/scoring';
import type { Standing } from '@/types/api';

export function TierBadge({ tier, tierIndex }: Pick<Standing, 'tier' | 'tierIndex'>): ReactNode {
  return <Pill label={tier} icon="medal" tone={TIER_TONES[tierIndex]} />;
}
