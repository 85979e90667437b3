import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useToday } from '@/hooks/useCurrentMember';
import type { AdminMember } from '@/types/api';
import { formatMembership, getStatusPill } from '@/utils/adminMembers';

interface AdminMemberRowProps {
  member: AdminMember;
  /** Set in selection mode, where a checkbox replaces the avatar. */
  isSelected?: boolean;
  onPress(): void;
  onLongPress?(): void;
}

export function AdminMemberRow({ member, isSelected, ...pressProps }: AdminMemberRowProps): ReactNode {
  const today = useToday();
  const isCheckbox = isSelected !== undefined;
  const checkbox = (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={28}
      color={isSelected ? 'primary' : 'inputBorder'}
    />
  );
  return (
    <ListRow
      {...pressProps}
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      title={member.fullName}
      subtitle={formatMembership(member, today)}
      leading={isCheckbox ? checkbox : <Avatar member={member} size={40} />}
      trailing={<Pill {...getStatusPill(member)} />}
    />
  );
}
