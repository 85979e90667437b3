import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ConnectionError, getErrorMessage, hasStatus } from '@/services/api/errors';
import type { QueryState } from '@/types/query';

import { EmptyState } from './EmptyState';
import { SkeletonPulse } from './Skeleton';

/** What a query without data shows: the offline state, the error with Retry, or `skeleton`. */
export function QueryFallback({ query, skeleton }: { query: QueryState<unknown>; skeleton: ReactNode }): ReactNode {
  const retryAction = { label: 'Retry', onPress: () => void query.refetch() };
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="warning"
        title="You’re offline"
        message="Nothing is saved for this screen yet. It will load when you’re back online."
      />
    );
  }
  if (query.error instanceof ConnectionError) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="warning"
        title="Can’t reach Mandali"
        message="Check your connection and try again."
        action={retryAction}
      />
    );
  }
  if (hasStatus(query.error, 404)) return <NotFoundState title={getErrorMessage(query.error)} />;
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title="This didn’t load"
        message={getErrorMessage(query.error)}
        action={retryAction}
      />
    );
  }
  return <SkeletonPulse>{skeleton}</SkeletonPulse>;
}

function NotFoundState({ title }: { title: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={title}
      message="It may have been deleted since you last saw it."
      action={navigation.canGoBack() ? { label: 'Go back', onPress: () => navigation.goBack() } : undefined}
    />
  );
}
