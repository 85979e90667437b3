import type { ReferralStatusWrite, ReferralWrite } from '@/services/api/referrals';
import type { ThankYouNoteWrite } from '@/services/api/thankYouNotes';
import type { Referral, ReferralStatus } from '@/types/api';
import type { OutboxEntry, WithOutboxEntry } from '@/types/outbox';
import { getOutboxRecordFields } from '@/utils/activity';
import { isReferralOpen, isReferralThankable } from '@/utils/referrals';

import { useCurrentMember } from './useCurrentMember';
import { useOutboxEntries } from './useOutbox';

export type ListedReferral = WithOutboxEntry<Referral>;

/** The referrals that the outbox holds, in the shape that the server will give them. */
export function useOutboxReferrals(): ListedReferral[] {
  const giver = useCurrentMember();
  return useOutboxEntries<ReferralWrite>('createReferral').map((entry) => ({
    ...entry.body,
    ...getOutboxRecordFields(entry),
    giver,
    giverId: giver.id,
    receiver: entry.preview.receiver,
    status: 'given',
    statusLog: [{ status: 'given', at: entry.savedAt }],
    thankYouNote: null,
  }));
}

/** Returns a function that applies to a referral the status changes and the linked note that the outbox holds. */
export function useApplyOutboxChanges(): (referral: ListedReferral) => ListedReferral {
  const statusEntries = useOutboxEntries<ReferralStatusWrite>('updateReferralStatus');
  const noteEntries = useOutboxEntries<ThankYouNoteWrite>('createThankYouNote');
  return (referral) => noteEntries.reduce(applyNoteEntry, statusEntries.reduce(applyStatusEntry, referral));
}

/** A failed entry marks the referral but does not move it. */
function applyStatusEntry(referral: ListedReferral, entry: OutboxEntry<ReferralStatusWrite>): ListedReferral {
  const isApplied = referral.statusLog.some(({ status }) => status === entry.body.status);
  if (entry.preview.referralId !== referral.id || isApplied) return referral;
  const changedReferral =
    entry.status === 'failed' ? referral : appendStatus(referral, entry.body.status, entry.savedAt);
  return { outboxEntry: entry, ...changedReferral };
}

function applyNoteEntry(referral: ListedReferral, entry: OutboxEntry<ThankYouNoteWrite>): ListedReferral {
  const { id, referralId, amountInr } = entry.body;
  if (referralId !== referral.id || entry.status === 'failed' || !isReferralThankable(referral)) return referral;
  return { outboxEntry: entry, ...appendStatus(referral, 'closedWon', entry.savedAt), thankYouNote: { id, amountInr } };
}

function appendStatus(referral: ListedReferral, status: ReferralStatus, at: string): ListedReferral {
  if (!isReferralOpen(referral)) return referral;
  return { ...referral, status, statusLog: [...referral.statusLog, { status, at }] };
}
