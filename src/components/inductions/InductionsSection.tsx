import type { ReactNode } from 'react';

import { ActivityList } from '@/components/activity/ActivityList';
import type { ActivitySectionProps } from '@/components/activity/ActivitySection';
import { ACTIVITY_ICONS } from '@/constants/activity';
import { useInductions } from '@/hooks/useInductions';

import { InductionCard } from './InductionCard';

export function InductionsSection({ period, onChange, onAdd }: ActivitySectionProps): ReactNode {
  const query = useInductions(period);
  return (
    <ActivityList
      pluralName="inductions"
      period={period}
      onChange={onChange}
      query={query}
      renderItem={(induction) => <InductionCard induction={induction} />}
      empty={{
        ...ACTIVITY_ICONS.induction,
        title: 'No inductions yet',
        message: 'Brought someone into the chapter? Log it, and they get their invite.',
        action: { label: 'Log an induction', onPress: onAdd },
      }}
    />
  );
}
