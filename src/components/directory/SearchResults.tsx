import type { ReactNode } from 'react';

import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useIsOnline } from '@/hooks/useConnection';
import { useMemberSearch, type MemberFilter } from '@/hooks/useMembers';
import type { MemberPage } from '@/types/api';
import { formatCount } from '@/utils/text';

import { DirectoryList } from './DirectoryList';

interface SearchResultsProps {
  filter: MemberFilter;
  empty: EmptyStateProps;
  onShowChapter(): void;
}

function getResultLabel(page: MemberPage | undefined): string {
  if (page?.isApproximate) return 'Close matches';
  return page?.totalCount ? formatCount(page.totalCount, 'member') : 'All chapters';
}

export function SearchResults({ filter, empty, onShowChapter }: SearchResultsProps): ReactNode {
  const isOnline = useIsOnline();
  const query = useMemberSearch(filter, { keepsPreviousData: true });
  if (!isOnline) {
    return (
      <ScrollContent>
        <EmptyState
          icon="cloud-offline"
          tone="warning"
          title="Search needs a connection"
          message="Your chapter’s members are saved on your phone."
          action={{ label: 'Show my chapter', onPress: onShowChapter }}
        />
      </ScrollContent>
    );
  }
  return (
    <DirectoryList
      // A new search starts at the top of the list.
      key={`${filter.category}:${filter.search}`}
      query={query}
      label={getResultLabel(query.firstPage)}
      showsChapter={filter.scope === 'worldwide'}
      search={filter.search}
      empty={empty}
    />
  );
}
