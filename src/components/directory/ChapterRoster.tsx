import type { ReactNode } from 'react';

import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { useMemberOptions } from '@/hooks/useMembers';
import type { MemberCategory } from '@/types/api';
import { formatCount } from '@/utils/text';

import { DirectoryList } from './DirectoryList';

/** The member's whole chapter, from the roster that is kept on the phone. */
export function ChapterRoster({ category, empty }: { category?: MemberCategory; empty: EmptyStateProps }): ReactNode {
  const { data, error, isPaused, refetch } = useMemberOptions();
  const members = data?.chapter.filter((member) => !category || member.category === category);
  return (
    <DirectoryList
      query={{ data: members, error, isPaused, refetch }}
      label={formatCount(members?.length ?? 0, 'member')}
      empty={empty}
    />
  );
}
