import type { MemberSummary } from '@/types/api';
import type { TestimonialDraft } from '@/types/testimonials';

import type { RecordFormParams } from './core';

export type ProfileParamList = {
  Profile: { memberId: string };
  EditProfile: { isFirstSignIn?: boolean } | undefined;
  MemberTestimonials: { memberId: string };
  TestimonialForm: (RecordFormParams & { aboutMember?: MemberSummary; draft?: TestimonialDraft }) | undefined;
};
