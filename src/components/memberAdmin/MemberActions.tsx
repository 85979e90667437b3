import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/Screen';
import { useRestoreAction, useRevokeAction } from '@/hooks/useMemberAdminActions';
import type { AdminMember } from '@/types/api';
import { isAllowed } from '@/utils/adminMembers';

export function RevokeButton({ member }: { member: AdminMember }): ReactNode {
  const { run, isRunning } = useRevokeAction(member);
  return (
    <Button
      variant="danger"
      size="small"
      icon="ban"
      label={member.hasSignedIn ? 'Revoke access' : 'Revoke invite'}
      isLoading={isRunning}
      onPress={run}
    />
  );
}

/** The main action of a member's page: restoring a revoked member, or renewing anyone else. */
export function MemberFooter({ member }: { member: AdminMember }): ReactNode {
  const navigation = useNavigation();
  const restoration = useRestoreAction(member);
  if (isAllowed(member, 'restore')) {
    return (
      <ScreenFooter>
        <Button icon="arrow-undo" label="Restore access" isLoading={restoration.isRunning} onPress={restoration.run} />
      </ScreenFooter>
    );
  }
  if (!isAllowed(member, 'renew')) return null;
  return (
    <ScreenFooter>
      <Button
        icon="refresh"
        label="Renew 12 months"
        variant={member.isExpiring || member.status === 'expired' ? 'primary' : 'secondary'}
        onPress={() => navigation.navigate('RenewMemberships', { members: [member] })}
      />
    </ScreenFooter>
  );
}
