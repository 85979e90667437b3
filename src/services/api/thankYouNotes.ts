import type { CreateThankYouNote, MemberSummary, Page, QueryOf, ThankYouNote, UpdateThankYouNote } from '@/types/api';
import type { OutboxWrite } from '@/types/outbox';
import type { LinkedReferral } from '@/types/referrals';

import { sendRequest } from './client';

export type ThankYouNoteWrite = OutboxWrite<
  'createThankYouNote',
  Required<CreateThankYouNote>,
  { toMember: MemberSummary; referral: LinkedReferral | null }
>;

export function listThankYouNotes(params: QueryOf<'listThankYouNotes'>): Promise<Page<ThankYouNote>> {
  return sendRequest({ url: '/thanks', params });
}

export function getThankYouNote(id: string): Promise<ThankYouNote> {
  return sendRequest({ url: `/thanks/${id}` });
}

export function updateThankYouNote(id: string, changes: UpdateThankYouNote): Promise<ThankYouNote> {
  return sendRequest({ method: 'patch', url: `/thanks/${id}`, data: changes });
}

export function deleteThankYouNote(id: string): Promise<void> {
  return sendRequest({ method: 'delete', url: `/thanks/${id}` });
}

export function buildThankYouNoteWrite(
  body: ThankYouNoteWrite['body'],
  preview: ThankYouNoteWrite['preview'],
): ThankYouNoteWrite {
  return {
    id: body.id,
    kind: 'createThankYouNote',
    method: 'post',
    path: '/thanks',
    body,
    preview,
    title: `Thank-you to ${preview.toMember.fullName}`,
    // A self referral can itself still be in the outbox.
    dependsOnId: preview.referral?.id,
  };
}
