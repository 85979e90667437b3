import { useState, type ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { MEMBER_STATUS_PILLS } from '@/constants/members';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import { useMemberOptions } from '@/hooks/useMembers';
import { usePickerResult } from '@/hooks/usePickerResult';
import type { Member } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { joinDetails, matchesSearch } from '@/utils/text';

export function MemberPickerScreen({ route }: ScreenProps<'MemberPicker'>): ReactNode {
  const { title, expiredMessage, isChapterOnly, callbackId } = route.params;
  const selectMember = usePickerResult<Member>(callbackId);
  const currentMember = useCurrentMember();
  const { data: options, error, isPaused, refetch } = useMemberOptions();
  const [search, setSearch] = useState('');
  const members = options?.chapter.filter(
    ({ id, fullName, businessName, speciality }) =>
      (isChapterOnly || id !== currentMember.id) && matchesSearch(search, [fullName, businessName, speciality]),
  );

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      controls={<SearchField placeholder="Name, business or speciality" value={search} onChange={setSearch} />}
    >
      <QueryList
        isGrouped
        query={{ data: members, error, isPaused, refetch }}
        getKey={({ id }) => id}
        renderItem={(member) => {
          const blockedMessage = member.status === 'expired' ? expiredMessage : undefined;
          return (
            <ListRow
              title={member.fullName}
              subtitle={blockedMessage ?? joinDetails(member.businessName, member.speciality)}
              leading={<Avatar member={member} />}
              trailing={member.status === 'active' ? null : <Pill {...MEMBER_STATUS_PILLS[member.status]} />}
              onPress={blockedMessage ? undefined : () => selectMember(member)}
            />
          );
        }}
        empty={{
          icon: 'search',
          title: 'No one matches',
          message: 'Check the spelling, or try their business or speciality.',
        }}
      />
    </Screen>
  );
}
