import { keepPreviousData, useInfiniteQuery, type QueryKey, type QueryMeta } from '@tanstack/react-query';

import type { Page } from '@/types/api';
import type { ListQuery } from '@/types/query';

interface PagedQueryOptions<Response> {
  queryKey: QueryKey;
  fetchPage(cursor: string | undefined): Promise<Response>;
  meta?: QueryMeta;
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

/** Loads a list page by page. `data` holds the items of every loaded page. */
export function usePagedQuery<Response extends Page<unknown>>({
  fetchPage,
  keepsPreviousData,
  ...options
}: PagedQueryOptions<Response>): PagedQuery<Response> {
  const { data, error, isPaused, isFetching, hasNextPage, isFetchNextPageError, fetchNextPage, refetch } =
    useInfiniteQuery({
      ...options,
      queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
      placeholderData: keepsPreviousData ? keepPreviousData : undefined,
      initialPageParam: null as string | null,
      getNextPageParam: (lastPage) => lastPage.nextCursor,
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
