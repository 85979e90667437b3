import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ChipTabs } from '@/components/ui/Chips';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TextButton } from '@/components/ui/TextButton';
import { PERIOD_LABELS } from '@/constants/activity';
import { REFERRAL_STATUSES } from '@/constants/referrals';
import { useRunIfActive } from '@/hooks/useCurrentMember';
import { useOptionSheet } from '@/hooks/usePickers';
import type { TabParamList } from '@/types/navigation/core';
import { toOptions } from '@/utils/options';
import { joinDetails } from '@/utils/text';

import { ACTIVITY_SECTIONS } from './sections';

const STATUS_OPTIONS = [
  { value: 'all' as const, label: 'All referrals' },
  ...toOptions(REFERRAL_STATUSES).map(({ value, label }) => ({ value, label })),
];

export function ActivityScreen({
  route,
  navigation: { setParams, replaceParams },
}: BottomTabScreenProps<TabParamList, 'Activity'>): ReactNode {
  const navigation = useNavigation();
  const runIfActive = useRunIfActive();
  const openOptionSheet = useOptionSheet();
  const { segment, status } = route.params ?? {};
  const period = route.params?.period === 'lifetime' ? undefined : route.params?.period;
  const section = ACTIVITY_SECTIONS.find(({ value }) => value === route.params?.section) ?? ACTIVITY_SECTIONS[0];
  const filterLabel = joinDetails(
    status && `Status: ${REFERRAL_STATUSES[status].label}`,
    period && `Last ${PERIOD_LABELS[period]}`,
  );

  const openForm = () => runIfActive(() => section.openForm(navigation));
  const openStatusFilter = () =>
    openOptionSheet({ title: 'Filter by status', options: STATUS_OPTIONS, selectedValue: status ?? 'all' }, (value) =>
      setParams({ status: value === 'all' ? undefined : value }),
    );

  const headerButtons = (
    <>
      {section.value === 'referrals' && (
        <IconButton
          icon={status ? 'funnel' : 'funnel-outline'}
          variant={status ? 'tinted' : 'outlined'}
          label="Filter by status"
          onPress={openStatusFilter}
        />
      )}
      <IconButton icon="add" label={section.addLabel} onPress={openForm} />
    </>
  );
  const controls = (
    <>
      <ChipTabs
        options={ACTIVITY_SECTIONS}
        value={section.value}
        onChange={(value) => replaceParams({ section: value })}
      />
      {filterLabel !== '' && (
        <SectionLabel
          trailing={
            <TextButton
              label="Clear filter"
              isInline
              onPress={() => setParams({ status: undefined, period: undefined })}
            />
          }
        >
          {filterLabel}
        </SectionLabel>
      )}
    </>
  );

  return (
    <Screen header={<TabHeader title="Activity" trailing={headerButtons} />} controls={controls}>
      <section.Content segment={segment} status={status} period={period} onChange={setParams} onAdd={openForm} />
    </Screen>
  );
}
