import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { ESSENTIAL } from '@/config/queryPersister';
import { SEARCH_GC_TIME_MS } from '@/constants/timings';
import { getMemberOptions, getMemberProfile, searchMembers, updateMember } from '@/services/api/members';
import type {
  CurrentMember,
  Member,
  MemberOptions,
  MemberPage,
  MemberProfile,
  QueryOf,
  UpdateMember,
} from '@/types/api';
import type { QueryState } from '@/types/query';

import { useApiMutation, type ApiMutation } from './useApiMutation';
import { currentMemberKey, useCurrentMember } from './useCurrentMember';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useRecordQuery } from './useRecordQuery';

export type MemberFilter = Omit<QueryOf<'searchMembers'>, 'cursor'>;
/** A profile drawn from a cached list has only the fields of `Member`. */
export type CachedProfile = Member & Partial<MemberProfile>;

const memberKeys = {
  options: ['members', 'options'] as const,
  searches: ['members', 'search'] as const,
  search: (filter: MemberFilter) => [...memberKeys.searches, filter] as const,
  profile: (id: string) => ['members', 'profile', id] as const,
};

export const memberOptionsQuery = { queryKey: memberKeys.options, queryFn: getMemberOptions, meta: ESSENTIAL };

export function useMemberOptions(): UseQueryResult<MemberOptions> {
  return useQuery(memberOptionsQuery);
}

/** Each filter has its own query, so a slow earlier response cannot replace a later one. */
export function useMemberSearch(
  filter: MemberFilter,
  options: { enabled?: boolean; keepsPreviousData?: boolean },
): PagedQuery<MemberPage> {
  return usePagedQuery({
    queryKey: memberKeys.search(filter),
    fetchPage: (cursor) => searchMembers({ ...filter, cursor }),
    gcTime: SEARCH_GC_TIME_MS,
    ...options,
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

export function useUpdateProfile(): ApiMutation<Member, UpdateMember> {
  const queryClient = useQueryClient();
  const currentMember = useCurrentMember();
  return useApiMutation({
    mutationFn: (changes: UpdateMember) => updateMember(currentMember.id, changes),
    updateCache: (member) =>
      queryClient.setQueryData<CurrentMember>(currentMemberKey, {
        ...currentMember,
        ...member,
        isProfileComplete: true,
      }),
    successMessage: 'Profile saved',
  });
}
