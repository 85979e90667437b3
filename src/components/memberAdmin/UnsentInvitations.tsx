import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useUnsentInvitationsAction } from '@/hooks/useMemberAdminActions';
import { formatCount } from '@/utils/text';

/** Offers to email everyone who was imported or added without an invitation. */
export function UnsentInvitations({ chapterId, memberCount }: { chapterId: string; memberCount: number }): ReactNode {
  const { run, isRunning } = useUnsentInvitationsAction(chapterId, memberCount);
  const invitations = formatCount(memberCount, 'invitation');
  return (
    <RowGroup>
      <ListRow
        title={invitations}
        subtitle="Not sent yet"
        leading={<IconDisc icon="mail" tone="info" />}
        control={
          <Button
            size="small"
            label="Send"
            accessibilityLabel={`Send ${invitations}`}
            isLoading={isRunning}
            onPress={run}
          />
        }
      />
    </RowGroup>
  );
}
