import type { NavigationProp } from '@react-navigation/native';
import type { ComponentType } from 'react';

import type { ActivitySectionProps } from '@/components/activity/ActivitySection';
import { ReferralsSection } from '@/components/referrals/ReferralsSection';
import type { RootStackParamList } from '@/types/navigation';
import type { ActivitySectionName } from '@/types/navigation/core';

export interface ActivitySection {
  value: ActivitySectionName;
  label: string;
  addLabel: string;
  openForm(navigation: Pick<NavigationProp<RootStackParamList>, 'navigate'>): void;
  Content: ComponentType<ActivitySectionProps>;
}

export const ACTIVITY_SECTIONS: [ActivitySection, ...ActivitySection[]] = [
  {
    value: 'referrals',
    label: 'Referrals',
    addLabel: 'New referral',
    openForm: (navigation) => navigation.navigate('ReferralForm'),
    Content: ReferralsSection,
  },
];
