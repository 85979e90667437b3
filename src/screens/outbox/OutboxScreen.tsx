import type { ReactNode } from 'react';

import { FailedEntryActions } from '@/components/outbox/FailedEntryActions';
import { OutboxPill } from '@/components/outbox/OutboxPill';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Column, Row } from '@/components/ui/Layout';
import { QueryList } from '@/components/ui/QueryList';
import { Screen, ScreenFooter } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { OUTBOX_ICONS } from '@/constants/activity';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsOnline } from '@/hooks/useConnection';
import { useToday } from '@/hooks/useCurrentMember';
import { useOutbox, useUnsentEntries } from '@/hooks/useOutbox';
import { findNextEntry } from '@/services/outbox/queue';
import type { ScreenProps } from '@/types/navigation';
import type { OutboxEntry } from '@/types/outbox';
import { formatTimestamp } from '@/utils/dates';

export function OutboxScreen({ navigation }: ScreenProps<'Outbox'>): ReactNode {
  const { replay } = useOutbox();
  const entries = useUnsentEntries();
  const isOnline = useIsOnline();
  const sendNow = useAsyncAction(replay);
  const explanation = (
    <AppText color="textSecondary">
      These are saved on your phone. Pending items send by themselves, and then earn their points.
    </AppText>
  );

  return (
    <Screen header={<ScreenHeader title="Outbox" />} hasConnectionBanner={false}>
      <QueryList
        query={{ data: entries, error: null, isPaused: false, refetch: replay }}
        getKey={({ id }) => id}
        renderItem={(entry) => (
          <OutboxEntryCard entry={entry} dependency={entries.find(({ id }) => id === entry.dependsOnId)} />
        )}
        header={entries.length > 0 && explanation}
        empty={{
          icon: 'cloud-done',
          title: 'Everything is sent',
          message: 'What you log without a signal waits here until you’re back online.',
          action: { label: 'Done', onPress: navigation.goBack },
        }}
      />
      {findNextEntry(entries) && (
        <ScreenFooter>
          <Button
            label={isOnline ? 'Send now' : 'Waiting for a connection'}
            icon={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
            isDisabled={!isOnline}
            isLoading={sendNow.isRunning}
            onPress={sendNow.run}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

function OutboxEntryCard({
  entry,
  dependency,
}: {
  entry: OutboxEntry;
  dependency: OutboxEntry | undefined;
}): ReactNode {
  const today = useToday();
  return (
    <Card>
      <Row gap="md">
        <IconDisc {...OUTBOX_ICONS[entry.kind]} />
        <Column fill>
          <AppText variant="bodyStrong">{entry.title}</AppText>
          <AppText variant="caption" color="textTertiary">
            {dependency ? `Sends after “${dependency.title}”` : formatTimestamp(entry.savedAt, today)}
          </AppText>
        </Column>
        <OutboxPill entry={entry} />
      </Row>
      {entry.status === 'failed' && <FailedEntryActions entry={entry} />}
    </Card>
  );
}
