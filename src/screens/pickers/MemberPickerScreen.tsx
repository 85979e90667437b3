import { useState, type ReactNode } from 'react';

import { MemberRow } from '@/components/directory/MemberRow';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { QueryList } from '@/components/ui/QueryList';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useIsOnline } from '@/hooks/useConnection';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import { usePickerMembers } from '@/hooks/usePickerMembers';
import { usePickerResult } from '@/hooks/usePickerResult';
import type { Member } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

const EMPTY_CHAPTER: EmptyStateProps = {
  icon: 'people',
  title: 'No one else in your chapter yet',
  message: 'Search above to find a member of another chapter.',
};

export function MemberPickerScreen({ route }: ScreenProps<'MemberPicker'>): ReactNode {
  const { title, expiredMessage, isChapterOnly = false, callbackId } = route.params;
  const selectMember = usePickerResult<Member>(callbackId);
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');
  const search = searchText.trim();
  const { recentMembers, query } = usePickerMembers(search, isChapterOnly);
  const { chapterId } = useCurrentMember();

  const renderMember = (member: Member) => (
    <MemberRow
      key={member.id}
      member={member}
      search={search}
      showsChapter={member.chapterId !== chapterId}
      disabledReason={member.status === 'expired' ? expiredMessage : undefined}
      onPress={() => selectMember(member)}
    />
  );
  const recentSection = recentMembers.length > 0 && (
    <>
      <SectionHeading>Recent</SectionHeading>
      <RowGroup>{recentMembers.map(renderMember)}</RowGroup>
      {Boolean(query.data?.length) && <SectionHeading>Your chapter</SectionHeading>}
    </>
  );
  const noMatch: EmptyStateProps = {
    icon: 'search',
    title: 'No one matches',
    message:
      isOnline || isChapterOnly
        ? 'Check the spelling, or try their business or speciality.'
        : 'Searching other chapters needs a connection.',
    action: { label: 'Show my chapter', onPress: () => setSearchText('') },
  };
  const empty = search === '' ? EMPTY_CHAPTER : noMatch;
  const placeholder = isOnline && !isChapterOnly ? 'Search all chapters' : 'Search your chapter';

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      controls={<SearchField placeholder={placeholder} value={searchText} onChange={setSearchText} />}
    >
      <QueryList
        // A search starts at the top of the list.
        key={search === '' ? 'roster' : 'matches'}
        isGrouped
        query={query}
        getKey={({ id }) => id}
        header={recentSection}
        renderItem={renderMember}
        empty={recentSection ? null : empty}
      />
    </Screen>
  );
}
