import type { ReactNode } from 'react';

import { ActivityList } from '@/components/activity/ActivityList';
import type { ActivitySectionProps } from '@/components/activity/ActivitySection';
import { ACTIVITY_ICONS } from '@/constants/activity';
import { useIsOnline } from '@/hooks/useConnection';
import { useReferrals } from '@/hooks/useReferrals';

import { ReferralCard } from './ReferralCard';

const EMPTY_MESSAGES = {
  given: { title: 'No referrals given yet', message: 'Know someone who needs what a member offers? Pass it on.' },
  received: { title: 'No referrals received yet', message: 'The surest way to receive one is to give one.' },
};

export function ReferralsSection({ segment, onAdd, ...filterProps }: ActivitySectionProps): ReactNode {
  const direction = segment === 'received' ? 'received' : 'given';
  const { status, period } = filterProps;
  // Offline, a status narrows the unfiltered list, which is the one kept on the phone.
  const query = useReferrals({ direction, period, status: useIsOnline() ? status : undefined });
  const referrals = query.data?.filter((referral) => !status || referral.status === status);
  return (
    <ActivityList
      {...filterProps}
      pluralName="referrals"
      direction={direction}
      query={{ ...query, data: referrals }}
      renderItem={(referral) => <ReferralCard referral={referral} />}
      empty={{
        ...ACTIVITY_ICONS.referral,
        ...EMPTY_MESSAGES[direction],
        action: { label: 'Give a referral', onPress: onAdd },
      }}
    />
  );
}
