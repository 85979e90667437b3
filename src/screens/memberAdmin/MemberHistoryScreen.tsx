import type { ReactNode } from 'react';

import { AuditEventRow } from '@/components/memberAdmin/AuditEventRow';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAdminMember, useMemberHistory } from '@/hooks/useAdminMembers';
import type { ScreenProps } from '@/types/navigation';

export function MemberHistoryScreen({ route }: ScreenProps<'MemberHistory'>): ReactNode {
  const query = useMemberHistory(route.params.memberId);
  const { data: member } = useAdminMember(route.params.memberId);
  return (
    <Screen header={<ScreenHeader title="History" subtitle={member?.fullName} />}>
      <QueryList
        isGrouped
        query={query}
        getKey={({ id }) => String(id)}
        renderItem={(event) => <AuditEventRow event={event} />}
        empty={{ icon: 'time', title: 'No changes yet', message: 'Renewals and edits will show here.' }}
      />
    </Screen>
  );
}
