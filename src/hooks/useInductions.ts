import { useQuery } from '@tanstack/react-query';

import { PERSISTED } from '@/config/queryPersister';
import {
  approveInduction,
  buildInductionWrite,
  deleteInduction,
  getInduction,
  listInductions,
  listPendingInductions,
  rejectInduction,
  updateInduction,
  type InductionWrite,
} from '@/services/api/inductions';
import type { CreateInduction, Induction, MemberSummary, Page, Period, UpdateInduction } from '@/types/api';
import type { WithOutboxEntry } from '@/types/outbox';
import type { ListQuery, PagedQueryDefinition, QueryState } from '@/types/query';
import { getOutboxRecordFields } from '@/utils/activity';
import { mergeOutboxRecords } from '@/utils/mergeOutboxRecords';
import { formatPointsGain, getFirstName, joinDetails } from '@/utils/text';

import { type ApiMutation } from './useApiMutation';
import { useCurrentMember } from './useCurrentMember';
import { useOutboxEntries, useSubmitWrite } from './useOutbox';
import { usePagedQuery } from './usePagedQuery';
import { useDeleteRecord, useUpdateRecord } from './useRecordMutations';
import { useRecordQuery } from './useRecordQuery';

export type ListedInduction = WithOutboxEntry<Induction>;

const inductionKeys = {
  lists: ['inductions', 'list'] as const,
  list: (period: Period | undefined) => [...inductionKeys.lists, { period }] as const,
  detail: (id: string) => ['inductions', 'detail', id] as const,
  pending: (chapterId: string) => ['inductions', 'pending', chapterId] as const,
};

export function getInductionsQuery(period?: Period): PagedQueryDefinition<Page<Induction>> {
  return {
    queryKey: inductionKeys.list(period),
    fetchPage: (cursor) => listInductions({ period, cursor }),
    meta: PERSISTED,
  };
}

export function useInductions(period?: Period): ListQuery<ListedInduction> {
  const query = usePagedQuery(getInductionsQuery(period));
  return { ...query, data: mergeOutboxRecords(useOutboxInductions(), query.data) };
}

export function useInduction(id: string): QueryState<ListedInduction> {
  return useRecordQuery({
    id,
    queryKey: inductionKeys.detail(id),
    listsKey: inductionKeys.lists,
    fetchRecord: getInduction,
    outboxRecords: useOutboxInductions(),
  });
}

/** The chapter's inductions that await approval, or none until they have loaded. For leaders. */
export function usePendingInductions(chapterId: string): Induction[] {
  const { data } = useQuery({
    queryKey: inductionKeys.pending(chapterId),
    queryFn: () => listPendingInductions(chapterId),
  });
  return data?.inductions ?? [];
}

export function useCreateInduction(): (body: CreateInduction, inductedBy: MemberSummary) => Promise<void> {
  const submitWrite = useSubmitWrite();
  return (body, inductedBy) =>
    submitWrite<Induction>(buildInductionWrite(body, inductedBy), ({ points, createdBy }) =>
      createdBy === inductedBy.id
        ? joinDetails('Induction logged', formatPointsGain(points))
        : `Induction logged for ${getFirstName(inductedBy.fullName)}`,
    );
}

export function useUpdateInduction(id: string): ApiMutation<Induction, UpdateInduction> {
  return useUpdateRecord(inductionKeys, (changes) => updateInduction(id, changes), 'Induction updated');
}

export function useApproveInduction(id: string): ApiMutation<Induction> {
  return useUpdateRecord(inductionKeys, () => approveInduction(id), 'Approved · invitation sent');
}

export function useRejectInduction(id: string): ApiMutation<Induction> {
  return useUpdateRecord(inductionKeys, () => rejectInduction(id), 'Induction rejected');
}

export function useDeleteInduction(id: string): ApiMutation {
  return useDeleteRecord(inductionKeys, id, deleteInduction, 'Induction deleted');
}

/** The inductions that the outbox holds. The server has yet to create their members, so those have no id. */
function useOutboxInductions(): ListedInduction[] {
  const author = useCurrentMember();
  return useOutboxEntries<InductionWrite>('createInduction').map((entry) => ({
    ...entry.body,
    ...entry.preview,
    ...getOutboxRecordFields(entry),
    chapterId: author.chapterId,
    createdBy: author.id,
    newMemberId: '',
    newMember: { id: '', fullName: entry.body.fullName, businessName: '', photoUrl: null },
    status: 'pendingApproval',
  }));
}
