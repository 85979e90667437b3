import type { ReferralStatusWrite } from '@/services/api/referrals';
import type { TestimonialWrite } from '@/services/api/testimonials';
import type { ThankYouNoteWrite } from '@/services/api/thankYouNotes';
import type { ReferralStatus, WaitingGroup } from '@/types/api';
import type { OutboxEntry } from '@/types/outbox';

import { useCurrentMember } from './useCurrentMember';
import { useOutboxEntries } from './useOutbox';

/** `oldest` is absent once a pending entry has answered that record. */
export type RemainingGroup = Omit<WaitingGroup, 'oldest'> & Partial<Pick<WaitingGroup, 'oldest'>>;

const isPending = ({ status }: OutboxEntry): boolean => status === 'pending';

/** The status under which the server counted each referral, by id. The referral's first entry holds it. */
function getServerStatuses(
  statusEntries: ReferralStatusWrite[],
  noteEntries: ThankYouNoteWrite[],
  memberId: string,
): Record<string, ReferralStatus> {
  const serverStatuses: Record<string, ReferralStatus> = {};
  for (const { preview } of statusEntries) serverStatuses[preview.referralId] ??= preview.previousStatus;
  for (const { referral } of noteEntries.map(({ preview }) => preview)) {
    const isWonSelfReferral = referral?.giverId === memberId && referral.status === 'closedWon';
    if (referral && !isWonSelfReferral) serverStatuses[referral.id] ??= referral.status;
  }
  return serverStatuses;
}

/** The server's `groups` without the records that pending outbox entries have already answered. */
export function useWaitingGroups(groups: WaitingGroup[] = []): RemainingGroup[] {
  const { id: memberId } = useCurrentMember();
  const statusEntries = useOutboxEntries<ReferralStatusWrite>('updateReferralStatus').filter(isPending);
  const noteEntries = useOutboxEntries<ThankYouNoteWrite>('createThankYouNote').filter(isPending);
  const testimonialEntries = useOutboxEntries<TestimonialWrite>('writeTestimonial').filter(isPending);

  const serverStatuses = getServerStatuses(statusEntries, noteEntries, memberId);
  const listReferralIds = (status: ReferralStatus) =>
    Object.keys(serverStatuses).filter((id) => serverStatuses[id] === status);

  return groups.flatMap(({ kind, count, oldest }) => {
    // An entry names a testimonial's subject and not its request, so only the oldest request can be matched.
    const hasTestimonial = testimonialEntries.some(({ preview }) => preview.aboutMember.id === oldest.counterpart.id);
    const answeredIds: string[] = {
      uncontactedReferrals: listReferralIds('given'),
      unthankedReferrals: listReferralIds('closedWon'),
      testimonialRequests: hasTestimonial ? [oldest.id] : [],
      unapprovedTestimonials: [],
    }[kind];
    if (answeredIds.length >= count) return [];
    return { kind, count: count - answeredIds.length, oldest: answeredIds.includes(oldest.id) ? undefined : oldest };
  });
}
