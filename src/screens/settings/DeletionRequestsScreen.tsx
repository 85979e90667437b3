import type { ReactNode } from 'react';

import { AdminHeader } from '@/components/admin/AdminHeader';
import { DeletionRequestCard } from '@/components/settings/DeletionRequestCard';
import { Banner } from '@/components/ui/Banner';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { useAdminChapter } from '@/hooks/useAdminChapter';
import { useDeletionQueue } from '@/hooks/useDeletionRequests';
import type { ScreenProps } from '@/types/navigation';

export function DeletionRequestsScreen({ navigation }: ScreenProps<'DeletionRequests'>): ReactNode {
  const query = useDeletionQueue(useAdminChapter().id);
  return (
    <Screen header={<AdminHeader title="Deletion requests" />}>
      <QueryList
        query={query}
        getKey={({ id }) => id}
        renderItem={(request) => <DeletionRequestCard request={request} />}
        header={
          Boolean(query.data?.length) && (
            <Banner
              icon="information-circle-outline"
              message="A request that is still open on its due date is completed automatically."
            />
          )
        }
        empty={{
          icon: 'shield-checkmark',
          title: 'No open requests',
          message: 'When a member asks for their data to be deleted, it shows here with its due date.',
          action: { label: 'Done', onPress: navigation.goBack },
        }}
      />
    </Screen>
  );
}
