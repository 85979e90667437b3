import { PERSISTED } from '@/config/queryPersister';
import {
  buildThankYouNoteWrite,
  deleteThankYouNote,
  getThankYouNote,
  listThankYouNotes,
  updateThankYouNote,
  type ThankYouNoteWrite,
} from '@/services/api/thankYouNotes';
import type { Page, QueryOf, ThankYouNote, UpdateThankYouNote } from '@/types/api';
import type { WithOutboxEntry } from '@/types/outbox';
import type { ListQuery, PagedQueryDefinition, QueryState } from '@/types/query';
import { getOutboxRecordFields } from '@/utils/activity';
import { mergeOutboxRecords } from '@/utils/mergeOutboxRecords';
import { formatCount, getFirstName, joinDetails } from '@/utils/text';

import { type ApiMutation } from './useApiMutation';
import { useCurrentMember } from './useCurrentMember';
import { useOutboxEntries, useSubmitWrite } from './useOutbox';
import { usePagedQuery } from './usePagedQuery';
import { useDeleteRecord, useUpdateRecord } from './useRecordMutations';
import { useRecordQuery } from './useRecordQuery';

type ThankYouNoteFilter = Omit<QueryOf<'listThankYouNotes'>, 'cursor'>;
export type ListedThankYouNote = WithOutboxEntry<ThankYouNote>;

const noteKeys = {
  lists: ['thankYouNotes', 'list'] as const,
  list: (filter: ThankYouNoteFilter) => [...noteKeys.lists, filter] as const,
  detail: (id: string) => ['thankYouNotes', 'detail', id] as const,
};

export function getThankYouNotesQuery(filter: ThankYouNoteFilter): PagedQueryDefinition<Page<ThankYouNote>> {
  return {
    queryKey: noteKeys.list(filter),
    fetchPage: (cursor) => listThankYouNotes({ ...filter, cursor }),
    meta: PERSISTED,
  };
}

export function useThankYouNotes(filter: ThankYouNoteFilter): ListQuery<ListedThankYouNote> {
  const query = usePagedQuery(getThankYouNotesQuery(filter));
  const outboxNotes = useOutboxNotes();
  return { ...query, data: mergeOutboxRecords(filter.direction === 'given' ? outboxNotes : [], query.data) };
}

export function useThankYouNote(id: string): QueryState<ListedThankYouNote> {
  return useRecordQuery({
    id,
    queryKey: noteKeys.detail(id),
    listsKey: noteKeys.lists,
    fetchRecord: getThankYouNote,
    outboxRecords: useOutboxNotes(),
  });
}

export function useCreateThankYouNote(): (...args: Parameters<typeof buildThankYouNoteWrite>) => Promise<void> {
  const submitWrite = useSubmitWrite();
  return (body, preview) => submitWrite(buildThankYouNoteWrite(body, preview), getSavedMessage);
}

export function useUpdateThankYouNote(id: string): ApiMutation<ThankYouNote, UpdateThankYouNote> {
  return useUpdateRecord(noteKeys, (changes) => updateThankYouNote(id, changes), 'Thank-you updated');
}

export function useDeleteThankYouNote(id: string): ApiMutation {
  return useDeleteRecord(noteKeys, id, deleteThankYouNote, 'Thank-you deleted');
}

function getSavedMessage({ fromMemberId, toMember, points }: ThankYouNote): string {
  if (toMember.id === fromMemberId) return 'Closed business recorded';
  const pointsMessage = `${getFirstName(toMember.fullName)} earned ${formatCount(points, 'point')}`;
  return joinDetails('Thank-you sent', points > 0 && pointsMessage);
}

/** The notes that the outbox holds, in the shape that the server will give them. */
function useOutboxNotes(): ListedThankYouNote[] {
  const fromMember = useCurrentMember();
  return useOutboxEntries<ThankYouNoteWrite>('createThankYouNote').map((entry) => ({
    ...entry.body,
    ...getOutboxRecordFields(entry),
    fromMember,
    fromMemberId: fromMember.id,
    toMember: entry.preview.toMember,
    referralContactName: entry.preview.referral?.contactName ?? null,
    hasClosedReferral: false,
  }));
}
