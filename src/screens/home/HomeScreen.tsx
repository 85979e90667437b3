import type { ReactNode } from 'react';

import { HomeHeader } from '@/components/home/HomeHeader';
import { QuickAddTiles } from '@/components/home/QuickAddTiles';
import { ScoreCard } from '@/components/score/ScoreCard';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { HeroSkeleton } from '@/components/ui/Skeleton';
import { useLeaderboard } from '@/hooks/useScoring';

export function HomeScreen(): ReactNode {
  const query = useLeaderboard('lifetime');
  const standing = query.firstPage?.currentMember;
  return (
    <Screen header={<HomeHeader />}>
      <ScrollContent refetch={query.refetch}>
        {standing ? <ScoreCard standing={standing} /> : <QueryFallback query={query} skeleton={<HeroSkeleton />} />}
        <QuickAddTiles />
      </ScrollContent>
    </Screen>
  );
}
