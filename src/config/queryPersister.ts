import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

/** Android's AsyncStorage reads at most about 2 MB an entry, and an Indian script takes three bytes a character. */
const MAX_CACHE_CHARACTERS = 600_000;
const MAX_PERSISTED_PAGES = 4;

/** Set as a query's `meta` to keep its data on the phone for offline use. */
export const PERSISTED = { isPersisted: true };

type DehydratedQuery = DehydratedState['queries'][number];

const getCacheKey = (memberId: string): string => `mandali.cache.${memberId}`;

/** `isActive` stops a throttled write from restoring the cache after sign-out or a crash has cleared it. */
export function createPersistOptions(
  memberId: string,
  isActive: () => boolean,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  const storage = {
    getItem: (key: string) => AsyncStorage.getItem(key),
    removeItem: (key: string) => AsyncStorage.removeItem(key),
    setItem: async (key: string, value: string) => {
      if (isActive()) await AsyncStorage.setItem(key, value);
    },
  };
  return {
    persister: createAsyncStoragePersister({ storage, key: getCacheKey(memberId), serialize: serializeCache }),
    maxAge: Infinity,
    // Another release may expect other response shapes.
    buster: Constants.expoConfig?.version,
    // The default keeps only successful queries, which would drop a list from disk after a failed refetch.
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.isPersisted === true && state.data !== undefined,
    },
  };
}

export function clearPersistedCache(memberId: string): Promise<void> {
  return AsyncStorage.removeItem(getCacheKey(memberId));
}

/** Serialises the most recently fetched queries that fit in MAX_CACHE_CHARACTERS. */
export function serializeCache(client: PersistedClient): string {
  const newestFirst = client.clientState.queries
    .map(trimQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  const queries: DehydratedQuery[] = [];
  let remainingCharacters = MAX_CACHE_CHARACTERS;
  for (const query of newestFirst) {
    const { length } = JSON.stringify(query);
    if (length > remainingCharacters) continue;
    remainingCharacters -= length;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Drops a query's last error and its later pages. */
function trimQuery(query: DehydratedQuery): DehydratedQuery {
  const { data } = query.state;
  const trimmedData = isInfiniteData(data)
    ? { pages: data.pages.slice(0, MAX_PERSISTED_PAGES), pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGES) }
    : data;
  return {
    ...query,
    state: { ...query.state, data: trimmedData, status: 'success', error: null, fetchFailureReason: null },
  };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}
