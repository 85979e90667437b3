import { useQuery, type QueryFunctionContext, type UseQueryResult } from '@tanstack/react-query';

import { PERSISTED } from '@/config/queryPersister';
import { getHome } from '@/services/api/home';
import type { CurrentMember, Home } from '@/types/api';

import { currentMemberKey } from './useCurrentMember';

/** Keeps the bell's count current without push. It runs only while the app is in the foreground. */
const POLL_INTERVAL_MS = 60_000;

export const homeKey = ['home'] as const;

export function useHome(): UseQueryResult<Home> {
  return useQuery({ queryKey: homeKey, queryFn: fetchHome, meta: PERSISTED, refetchInterval: POLL_INTERVAL_MS });
}

/** Also reloads the signed-in member after a renewal, so that refreshing Home lifts the expiry block. */
async function fetchHome({ client }: QueryFunctionContext): Promise<Home> {
  const home = await getHome();
  if (home.membershipExpiry !== client.getQueryData<CurrentMember>(currentMemberKey)?.membershipExpiry) {
    void client.invalidateQueries({ queryKey: currentMemberKey });
  }
  return home;
}
