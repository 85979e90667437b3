import { useState, type ReactNode } from 'react';

import { ActivityRecordRow } from '@/components/admin/ActivityRecordRow';
import { AdminHeader } from '@/components/admin/AdminHeader';
import { ChipTabs } from '@/components/ui/Chips';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { useActivityRecords } from '@/hooks/useAdmin';
import type { RecordKind } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { toOptions } from '@/utils/options';

type KindFilter = RecordKind | 'all';

const FILTER_OPTIONS = toOptions<KindFilter>({
  all: 'All',
  referral: 'Referrals',
  thankYouNote: 'Thank-yous',
  oneToOne: '1-to-1s',
  induction: 'Inductions',
});

export function ActivityReviewScreen({ navigation }: ScreenProps<'ActivityReview'>): ReactNode {
  const [filter, setFilter] = useState<KindFilter>('all');
  const records = useActivityRecords(filter === 'all' ? undefined : filter);
  return (
    <Screen
      header={<AdminHeader title="Activity review" />}
      controls={<ChipTabs<KindFilter> options={FILTER_OPTIONS} value={filter} onChange={setFilter} />}
    >
      <QueryList
        key={filter}
        isGrouped
        query={records}
        getKey={({ id }) => id}
        renderItem={(record) => (
          <ActivityRecordRow record={record} onPress={() => navigation.navigate('ActivityRecord', { record })} />
        )}
        empty={{
          icon: 'shield-checkmark',
          title: 'Nothing to review',
          message: 'What members log shows here, without their private notes.',
          action: filter === 'all' ? undefined : { label: 'Show all activity', onPress: () => setFilter('all') },
        }}
      />
    </Screen>
  );
}
