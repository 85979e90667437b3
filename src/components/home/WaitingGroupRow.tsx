import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { ACTIVITY_ICONS } from '@/constants/activity';
import { useCurrentMember, useToday } from '@/hooks/useCurrentMember';
import { useOpenTab } from '@/hooks/useOpenTab';
import type { RemainingGroup } from '@/hooks/useWaitingGroups';
import type { ActivityParams } from '@/types/navigation/core';
import { formatDayDistance } from '@/utils/dates';
import { formatCount, getFirstName } from '@/utils/text';

export function WaitingGroupRow({ group: { kind, count, oldest } }: { group: RemainingGroup }): ReactNode {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const today = useToday();
  const member = useCurrentMember();
  const name = oldest && (oldest.counterpart.id === member.id ? 'you' : getFirstName(oldest.counterpart.fullName));
  const origin = oldest && `${count > 1 ? 'Oldest from' : 'From'} ${name}, ${formatDayDistance(oldest.date, today)}`;

  const openActivity = (params: ActivityParams) => openTab({ screen: 'Activity', params });
  const openReferrals = (status: ActivityParams['status']) =>
    openActivity({ section: 'referrals', segment: 'received', status });
  const openReferral = (id: string) => navigation.navigate('ReferralDetail', { id });

  const propsByKind: Record<RemainingGroup['kind'], ListRowProps> = {
    uncontactedReferrals: {
      title: `${formatCount(count, 'referral is', 'referrals are')} waiting`,
      leading: <IconDisc icon="flame" tone="danger" />,
      onPress: () => (oldest && count === 1 ? openReferral(oldest.id) : openReferrals('given')),
    },
    unthankedReferrals: {
      title: `${formatCount(count, 'won referral')} to thank`,
      leading: <IconDisc {...ACTIVITY_ICONS.thankYouNote} />,
      onPress: () => (oldest ? openReferral(oldest.id) : openReferrals('closedWon')),
    },
    testimonialRequests: {
      title: `${formatCount(count, 'testimonial')} to write`,
      leading: <IconDisc icon="create" tone="info" />,
      onPress: () => openActivity({ section: 'testimonials', segment: 'requests' }),
    },
    unapprovedTestimonials: {
      title: `${formatCount(count, 'testimonial')} to approve`,
      leading: <IconDisc {...ACTIVITY_ICONS.testimonial} />,
      onPress: () => openActivity({ section: 'testimonials', segment: 'received' }),
    },
  };
  return <ListRow {...propsByKind[kind]} subtitle={origin} />;
}
