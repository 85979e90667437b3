import type { MemberSummary } from '@/types/api';
import type { TestimonialDraft } from '@/types/testimonials';

export type ProfileParamList = {
  Profile: { memberId: string };
  EditProfile: { isFirstSignIn?: boolean } | undefined;
  MemberTestimonials: { memberId: string };
  TestimonialForm: { aboutMember?: MemberSummary; draft?: TestimonialDraft } | undefined;
};
