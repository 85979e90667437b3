import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { PERSISTED } from '@/config/queryPersister';
import {
  buildTestimonialWrite,
  closeTestimonialRequest,
  listMemberTestimonials,
  listTestimonials,
  requestTestimonial,
  updateTestimonialStatus,
  type TestimonialWrite,
} from '@/services/api/testimonials';
import type { MemberSummary, Page, Testimonial, TestimonialSegment, UpdateTestimonialStatus } from '@/types/api';
import type { WithOutboxEntry } from '@/types/outbox';
import type { ListQuery, PagedQueryDefinition } from '@/types/query';
import type { TestimonialDraft } from '@/types/testimonials';
import { mergeOutboxRecords } from '@/utils/mergeOutboxRecords';
import { formatPointsGain, getFirstName, joinDetails } from '@/utils/text';

import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useCurrentMember, useToday } from './useCurrentMember';
import { useOutboxEntries, useSubmitWrite } from './useOutbox';
import { updateCachedItems, usePagedQuery } from './usePagedQuery';

export type ListedTestimonial = WithOutboxEntry<Testimonial>;

const testimonialKeys = {
  list: (segment: TestimonialSegment) => ['testimonials', 'list', segment] as const,
  verified: (memberId: string) => ['testimonials', 'verified', memberId] as const,
};

export function getTestimonialsQuery(segment: TestimonialSegment): PagedQueryDefinition<Page<Testimonial>> {
  return {
    queryKey: testimonialKeys.list(segment),
    fetchPage: (cursor) => listTestimonials({ segment, cursor }),
    meta: PERSISTED,
  };
}

export function useTestimonials(segment: TestimonialSegment): ListQuery<ListedTestimonial> {
  const query = usePagedQuery(getTestimonialsQuery(segment));
  const outboxTestimonials = useOutboxTestimonials();
  if (segment === 'received') return query;

  if (segment === 'requests') {
    const isAnswered = (request: Testimonial) =>
      outboxTestimonials.some(({ aboutMemberId }) => aboutMemberId === request.aboutMemberId);
    return { ...query, data: query.data?.filter((request) => !isAnswered(request)) };
  }
  const applyOutboxEdit = (saved: Testimonial) =>
    outboxTestimonials.find(
      ({ id, text, outboxEntry }) => id === saved.id && (text !== saved.text || outboxEntry?.status !== 'sent'),
    ) ?? saved;
  return { ...query, data: mergeOutboxRecords(outboxTestimonials, query.data?.map(applyOutboxEdit)) };
}

/** The new and edited testimonials that the outbox holds, in the shape that the server will give them. */
export function useOutboxTestimonials(): ListedTestimonial[] {
  const author = useCurrentMember();
  const entries = useOutboxEntries<TestimonialWrite>('writeTestimonial');
  // A sent testimonial and a later edit of it are two entries, of which the later one counts.
  const entriesById = new Map(entries.map((entry) => [entry.preview.draft.id, entry]));
  return [...entriesById.values()].map((entry) => {
    const { aboutMember, draft } = entry.preview;
    return {
      id: draft.id,
      text: draft.text,
      author,
      authorId: author.id,
      aboutMember,
      aboutMemberId: aboutMember.id,
      status: 'written',
      points: 0,
      createdAt: entry.savedAt,
      outboxEntry: entry,
    };
  });
}

export function useVerifiedTestimonials(memberId: string): ListQuery<Testimonial> {
  return usePagedQuery({
    queryKey: testimonialKeys.verified(memberId),
    fetchPage: (cursor) => listMemberTestimonials(memberId, cursor),
    gcTime: 0,
  });
}

export function useWriteTestimonial(): (aboutMember: MemberSummary, draft: TestimonialDraft) => Promise<void> {
  const submitWrite = useSubmitWrite();
  const today = useToday();
  return (aboutMember, draft) =>
    submitWrite<Testimonial>(buildTestimonialWrite(aboutMember, draft, today), ({ points }) =>
      joinDetails(
        `Sent to ${getFirstName(aboutMember.fullName)} for approval`,
        !draft.isEdit && formatPointsGain(points),
      ),
    );
}

export function useRequestTestimonial(): ApiMutation<Testimonial, MemberSummary> {
  return useApiMutation({
    mutationFn: (author: MemberSummary) => requestTestimonial({ id: randomUUID(), authorId: author.id }),
    successMessage: ({ author }) => `Request sent to ${getFirstName(author.fullName)}`,
  });
}

export function useCloseTestimonialRequest(id: string, successMessage: string): ApiMutation {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: () => closeTestimonialRequest(id),
    updateCache: () =>
      updateCachedItems<Testimonial>(queryClient, testimonialKeys.list('requests'), (items) =>
        items.filter((item) => item.id !== id),
      ),
    successMessage,
  });
}

export function useUpdateTestimonialStatus({
  id,
  text,
}: Testimonial): ApiMutation<Testimonial, UpdateTestimonialStatus['status']> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (status: UpdateTestimonialStatus['status']) =>
      updateTestimonialStatus(id, { status, reviewedText: text ?? undefined }),
    updateCache: (updated) =>
      updateCachedItems<Testimonial>(queryClient, testimonialKeys.list('received'), (items) =>
        items.map((item) => (item.id === id ? updated : item)),
      ),
    successMessage: ({ status }) => (status === 'verified' ? 'Added to your profile' : 'Hidden from your profile'),
  });
}
