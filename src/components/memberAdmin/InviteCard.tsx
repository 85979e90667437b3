import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Column, Row } from '@/components/ui/Layout';
import { useToday } from '@/hooks/useCurrentMember';
import { useResendInvitationAction } from '@/hooks/useMemberAdminActions';
import type { AdminMember } from '@/types/api';
import { formatInvitation, isAllowed } from '@/utils/adminMembers';
import { getFirstName } from '@/utils/text';

export function InviteCard({ member, onEdit }: { member: AdminMember; onEdit(): void }): ReactNode {
  const today = useToday();
  const invitation = useResendInvitationAction(member);
  return (
    <Card>
      <Row gap="md">
        <IconDisc icon="mail" tone="info" />
        <Column fill>
          <AppText variant="bodyStrong">{formatInvitation(member, today)}</AppText>
          <AppText variant="caption" color="textTertiary">
            {`${getFirstName(member.fullName)} hasn’t signed in yet`}
          </AppText>
        </Column>
      </Row>
      <AppText variant="captionStrong" color="textSecondary" selectable>
        {member.email}
      </AppText>
      <Row>
        <Button
          fill
          size="small"
          label={member.invitedAt ? 'Send again' : 'Send invitation'}
          isLoading={invitation.isRunning}
          onPress={invitation.run}
        />
        {isAllowed(member, 'changeEmail') && (
          <Button fill size="small" variant="secondary" label="Correct email" onPress={onEdit} />
        )}
      </Row>
    </Card>
  );
}
