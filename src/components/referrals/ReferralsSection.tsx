import type { ReactNode } from 'react';

import { SectionControls, type ActivitySectionProps } from '@/components/activity/ActivitySection';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { QueryList } from '@/components/ui/QueryList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ACTIVITY_ICONS, DIRECTION_OPTIONS } from '@/constants/activity';
import { useReferrals } from '@/hooks/useReferrals';

import { ReferralCard } from './ReferralCard';

const EMPTY_MESSAGES = {
  given: { title: 'No referrals given yet', message: 'Know someone who needs what a member offers? Pass it on.' },
  received: { title: 'No referrals received yet', message: 'The surest way to receive one is to give one.' },
};

export function ReferralsSection({ segment, status, period, onChange, onAdd }: ActivitySectionProps): ReactNode {
  const direction = segment === 'received' ? 'received' : 'given';
  const query = useReferrals({ direction, status, period });
  const emptyState: EmptyStateProps =
    status || period
      ? {
          icon: 'funnel',
          title: 'No referrals match',
          message: 'There are none with this filter.',
          action: { label: 'Show all', onPress: () => onChange({ status: undefined, period: undefined }) },
        }
      : {
          ...ACTIVITY_ICONS.referral,
          ...EMPTY_MESSAGES[direction],
          action: { label: 'Give a referral', onPress: onAdd },
        };

  return (
    <>
      <SectionControls>
        <SegmentedControl
          options={DIRECTION_OPTIONS}
          value={direction}
          onChange={(value) => onChange({ segment: value })}
        />
      </SectionControls>
      <QueryList
        key={direction}
        query={query}
        getKey={({ id }) => id}
        renderItem={(referral) => <ReferralCard referral={referral} />}
        empty={emptyState}
      />
    </>
  );
}
