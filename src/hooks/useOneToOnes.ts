import { PERSISTED } from '@/config/queryPersister';
import {
  buildOneToOneWrite,
  deleteOneToOne,
  getOneToOne,
  listOneToOnes,
  updateOneToOne,
  type OneToOneWrite,
} from '@/services/api/oneToOnes';
import type { CreateOneToOne, MemberSummary, OneToOne, Page, Period, UpdateOneToOne } from '@/types/api';
import type { WithOutboxEntry } from '@/types/outbox';
import type { ListQuery, PagedQueryDefinition, QueryState } from '@/types/query';
import { getOutboxRecordFields } from '@/utils/activity';
import { mergeOutboxRecords } from '@/utils/mergeOutboxRecords';
import { formatPointsGain, joinDetails } from '@/utils/text';

import { type ApiMutation } from './useApiMutation';
import { useCurrentMember } from './useCurrentMember';
import { useOutboxEntries, useSubmitWrite } from './useOutbox';
import { usePagedQuery } from './usePagedQuery';
import { useDeleteRecord, useUpdateRecord } from './useRecordMutations';
import { useRecordQuery } from './useRecordQuery';

export type ListedOneToOne = WithOutboxEntry<OneToOne>;

const oneToOneKeys = {
  lists: ['oneToOnes', 'list'] as const,
  list: (period?: Period) => [...oneToOneKeys.lists, { period }] as const,
  detail: (id: string) => ['oneToOnes', 'detail', id] as const,
};

export function getOneToOnesQuery(period?: Period): PagedQueryDefinition<Page<OneToOne>> {
  return {
    queryKey: oneToOneKeys.list(period),
    fetchPage: (cursor) => listOneToOnes({ period, cursor }),
    meta: PERSISTED,
  };
}

export function useOneToOnes(period?: Period): ListQuery<ListedOneToOne> {
  const query = usePagedQuery(getOneToOnesQuery(period));
  return { ...query, data: mergeOutboxRecords(useOutboxOneToOnes(), query.data) };
}

export function useOneToOne(id: string): QueryState<ListedOneToOne> {
  return useRecordQuery({
    id,
    queryKey: oneToOneKeys.detail(id),
    listsKey: oneToOneKeys.lists,
    fetchRecord: getOneToOne,
    outboxRecords: useOutboxOneToOnes(),
  });
}

export function useCreateOneToOne(): (body: CreateOneToOne, withMember: MemberSummary) => Promise<void> {
  const submitWrite = useSubmitWrite();
  return (body, withMember) =>
    submitWrite<OneToOne>(buildOneToOneWrite(body, withMember), ({ points }) =>
      joinDetails('1-to-1 logged', formatPointsGain(points)),
    );
}

export function useUpdateOneToOne(id: string): ApiMutation<OneToOne, UpdateOneToOne> {
  return useUpdateRecord(oneToOneKeys, (changes) => updateOneToOne(id, changes), '1-to-1 updated');
}

export function useDeleteOneToOne(id: string): ApiMutation {
  return useDeleteRecord(oneToOneKeys, id, deleteOneToOne, '1-to-1 deleted');
}

/** The 1-to-1s that the outbox holds, in the shape that the server will give them. */
function useOutboxOneToOnes(): ListedOneToOne[] {
  const fromMember = useCurrentMember();
  return useOutboxEntries<OneToOneWrite>('createOneToOne').map((entry) => ({
    ...entry.body,
    ...getOutboxRecordFields(entry),
    fromMember,
    fromMemberId: fromMember.id,
    withMember: entry.preview.withMember,
  }));
}
