import { useState, type ReactNode } from 'react';

import { AdminMemberRow } from '@/components/memberAdmin/AdminMemberRow';
import { Banner } from '@/components/ui/Banner';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { ROLE_LABELS } from '@/constants/members';
import { useAdminMembers } from '@/hooks/useAdminMembers';
import { useAssignRoleAction } from '@/hooks/useMemberAdminActions';
import type { ScreenProps } from '@/types/navigation';
import { isAllowed } from '@/utils/adminMembers';

export function TransferRoleScreen({ route, navigation }: ScreenProps<'TransferRole'>): ReactNode {
  const { holder } = route.params;
  const [search, setSearch] = useState('');
  const query = useAdminMembers({ chapterId: holder.chapterId, filter: 'all', search });
  // An expired successor could do no admin work.
  const candidates = query.data?.filter(
    (member) => member.id !== holder.id && member.status !== 'expired' && isAllowed(member, 'assignOffice'),
  );
  const assignment = useAssignRoleAction(() => {
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Screen
      header={<ScreenHeader title="Hand over" />}
      controls={
        <>
          <Banner
            icon="swap-horizontal"
            message={`Who takes over as ${ROLE_LABELS[holder.role]} from ${holder.fullName}?`}
          />
          <SearchField placeholder="Search members" value={search} onChange={setSearch} />
        </>
      }
    >
      <QueryList
        isGrouped
        query={{ ...query, data: candidates }}
        getKey={({ id }) => id}
        renderItem={(member) => (
          <AdminMemberRow member={member} onPress={() => assignment.run(member, { role: holder.role, holder })} />
        )}
        empty={{
          icon: 'search',
          title: 'No one to hand over to',
          message: 'Check the spelling, or invite the successor to the chapter first.',
        }}
      />
    </Screen>
  );
}
