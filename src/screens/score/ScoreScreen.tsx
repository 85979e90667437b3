import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { LeaderboardSection } from '@/components/score/LeaderboardSection';
import { MetricsSection } from '@/components/score/MetricsSection';
import { PointsHistorySection } from '@/components/score/PointsHistorySection';
import { ChipTabs } from '@/components/ui/Chips';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { PERIOD_LABELS } from '@/constants/activity';
import { useRunIfActive } from '@/hooks/useCurrentMember';
import type { Period } from '@/types/api';
import type { TabParamList } from '@/types/navigation/core';
import { toOptions } from '@/utils/options';

const SECTION_OPTIONS = toOptions({ leaderboard: 'Leaderboard', metrics: 'Metrics', history: 'Points history' });
const PERIOD_OPTIONS = toOptions(PERIOD_LABELS);

export function ScoreScreen({
  route,
  navigation: { setParams },
}: BottomTabScreenProps<TabParamList, 'Score'>): ReactNode {
  const navigation = useNavigation();
  const runIfActive = useRunIfActive();
  const section = route.params?.section ?? 'leaderboard';
  // Metrics and Points history share a chosen period, but each has its own default.
  const [chosenPeriod, setChosenPeriod] = useState<Period>();
  const period = chosenPeriod ?? (section === 'metrics' ? '6m' : 'lifetime');
  const emptyAction = {
    label: 'Give a referral',
    onPress: () => runIfActive(() => navigation.navigate('ReferralForm')),
  };

  function openHistory(): void {
    setChosenPeriod(period);
    setParams({ section: 'history' });
  }

  const helpButton = (
    <IconButton icon="help" label="How points work" onPress={() => navigation.navigate('HowPointsWork')} />
  );
  const controls = (
    <>
      <ChipTabs options={SECTION_OPTIONS} value={section} onChange={(value) => setParams({ section: value })} />
      {section !== 'leaderboard' && (
        <SegmentedControl<Period> options={PERIOD_OPTIONS} value={period} onChange={setChosenPeriod} />
      )}
    </>
  );

  return (
    <Screen header={<TabHeader title="Biz Score" trailing={helpButton} />} controls={controls}>
      {section === 'leaderboard' && <LeaderboardSection />}
      {section === 'metrics' && (
        <MetricsSection period={period} emptyAction={emptyAction} onOpenHistory={openHistory} />
      )}
      {section === 'history' && <PointsHistorySection key={period} period={period} emptyAction={emptyAction} />}
    </Screen>
  );
}
