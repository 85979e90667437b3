import { useNavigation } from '@react-navigation/native';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionControls } from '@/components/activity/ActivitySection';
import { QueryList } from '@/components/ui/QueryList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { HeroSkeleton, RowsSkeleton } from '@/components/ui/Skeleton';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { BottomInsetContext } from '@/context/BottomInsetContext';
import { useLeaderboard, type LeaderboardPeriod } from '@/hooks/useScoring';
import { useToastClearance } from '@/hooks/useToastClearance';
import { toOptions } from '@/utils/options';

import { LeaderboardRow, OwnStandingRow } from './LeaderboardRows';
import { Podium, PODIUM_SIZE } from './Podium';

const PERIOD_OPTIONS = toOptions<LeaderboardPeriod>({ lifetime: 'Lifetime', month: 'This month' });

export function LeaderboardSection(): ReactNode {
  const navigation = useNavigation();
  const tabBarInset = use(BottomInsetContext) ?? 0;
  const handlePinnedRowLayout = useToastClearance();
  const [period, setPeriod] = useState<LeaderboardPeriod>('lifetime');
  const leaderboard = useLeaderboard(period);
  const standing = leaderboard.firstPage?.currentMember;
  const podiumEntries = leaderboard.data?.slice(0, PODIUM_SIZE).filter(({ points }) => points > 0);
  const openProfile = (memberId: string) => navigation.navigate('Profile', { memberId });

  return (
    <>
      <SectionControls>
        <SegmentedControl<LeaderboardPeriod> options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      </SectionControls>
      {/* The list ends at the pinned row, so the tab bar covers none of it. */}
      <BottomInsetContext value={0}>
        <QueryList
          key={period}
          isGrouped
          query={{ ...leaderboard, data: leaderboard.data?.slice(podiumEntries?.length) }}
          getKey={({ memberId }) => memberId}
          renderItem={(entry) => <LeaderboardRow entry={entry} onPress={() => openProfile(entry.memberId)} />}
          header={podiumEntries && <Podium entries={podiumEntries} onSelect={openProfile} />}
          empty={null}
          skeleton={
            <>
              <HeroSkeleton height={184} />
              <RowsSkeleton count={4} />
            </>
          }
        />
      </BottomInsetContext>
      <View onLayout={handlePinnedRowLayout} style={[styles.pinnedRow, { paddingBottom: tabBarInset + SPACING.sm }]}>
        {standing && <OwnStandingRow standing={standing} onPress={() => openProfile(standing.memberId)} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ pinnedRow: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm } });
