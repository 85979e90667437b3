import type { ReactNode } from 'react';

import type { ActivitySectionProps } from '@/components/activity/ActivitySection';
import { QueryList } from '@/components/ui/QueryList';
import { ACTIVITY_ICONS } from '@/constants/activity';
import { useInductions } from '@/hooks/useInductions';

import { InductionCard } from './InductionCard';

export function InductionsSection({ period, onAdd }: ActivitySectionProps): ReactNode {
  return (
    <QueryList
      query={useInductions(period)}
      getKey={({ id }) => id}
      renderItem={(induction) => <InductionCard induction={induction} />}
      empty={{
        ...ACTIVITY_ICONS.induction,
        title: period ? 'No inductions in this period' : 'No inductions yet',
        message: 'Brought someone into the chapter? Log it, and they get their invite.',
        action: { label: 'Log an induction', onPress: onAdd },
      }}
    />
  );
}
