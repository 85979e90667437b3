import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { ROLE_LABELS } from '@/constants/members';
import type { CachedAdminMember } from '@/hooks/useAdminMembers';
import { useChapterPicker } from '@/hooks/useChapters';
import { useAssignRoleAction, useMoveAction } from '@/hooks/useMemberAdminActions';
import { useOptionSheet } from '@/hooks/usePickers';
import type { AssignableRole, MemberRole } from '@/types/api';
import type { Option } from '@/types/ui';
import { isAllowed, isOffice } from '@/utils/adminMembers';

export function RoleSection({ member }: { member: CachedAdminMember }): ReactNode {
  const navigation = useNavigation();
  const openOptionSheet = useOptionSheet();
  const openChapterPicker = useChapterPicker();
  const roleAssignment = useAssignRoleAction();
  const move = useMoveAction(member);
  const { assignableRoles = [] } = member;
  const canChangeRole = assignableRoles.length > 0;
  const roleLabel = ROLE_LABELS[member.role];

  function openRoleSheet(): void {
    const options = assignableRoles.map(toRoleOption);
    openOptionSheet({ title: 'Change role', subtitle: `${member.fullName} · now ${roleLabel}`, options }, (role) => {
      const assignment = assignableRoles.find((candidate) => candidate.role === role);
      if (assignment) roleAssignment.run(member, assignment);
    });
  }

  return (
    <>
      <SectionHeading>Role and chapter</SectionHeading>
      <RowGroup>
        <ListRow
          title={canChangeRole ? 'Change role' : roleLabel}
          subtitle={canChangeRole ? `${roleLabel} · ${member.chapterName}` : member.chapterName}
          leading={<IconDisc icon="shield-checkmark" tone="violet" />}
          onPress={canChangeRole ? openRoleSheet : undefined}
        />
        {canChangeRole && isOffice(member.role) && (
          <ListRow
            title="Hand over"
            subtitle={`Choose who takes over as ${roleLabel}`}
            leading={<IconDisc icon="swap-horizontal" />}
            onPress={() => navigation.navigate('TransferRole', { holder: member })}
          />
        )}
        {isAllowed(member, 'move') && (
          <ListRow
            title="Move to another chapter"
            subtitle="Their points move with them"
            leading={<IconDisc icon="business" tone="info" />}
            onPress={() => openChapterPicker('Move to', member.chapterId, move.run)}
          />
        )}
      </RowGroup>
    </>
  );
}

function toRoleOption({ role, holder }: AssignableRole): Option<MemberRole> {
  const option = { value: role, label: ROLE_LABELS[role] };
  if (role === 'member') return { ...option, description: 'No admin rights', icon: 'person', tone: 'neutral' };
  if (role === 'superAdmin') return { ...option, description: 'Manages every chapter', icon: 'globe', tone: 'violet' };
  return {
    ...option,
    description: holder ? `Hand over from ${holder.fullName}` : 'No one holds this office',
    icon: 'shield-checkmark',
  };
}
