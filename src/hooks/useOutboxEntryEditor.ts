import { useNavigation } from '@react-navigation/native';

import type { InductionWrite } from '@/services/api/inductions';
import type { OneToOneWrite } from '@/services/api/oneToOnes';
import type { ReferralWrite } from '@/services/api/referrals';
import type { TestimonialWrite } from '@/services/api/testimonials';
import type { ThankYouNoteWrite } from '@/services/api/thankYouNotes';
import type { OutboxWrite } from '@/types/outbox';

/** Returns the function that opens a failed write in its form, or undefined for a kind that has no form. */
export function useOutboxEntryEditor(write: OutboxWrite): (() => void) | undefined {
  const navigation = useNavigation();
  switch (write.kind) {
    case 'createReferral': {
      const { body, preview } = write as ReferralWrite;
      return () => navigation.navigate('ReferralForm', { ...preview, draft: body });
    }
    case 'writeTestimonial':
      return () => navigation.navigate('TestimonialForm', (write as TestimonialWrite).preview);
    case 'createThankYouNote': {
      const { body, preview } = write as ThankYouNoteWrite;
      return () => navigation.navigate('ThankYouNoteForm', { ...preview, draft: body });
    }
    case 'createInduction': {
      const { body, preview } = write as InductionWrite;
      return () => navigation.navigate('InductionForm', { ...preview, draft: body });
    }
    case 'createOneToOne': {
      const { body, preview } = write as OneToOneWrite;
      return () => navigation.navigate('OneToOneForm', { ...preview, draft: body });
    }
    case 'markAttendance':
      return () => navigation.navigate('RollCall', { meetingId: write.id });
    default:
      return undefined;
  }
}
