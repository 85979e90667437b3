import { useQuery, type QueryFunctionContext, type UseQueryResult } from '@tanstack/react-query';

import { PERSISTED } from '@/config/queryPersister';
import { POLL_INTERVAL_MS } from '@/constants/timings';
import { getHome } from '@/services/api/home';
import type { CurrentMember, Home } from '@/types/api';

import { currentMemberKey } from './useCurrentMember';

export const homeKey = ['home'] as const;

export function useHome(): UseQueryResult<Home> {
  return useQuery({ queryKey: homeKey, queryFn: fetchHome, meta: PERSISTED, refetchInterval: POLL_INTERVAL_MS });
}

/** Home is the only tab that polls, so it also refreshes what its answer shows to be out of date. */
async function fetchHome({ client }: QueryFunctionContext): Promise<Home> {
  const previous = client.getQueryState<Home>(homeKey);
  const home = await getHome();
  if (home.membershipExpiry !== client.getQueryData<CurrentMember>(currentMemberKey)?.membershipExpiry) {
    void client.invalidateQueries({ queryKey: currentMemberKey });
  }
  // When Home was invalidated, the other queries were too.
  if (previous?.data && !previous.isInvalidated && hasNewActivity(previous.data, home)) {
    void client.invalidateQueries({
      predicate: ({ queryKey: [name] }) => name !== homeKey[0] && name !== currentMemberKey[0],
    });
  }
  return home;
}

function hasNewActivity(previous: Home, current: Home): boolean {
  return (
    current.unreadNotificationCount > previous.unreadNotificationCount ||
    current.standing.lifetimePoints !== previous.standing.lifetimePoints ||
    current.standing.rank !== previous.standing.rank
  );
}
