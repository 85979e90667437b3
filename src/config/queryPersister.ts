import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { CACHE_WRITE_INTERVAL_MS } from '@/constants/timings';

/** Android's AsyncStorage reads at most about 2 MB an entry, and an Indian script takes three bytes a character. */
const MAX_CACHE_CHARACTERS = 600_000;
const MAX_PERSISTED_PAGES = 4;

/** Set as a query's `meta` to keep its data on the phone for offline use. */
export const PERSISTED = { isPersisted: true };

/**
 * The `meta` of a query without which nothing can be logged offline. It is the last to be dropped for size, and it
 * survives an app update, so a release must accept the response that an earlier release stored.
 */
export const ESSENTIAL = { ...PERSISTED, isEssential: true };

type DehydratedQuery = DehydratedState['queries'][number];

const getCacheKey = (memberId: string): string => `mandali.cache.${memberId}`;

const isEssential = ({ meta }: DehydratedQuery): boolean => meta?.isEssential === true;

/** The one storage adapter that may write. A throttled write can come after its cache has been cleared. */
let activeStorage: object | undefined;

interface CachePersistence {
  options: Omit<PersistQueryClientOptions, 'queryClient'>;
  /** Allows writes until the returned function or `clearPersistedCache` is called. */
  start(): () => void;
}

export function createCachePersistence(memberId: string): CachePersistence {
  const appVersion = Constants.expoConfig?.version ?? '';
  const storage = {
    getItem: (key: string) => AsyncStorage.getItem(key),
    removeItem: (key: string) => AsyncStorage.removeItem(key),
    setItem: async (key: string, value: string) => {
      if (activeStorage === storage) await AsyncStorage.setItem(key, value);
    },
  };
  const options: CachePersistence['options'] = {
    persister: createAsyncStoragePersister({
      storage,
      key: getCacheKey(memberId),
      throttleTime: CACHE_WRITE_INTERVAL_MS,
      serialize: serializeCache,
      deserialize: (json) => deserializeCache(json, appVersion),
    }),
    maxAge: Infinity,
    buster: appVersion,
    // The default keeps only successful queries, which would drop a list from disk after a failed refetch.
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.isPersisted === true && state.data !== undefined,
    },
  };

  function start(): () => void {
    activeStorage = storage;
    return () => {
      activeStorage = undefined;
    };
  }

  return { options, start };
}

export function clearPersistedCache(memberId: string): Promise<void> {
  activeStorage = undefined;
  return AsyncStorage.removeItem(getCacheKey(memberId));
}

/** Serialises the queries that fit in MAX_CACHE_CHARACTERS: the essential ones, then the most recently fetched. */
export function serializeCache(client: PersistedClient): string {
  const candidates = client.clientState.queries.map(trimQuery).sort(comparePriority);
  const queries: DehydratedQuery[] = [];
  let remainingCharacters = MAX_CACHE_CHARACTERS;
  for (const query of candidates) {
    const { length } = JSON.stringify(query);
    if (length > remainingCharacters) continue;
    remainingCharacters -= length;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Keeps only the essential queries of a cache that another release wrote, whose response shapes may differ. */
function deserializeCache(json: string, appVersion: string): PersistedClient {
  const client = JSON.parse(json) as PersistedClient;
  if (client.buster === appVersion) return client;
  const queries = client.clientState.queries.filter(isEssential);
  return { ...client, buster: appVersion, clientState: { queries, mutations: [] } };
}

function comparePriority(first: DehydratedQuery, second: DehydratedQuery): number {
  if (isEssential(first) !== isEssential(second)) return isEssential(first) ? -1 : 1;
  return second.state.dataUpdatedAt - first.state.dataUpdatedAt;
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
