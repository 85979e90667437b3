import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { PERSISTED } from '@/config/queryPersister';
import { getMemberOptions } from '@/services/api/members';
import type { MemberOptions } from '@/types/api';

const memberKeys = {
  options: ['members', 'options'] as const,
};

export function useMemberOptions(): UseQueryResult<MemberOptions> {
  return useQuery({ queryKey: memberKeys.options, queryFn: getMemberOptions, meta: PERSISTED });
}
