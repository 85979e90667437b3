import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import type { Page } from '@/types/api';
import type { ListQuery, PagedQueryDefinition } from '@/types/query';

interface PagedQueryOptions<Response> extends PagedQueryDefinition<Response> {
  enabled?: boolean;
  gcTime?: number;
  staleTime?: number;
  refetchInterval?: number;
  /** Shows the previous key's items until the new key's arrive, for search as you type. */
  keepsPreviousData?: boolean;
}

export interface PagedQuery<Response extends Page<unknown>> extends ListQuery<Response['items'][number]> {
  /** For a response that carries more than its items. */
  firstPage: Response | undefined;
}

function getPagingOptions<Response extends Page<unknown>>(fetchPage: PagedQueryDefinition<Response>['fetchPage']) {
  return {
    queryFn: ({ pageParam }: { pageParam: string | null }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage: Response) => lastPage.nextCursor,
  };
}

/** Loads a list page by page. `data` holds the items of every loaded page. */
export function usePagedQuery<Response extends Page<unknown>>({
  fetchPage,
  keepsPreviousData,
  ...options
}: PagedQueryOptions<Response>): PagedQuery<Response> {
  const { data, error, isPaused, isFetching, hasNextPage, isFetchNextPageError, fetchNextPage, refetch } =
    useInfiniteQuery({
      ...options,
      ...getPagingOptions(fetchPage),
      placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    });
  return {
    data: data?.pages.flatMap((page) => page.items),
    firstPage: data?.pages[0],
    error,
    isPaused,
    refetch,
    nextPage: hasNextPage
      ? { isFetching, hasFailed: isFetchNextPageError, load: () => void fetchNextPage({ cancelRefetch: false }) }
      : undefined,
  };
}

/** Fetches a list into the cache, unless the cached one is newer than `staleTime`. */
export function fetchPagedQuery(
  queryClient: QueryClient,
  { fetchPage, ...options }: PagedQueryDefinition<Page<unknown>> & { staleTime: number },
): Promise<unknown> {
  return queryClient.infiniteQuery({ ...options, ...getPagingOptions(fetchPage) });
}

/** Applies `updateItems` to each page of every cached list whose key starts with `queryKey`. */
export function updateCachedItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[]) => Item[],
): void {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey },
    (list) => list && { ...list, pages: list.pages.map((page) => ({ ...page, items: updateItems(page.items) })) },
  );
}
