import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { UNEXPECTED_ERROR_MESSAGE } from '@/constants/messages';
import { useAsyncAction, useConfirmedAction } from '@/hooks/useAsyncAction';
import { useRunIfActive } from '@/hooks/useCurrentMember';
import { useOutbox, useSubmitWrite } from '@/hooks/useOutbox';
import { useOutboxEntryEditor } from '@/hooks/useOutboxEntryEditor';
import type { OutboxEntry } from '@/types/outbox';

/** The server's reason for refusing an entry, with Edit, Retry and Discard. */
export function FailedEntryActions({ entry }: { entry: OutboxEntry }): ReactNode {
  const outbox = useOutbox();
  const submitWrite = useSubmitWrite();
  const runIfActive = useRunIfActive(entry.kind === 'markAttendance' ? 'admin' : 'member');
  const openEditor = useOutboxEntryEditor(entry);
  const retry = useAsyncAction(() => submitWrite(entry, () => `Sent · ${entry.title}`));
  const discard = useConfirmedAction(
    {
      title: 'Discard this item?',
      message: `“${entry.title}” was never saved, and will be removed from your phone.`,
      confirmLabel: 'Discard',
      isDestructive: true,
    },
    () => outbox.discard(entry.id),
  );

  return (
    <>
      <Banner tone="danger" icon="alert-circle" message={entry.failure?.message ?? UNEXPECTED_ERROR_MESSAGE} />
      <Row>
        {openEditor && <Button label="Edit" size="small" fill onPress={() => runIfActive(openEditor)} />}
        <Button label="Retry" variant="secondary" size="small" fill onPress={() => runIfActive(retry.run)} />
        <Button label="Discard" variant="danger" size="small" fill onPress={discard.run} />
      </Row>
    </>
  );
}
