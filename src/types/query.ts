import type { QueryKey, QueryMeta } from '@tanstack/react-query';

/** A query's options, apart from its hook, so that it can also be prefetched. */
export interface QueryDefinition<Data> {
  queryKey: QueryKey;
  queryFn(): Promise<Data>;
  meta?: QueryMeta;
}

export interface PagedQueryDefinition<Response> extends Omit<QueryDefinition<Response>, 'queryFn'> {
  fetchPage(cursor: string | undefined): Promise<Response>;
}

/** The part of a query's result that decides what a screen shows. A TanStack Query result satisfies it. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  /** True while the query waits for a network. */
  isPaused: boolean;
  refetch(): Promise<unknown>;
}

export interface NextPage {
  /** True during any fetch of the list, a refetch included. */
  isFetching: boolean;
  hasFailed: boolean;
  load(): void;
}

export interface ListQuery<Item> extends QueryState<Item[]> {
  /** Set while the server has more items. */
  nextPage?: NextPage;
}
