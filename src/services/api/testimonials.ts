import type {
  CreateTestimonialRequest,
  MemberSummary,
  Page,
  QueryOf,
  Testimonial,
  UpdateTestimonialStatus,
} from '@/types/api';
import type { OutboxWrite } from '@/types/outbox';
import type { TestimonialDraft } from '@/types/testimonials';

import { sendRequest } from './client';

export type TestimonialWrite = OutboxWrite<
  'writeTestimonial',
  unknown,
  { aboutMember: MemberSummary; draft: TestimonialDraft }
>;

export function listTestimonials(params: QueryOf<'listTestimonials'>): Promise<Page<Testimonial>> {
  return sendRequest({ url: '/testimonials', params });
}

export function listMemberTestimonials(memberId: string, cursor: string | undefined): Promise<Page<Testimonial>> {
  return sendRequest({ url: `/members/${memberId}/testimonials`, params: { cursor } });
}

export function requestTestimonial(request: CreateTestimonialRequest): Promise<Testimonial> {
  return sendRequest({ method: 'post', url: '/testimonials/requests', data: request });
}

export function closeTestimonialRequest(id: string): Promise<void> {
  return sendRequest({ method: 'delete', url: `/testimonials/requests/${id}` });
}

export function updateTestimonialStatus(id: string, change: UpdateTestimonialStatus): Promise<Testimonial> {
  return sendRequest({ method: 'put', url: `/testimonials/${id}/status`, data: change });
}

export function buildTestimonialWrite(
  aboutMember: MemberSummary,
  draft: TestimonialDraft,
  today: string,
): TestimonialWrite {
  const { id, text, isEdit } = draft;
  const request: Pick<TestimonialWrite, 'id' | 'method' | 'path' | 'body'> = isEdit
    ? { id: `${id}.text`, method: 'patch', path: `/testimonials/${id}`, body: { text } }
    : {
        id,
        method: 'post',
        path: '/testimonials',
        body: { id, aboutMemberId: aboutMember.id, text, occurredOn: today },
      };
  return {
    ...request,
    kind: 'writeTestimonial',
    preview: { aboutMember, draft },
    title: `Testimonial for ${aboutMember.fullName}`,
  };
}
