import type { ReactNode } from 'react';

import { Pill } from '@/components/ui/Pill';
import type { Standing } from '@/types/api';
import type { Tone } from '@/types/ui';

const TIER_TONES: Tone[] = ['bronze', 'silver', 'gold', 'violet', 'info', 'success', 'danger', 'primary'];

export function TierBadge({ tier, tierIndex }: Pick<Standing, 'tier' | 'tierIndex'>): ReactNode {
  return <Pill label={tier} icon="medal" tone={TIER_TONES[tierIndex]} />;
}
