import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useSlideHeight } from '@/components/highlights/HighlightSlide';
import { ExpiredMembershipCard } from '@/components/home/ExpiredMembershipCard';
import { HomeHeader } from '@/components/home/HomeHeader';
import { HomeHighlights } from '@/components/home/HomeHighlights';
import { NextMeetingCard } from '@/components/home/NextMeetingCard';
import { QuickAddTiles } from '@/components/home/QuickAddTiles';
import { RecentSection } from '@/components/home/RecentSection';
import { WaitingSection } from '@/components/home/WaitingSection';
import { ScoreCard } from '@/components/score/ScoreCard';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { HeroSkeleton, RowsSkeleton, SkeletonPulse } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { SPACING } from '@/constants/theme';
import { useIsMembershipExpired } from '@/hooks/useCurrentMember';
import { useHome } from '@/hooks/useHome';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useRefreshCount } from '@/hooks/useRefreshCount';
import { useScrollVisibility } from '@/hooks/useScrollVisibility';

const SCROLL_EVENT_INTERVAL_MS = 100;

/** The quick-add tiles and the outbox's rows show in every state, because logging activity needs no connection. */
export function HomeScreen(): ReactNode {
  const openTab = useOpenTab();
  const isExpired = useIsMembershipExpired();
  const slideHeight = useSlideHeight();
  const { data: home, error, isPaused, refetch } = useHome();
  const { refreshCount, refresh } = useRefreshCount(refetch);
  const { isVisible, onLayout, onScroll } = useScrollVisibility();
  const scrollProps = useScrollProps(SPACING.md, refresh);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen header={<HomeHeader unreadCount={home?.unreadNotificationCount} />}>
      <ScrollView {...scrollProps} ref={scrollRef} onScroll={onScroll} scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}>
        {isExpired && <ExpiredMembershipCard contact={home?.renewalContact} />}
        {!home && !error && !isPaused && (
          <SkeletonPulse>
            <HeroSkeleton height={slideHeight} />
            <HeroSkeleton />
          </SkeletonPulse>
        )}
        {home && (
          <>
            <View onLayout={onLayout}>
              <HomeHighlights highlights={home.highlights} refreshCount={refreshCount} isVisible={isVisible} />
            </View>
            <Touchable
              accessibilityHint="Opens the leaderboard"
              onPress={() => openTab({ screen: 'Score', params: { section: 'leaderboard' } })}
            >
              <ScoreCard standing={home.standing} />
            </Touchable>
          </>
        )}
        <QuickAddTiles />
        {home?.nextMeeting && <NextMeetingCard meeting={home.nextMeeting} />}
        <WaitingSection home={home} />
        <RecentSection activity={home?.recentActivity} />
        {!home && (
          <QueryFallback query={{ data: home, error, isPaused, refetch }} skeleton={<RowsSkeleton count={3} />} />
        )}
      </ScrollView>
    </Screen>
  );
}
