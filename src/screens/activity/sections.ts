import type { ActivitySection } from '@/components/activity/ActivitySection';
import { ReferralsSection } from '@/components/referrals/ReferralsSection';

import { inductionSections } from './inductionSections';
import { testimonialSections } from './testimonialSections';

export const ACTIVITY_SECTIONS: [ActivitySection, ...ActivitySection[]] = [
  {
    value: 'referrals',
    label: 'Referrals',
    addLabel: 'New referral',
    openForm: (navigation) => navigation.navigate('ReferralForm'),
    Content: ReferralsSection,
  },
  ...testimonialSections,
  ...inductionSections,
];
