import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryList } from '@/components/ui/QueryList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import { useOpenLink } from '@/hooks/useOpenLink';
import type { Member } from '@/types/api';
import type { ListQuery } from '@/types/query';
import { buildCallUrl } from '@/utils/contactLinks';

import { MemberRow, type MemberRowProps } from './MemberRow';

type RowOptions = Pick<MemberRowProps, 'showsChapter' | 'search'>;

interface DirectoryListProps extends RowOptions {
  query: ListQuery<Member>;
  label: string;
  empty: EmptyStateProps;
}

export function DirectoryList({ query, label, empty, ...rowOptions }: DirectoryListProps): ReactNode {
  return (
    <QueryList
      isGrouped
      query={query}
      getKey={({ id }) => id}
      header={Boolean(query.data?.length) && <SectionHeading>{label}</SectionHeading>}
      renderItem={(member) => <DirectoryRow {...rowOptions} member={member} />}
      empty={empty}
    />
  );
}

function DirectoryRow({ member, ...rowOptions }: RowOptions & { member: Member }): ReactNode {
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const { id, fullName, phone, status } = member;
  const isCallable = id !== useCurrentMember().id && status === 'active' && phone !== null;
  return (
    <MemberRow
      {...rowOptions}
      member={member}
      onPress={() => navigation.navigate('Profile', { memberId: id })}
      control={
        isCallable && (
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
