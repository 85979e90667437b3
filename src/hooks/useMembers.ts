import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { PERSISTED } from '@/config/queryPersister';
import { getMemberOptions, getMemberProfile, searchMembers } from '@/services/api/members';
import type { Member, MemberOptions, MemberPage, MemberProfile, QueryOf } from '@/types/api';
import type { QueryState } from '@/types/query';

import { useCurrentMember } from './useCurrentMember';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useRecordQuery } from './useRecordQuery';

export type MemberFilter = Omit<QueryOf<'searchMembers'>, 'cursor'>;
/** A profile drawn from a cached list has only the fields of `Member`. */
export type CachedProfile = Member & Partial<MemberProfile>;

const SEARCH_GC_TIME_MS = 60_000;

const memberKeys = {
  options: ['members', 'options'] as const,
  searches: ['members', 'search'] as const,
  search: (filter: MemberFilter) => [...memberKeys.searches, filter] as const,
  profile: (id: string) => ['members', 'profile', id] as const,
};

export function useMemberOptions(): UseQueryResult<MemberOptions> {
  return useQuery({ queryKey: memberKeys.options, queryFn: getMemberOptions, meta: PERSISTED });
}

/** Each filter has its own query, so a slow earlier response cannot replace a later one. */
export function useMemberSearch(filter: MemberFilter, enabled = true): PagedQuery<MemberPage> {
  return usePagedQuery({
    queryKey: memberKeys.search(filter),
    fetchPage: (cursor) => searchMembers({ ...filter, cursor }),
    gcTime: SEARCH_GC_TIME_MS,
    enabled,
  });
}

export function useMemberProfile(id: string): QueryState<CachedProfile> {
  const currentMember = useCurrentMember();
  const { chapter = [], recent = [] } = useMemberOptions().data ?? {};
  const query = useRecordQuery<CachedProfile>({
    id,
    queryKey: memberKeys.profile(id),
    listsKey: memberKeys.searches,
    fetchRecord: getMemberProfile,
  });
  if (id === currentMember.id) return { ...query, data: { ...query.data, ...currentMember } };
  return { ...query, data: query.data ?? [...chapter, ...recent].find((member) => member.id === id) };
}
