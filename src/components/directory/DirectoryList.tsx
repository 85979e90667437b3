import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryList } from '@/components/ui/QueryList';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useOpenLink } from '@/hooks/useOpenLink';
import type { Member } from '@/types/api';
import type { ListQuery } from '@/types/query';
import { buildCallUrl } from '@/utils/contactLinks';

import { MemberRow } from './MemberRow';

interface DirectoryListProps {
  query: ListQuery<Member>;
  label: string;
  showsChapter?: boolean;
  empty: EmptyStateProps;
}

export function DirectoryList({ query, label, showsChapter = false, empty }: DirectoryListProps): ReactNode {
  return (
    <QueryList
      isGrouped
      query={query}
      getKey={({ id }) => id}
      header={Boolean(query.data?.length) && <SectionLabel>{label}</SectionLabel>}
      renderItem={(member) => <DirectoryRow member={member} showsChapter={showsChapter} />}
      empty={empty}
    />
  );
}

function DirectoryRow({ member, showsChapter }: { member: Member; showsChapter: boolean }): ReactNode {
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const { id, fullName, phone, status } = member;
  return (
    <MemberRow
      member={member}
      showsChapter={showsChapter}
      onPress={() => navigation.navigate('Profile', { memberId: id })}
      control={
        phone !== null &&
        status === 'active' && (
          <IconButton
            icon="call-outline"
            variant="tinted"
            label={`Call ${fullName}`}
            onPress={() => openLink(buildCallUrl(phone))}
          />
        )
      }
    />
  );
}
