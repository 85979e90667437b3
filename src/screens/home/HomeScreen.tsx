import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ScoreCard } from '@/components/score/ScoreCard';
import { ActionTile } from '@/components/ui/ActionTile';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { QueryContent } from '@/components/ui/ScrollContent';
import { HeroSkeleton } from '@/components/ui/Skeleton';
import { ACTIVITY_ICONS } from '@/constants/activity';
import { useCurrentMember, useRunIfActive } from '@/hooks/useCurrentMember';
import { useLeaderboard } from '@/hooks/useScoring';

export function HomeScreen(): ReactNode {
  const navigation = useNavigation();
  const runIfActive = useRunIfActive();
  const member = useCurrentMember();
  const leaderboard = useLeaderboard('lifetime');
  return (
    <Screen header={<TabHeader title={member.chapterName} />}>
      <QueryContent query={{ ...leaderboard, data: leaderboard.firstPage?.currentMember }} skeleton={<HeroSkeleton />}>
        {(standing) => (
          <>
            <ScoreCard standing={standing} />
            <Row>
              <ActionTile
                {...ACTIVITY_ICONS.referral}
                label="Referral"
                onPress={() => runIfActive(() => navigation.navigate('ReferralForm'))}
              />
            </Row>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
