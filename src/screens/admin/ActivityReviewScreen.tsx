import { useState, type ReactNode } from 'react';

import { AdminHeader } from '@/components/admin/AdminHeader';
import { PointsGain } from '@/components/score/PointsGain';
import { ChipTabs } from '@/components/ui/Chips';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { ACTIVITY_ICONS } from '@/constants/activity';
import { RECORD_KIND_LABELS } from '@/constants/activityReview';
import { useActivityRecords } from '@/hooks/useAdmin';
import { useToday } from '@/hooks/useCurrentMember';
import type { RecordKind } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { describeParties } from '@/utils/activityReview';
import { formatDay } from '@/utils/dates';
import { formatRupees } from '@/utils/money';
import { toOptions } from '@/utils/options';
import { joinDetails } from '@/utils/text';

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
  const today = useToday();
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
          <ListRow
            title={describeParties(record)}
            subtitle={joinDetails(
              record.amountInr ? formatRupees(record.amountInr) : RECORD_KIND_LABELS[record.kind],
              formatDay(record.occurredOn, today),
            )}
            leading={<IconDisc {...ACTIVITY_ICONS[record.kind]} />}
            trailing={
              record.voidedByName ? <Pill label="Voided" tone="danger" /> : <PointsGain points={record.points} />
            }
            onPress={() => navigation.navigate('ActivityRecord', { record })}
          />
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
