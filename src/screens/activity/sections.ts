import type { ActivitySection } from '@/components/activity/ActivitySection';
import { InductionsSection } from '@/components/inductions/InductionsSection';
import { OneToOnesSection } from '@/components/oneToOnes/OneToOnesSection';
import { ReferralsSection } from '@/components/referrals/ReferralsSection';
import { TestimonialsSection } from '@/components/testimonials/TestimonialsSection';
import { ThankYouNotesSection } from '@/components/thankYouNotes/ThankYouNotesSection';

export const ACTIVITY_SECTIONS: [ActivitySection, ...ActivitySection[]] = [
  {
    value: 'referrals',
    label: 'Referrals',
    addLabel: 'New referral',
    filterBy: 'status',
    formRouteName: 'ReferralForm',
    newRecordSegment: 'given',
    Content: ReferralsSection,
  },
  {
    value: 'thankYouNotes',
    label: 'Thank-yous',
    addLabel: 'New thank-you',
    filterBy: 'period',
    formRouteName: 'ThankYouNoteForm',
    newRecordSegment: 'given',
    Content: ThankYouNotesSection,
  },
  {
    value: 'oneToOnes',
    label: '1-to-1s',
    addLabel: 'New 1-to-1',
    filterBy: 'period',
    formRouteName: 'OneToOneForm',
    Content: OneToOnesSection,
  },
  {
    value: 'testimonials',
    label: 'Testimonials',
    addLabel: 'Write a testimonial',
    formRouteName: 'TestimonialForm',
    newRecordSegment: 'written',
    Content: TestimonialsSection,
  },
  {
    value: 'inductions',
    label: 'Inductions',
    addLabel: 'New induction',
    filterBy: 'period',
    formRouteName: 'InductionForm',
    Content: InductionsSection,
  },
];
