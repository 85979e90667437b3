import { PERSISTED } from '@/config/queryPersister';
import { SEARCH_GC_TIME_MS } from '@/constants/timings';
import { getAdminMember, listAdminMembers, listMemberHistory } from '@/services/api/memberAdmin';
import type { AdminMember, AdminMemberDetail, AdminMemberPage, AuditEvent, QueryOf } from '@/types/api';
import type { ListQuery, QueryState } from '@/types/query';
import { containsSearch } from '@/utils/search';

import { useIsOnline } from './useConnection';
import { useDebouncedValue } from './useDebouncedValue';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useRecordQuery } from './useRecordQuery';

export type AdminMemberQuery = Omit<QueryOf<'listAdminMembers'>, 'cursor'>;
/** A member drawn from a cached list has only the fields of `AdminMember`. */
export type CachedAdminMember = AdminMember & Partial<AdminMemberDetail>;

const adminMemberKeys = {
  lists: ['adminMembers', 'list'] as const,
  list: (query: AdminMemberQuery) => [...adminMemberKeys.lists, query] as const,
  detail: (id: string) => ['adminMembers', 'detail', id] as const,
  history: (id: string) => ['adminMembers', 'history', id] as const,
};

/** Offline, `search` narrows the list that is saved on the phone. */
export function useAdminMembers({ search = '', ...scope }: AdminMemberQuery): PagedQuery<AdminMemberPage> {
  const isOnline = useIsOnline();
  const debouncedSearch = useDebouncedValue(search.trim());
  const params = { ...scope, search: isOnline ? debouncedSearch : '' };
  const query = usePagedQuery({
    queryKey: adminMemberKeys.list(params),
    fetchPage: (cursor) => listAdminMembers({ ...params, cursor }),
    ...(params.search ? { keepsPreviousData: true, gcTime: SEARCH_GC_TIME_MS } : { meta: PERSISTED }),
  });
  if (isOnline) return query;

  const data = query.data?.filter(({ fullName, businessName, speciality, email, phone }) =>
    containsSearch(search, [fullName, businessName, speciality, email, phone]),
  );
  return { ...query, data };
}

export function useAdminMember(id: string): QueryState<CachedAdminMember> {
  return useRecordQuery<CachedAdminMember>({
    id,
    queryKey: adminMemberKeys.detail(id),
    listsKey: adminMemberKeys.lists,
    fetchRecord: getAdminMember,
  });
}

export function useMemberHistory(id: string): ListQuery<AuditEvent> {
  return usePagedQuery({ queryKey: adminMemberKeys.history(id), fetchPage: (cursor) => listMemberHistory(id, cursor) });
}
