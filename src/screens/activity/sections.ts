import type { ActivitySection } from '@/components/activity/ActivitySection';
import { OneToOnesSection } from '@/components/oneToOnes/OneToOnesSection';
import { ReferralsSection } from '@/components/referrals/ReferralsSection';
import { ThankYouNotesSection } from '@/components/thankYouNotes/ThankYouNotesSection';

import { inductionSections } from './inductionSections';
import { testimonialSections } from './testimonialSections';

export const ACTIVITY_SECTIONS: [ActivitySection, ...ActivitySection[]] = [
  {
    value: 'referrals',
    label: 'Referrals',
    addLabel: 'New referral',
    filterBy: 'status',
    openForm: (navigation) => navigation.navigate('ReferralForm'),
    Content: ReferralsSection,
  },
  {
    value: 'thankYouNotes',
    label: 'Thank-yous',
    addLabel: 'New thank-you',
    filterBy: 'period',
    openForm: (navigation) => navigation.navigate('ThankYouNoteForm'),
    Content: ThankYouNotesSection,
  },
  {
    value: 'oneToOnes',
    label: '1-to-1s',
    addLabel: 'New 1-to-1',
    filterBy: 'period',
    openForm: (navigation) => navigation.navigate('OneToOneForm'),
    Content: OneToOnesSection,
  },
  ...testimonialSections,
  ...inductionSections,
];
