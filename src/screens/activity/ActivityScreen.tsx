import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { FilterButton } from '@/components/activity/FilterButton';
import { ChipTabs } from '@/components/ui/Chips';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { PERIOD_LABELS } from '@/constants/activity';
import { REFERRAL_STATUSES } from '@/constants/referrals';
import { useRunIfActive } from '@/hooks/useCurrentMember';
import type { TabParamList } from '@/types/navigation/core';
import { toOptions } from '@/utils/options';

import { ACTIVITY_SECTIONS } from './sections';

const STATUS_OPTIONS = toOptions(REFERRAL_STATUSES).map(({ value, label }) => ({ value, label }));
const PERIOD_OPTIONS = (['12m', '6m'] as const).map((value) => ({ value, label: `Last ${PERIOD_LABELS[value]}` }));

export function ActivityScreen({
  route,
  navigation: { setParams, replaceParams },
}: BottomTabScreenProps<TabParamList, 'Activity'>): ReactNode {
  const navigation = useNavigation();
  const runIfActive = useRunIfActive();
  const { segment, status } = route.params ?? {};
  const period = route.params?.period === 'lifetime' ? undefined : route.params?.period;
  const section = ACTIVITY_SECTIONS.find(({ value }) => value === route.params?.section) ?? ACTIVITY_SECTIONS[0];

  function openForm(): void {
    const listAfterSave = { section: section.value, segment: section.newRecordSegment };
    runIfActive(() => navigation.navigate(section.formRouteName, { listAfterSave }));
  }

  const headerButtons = (
    <>
      {section.filterBy === 'status' && (
        <FilterButton
          title="Filter by status"
          unfilteredLabel="All referrals"
          options={STATUS_OPTIONS}
          value={status}
          onChange={(value) => setParams({ status: value })}
        />
      )}
      {section.filterBy === 'period' && (
        <FilterButton
          title="Filter by period"
          unfilteredLabel={PERIOD_LABELS.lifetime}
          options={PERIOD_OPTIONS}
          value={period}
          onChange={(value) => setParams({ period: value })}
        />
      )}
      <IconButton icon="add" label={section.addLabel} onPress={openForm} />
    </>
  );
  const controls = (
    <ChipTabs
      options={ACTIVITY_SECTIONS}
      value={section.value}
      onChange={(value) => replaceParams({ section: value })}
    />
  );

  return (
    <Screen header={<TabHeader title="Activity" trailing={headerButtons} />} controls={controls}>
      <section.Content segment={segment} status={status} period={period} onChange={setParams} onAdd={openForm} />
    </Screen>
  );
}
