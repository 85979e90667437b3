import type { ReactNode } from 'react';

import { ActivityList } from '@/components/activity/ActivityList';
import type { ActivitySectionProps } from '@/components/activity/ActivitySection';
import { ACTIVITY_ICONS } from '@/constants/activity';
import { useOneToOnes } from '@/hooks/useOneToOnes';

import { OneToOneCard } from './OneToOneCard';

export function OneToOnesSection({ period, onChange, onAdd }: ActivitySectionProps): ReactNode {
  const query = useOneToOnes(period);
  return (
    <ActivityList
      pluralName="1-to-1s"
      period={period}
      onChange={onChange}
      query={query}
      renderItem={(oneToOne) => <OneToOneCard oneToOne={oneToOne} />}
      empty={{
        ...ACTIVITY_ICONS.oneToOne,
        title: 'No 1-to-1s yet',
        message: 'Meet a member over chai or a call, and you both earn points.',
        action: { label: 'Log a 1-to-1', onPress: onAdd },
      }}
    />
  );
}
