import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { useConfirmedAction } from '@/hooks/useAsyncAction';
import { useRunIfActive, useToday } from '@/hooks/useCurrentMember';
import { useCompleteDeletion } from '@/hooks/useDeletionRequests';
import type { DeletionRequest } from '@/types/api';
import { countDaysUntil, formatDate, formatDayDistance } from '@/utils/dates';

const URGENT_DAY_COUNT = 7;

export function DeletionRequestCard({ request }: { request: DeletionRequest }): ReactNode {
  const { id, member, requestedAt, dueOn, completionBlockedReason } = request;
  const today = useToday();
  const runIfActive = useRunIfActive('admin');
  const { mutateAsync: completeDeletion } = useCompleteDeletion();
  const completion = useConfirmedAction(
    {
      title: `Delete ${member.fullName}’s data?`,
      message: 'Their profile, sign-in and everything they wrote will be erased. This can’t be undone.',
      confirmLabel: 'Delete data',
      isDestructive: true,
    },
    () => completeDeletion(id),
  );

  return (
    <Card>
      <Row gap="md">
        <Avatar member={member} />
        <Column fill>
          <AppText variant="bodyStrong">{member.fullName}</AppText>
          <AppText
            variant="caption"
            color="textTertiary"
          >{`Asked ${formatDate(requestedAt, 'd MMM')} · due ${formatDate(dueOn)}`}</AppText>
        </Column>
      </Row>
      <Divider />
      <Row justify="space-between" wrap>
        <Pill
          label={`Due ${formatDayDistance(dueOn, today)}`}
          tone={countDaysUntil(dueOn, today) <= URGENT_DAY_COUNT ? 'danger' : 'warning'}
        />
        {completionBlockedReason ? (
          <AppText variant="caption" color="textTertiary">
            {completionBlockedReason}
          </AppText>
        ) : (
          <Button
            label="Delete data now"
            variant="danger"
            size="small"
            isLoading={completion.isRunning}
            onPress={() => runIfActive(completion.run)}
          />
        )}
      </Row>
    </Card>
  );
}
