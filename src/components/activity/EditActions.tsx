import { useNavigation } from '@react-navigation/native';
import { isPast } from 'date-fns/isPast';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useConfirmedAction } from '@/hooks/useAsyncAction';
import { useRunIfActive } from '@/hooks/useCurrentMember';
import { formatDate } from '@/utils/dates';

interface EditActionsProps {
  /** The record's name as members know it, such as "referral". */
  recordName: string;
  editableUntil: string;
  /** What deleting does, for the confirmation. */
  deleteConsequence: string;
  /** Set when the record can be edited but not deleted. */
  deleteBlockedReason?: string;
  onEdit(): void;
  deleteRecord(): Promise<unknown>;
}

/** The author's Edit and Delete buttons, or the reason why the record is locked. */
export function EditActions({
  recordName,
  editableUntil,
  deleteConsequence,
  deleteBlockedReason,
  onEdit,
  deleteRecord,
}: EditActionsProps): ReactNode {
  const navigation = useNavigation();
  const runIfActive = useRunIfActive();
  const deletion = useConfirmedAction(
    {
      title: `Delete this ${recordName}?`,
      message: deleteConsequence,
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    async () => {
      await deleteRecord();
      if (navigation.isFocused()) navigation.goBack();
    },
  );

  if (isPast(editableUntil)) {
    return (
      <Banner
        tone="neutral"
        icon="lock-closed-outline"
        message={`Locked: each ${recordName} can be edited or deleted for 7 days after it is logged.`}
      />
    );
  }
  return (
    <>
      <Row>
        <Button
          label="Edit"
          icon="create-outline"
          variant="secondary"
          size="small"
          fill
          onPress={() => runIfActive(onEdit)}
        />
        {!deleteBlockedReason && (
          <Button
            label="Delete"
            icon="trash-outline"
            variant="danger"
            size="small"
            fill
            isLoading={deletion.isRunning}
            onPress={() => runIfActive(deletion.run)}
          />
        )}
      </Row>
      <AppText variant="caption" color="textTertiary" align="center">
        {deleteBlockedReason ?? `You can change this until ${formatDate(editableUntil, 'd MMM, h:mm aaa')}.`}
      </AppText>
    </>
  );
}
