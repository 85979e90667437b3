import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { QueryState } from '@/types/query';

import { QueryFallback } from './QueryFallback';
import { useScrollProps } from './useScrollProps';

/** The scrolling body of a screen. */
export function ScrollContent({ refetch, children }: PropsWithChildren<{ refetch?(): Promise<unknown> }>): ReactNode {
  return <ScrollView {...useScrollProps(SPACING.md, refetch)}>{children}</ScrollView>;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  children(data: Data): ReactNode;
}

/** A scrolling body that shows one query, with its loading, offline and error states and pull to refresh. */
export function QueryContent<Data>({ query, skeleton, children }: QueryContentProps<Data>): ReactNode {
  return (
    <ScrollContent refetch={query.refetch}>
      {query.data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : children(query.data)}
    </ScrollContent>
  );
}
