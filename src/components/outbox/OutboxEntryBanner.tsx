import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { OutboxEntry } from '@/types/outbox';
import { joinDetails } from '@/utils/text';

/** Tells a detail screen's reader that the record, or a change to it, has not reached the server. */
export function OutboxEntryBanner({ entry }: { entry: OutboxEntry | undefined }): ReactNode {
  const navigation = useNavigation();
  const openOutbox = () => navigation.navigate('Outbox');
  if (entry?.status === 'pending') {
    return <Banner tone="warning" icon="time" message="Pending · it will send by itself" onPress={openOutbox} />;
  }
  if (entry?.status !== 'failed') return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      message={joinDetails('Failed', entry.failure?.message)}
      onPress={openOutbox}
    />
  );
}
