import type { ReactNode } from 'react';

import { NoteExamples } from '@/components/score/NoteExamples';
import { ScoringRuleList, TierList } from '@/components/score/ScoringTableLists';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { QueryContent } from '@/components/ui/ScrollContent';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { useHome } from '@/hooks/useHome';
import { useScoringTable } from '@/hooks/useScoring';

export function HowPointsWorkScreen(): ReactNode {
  const scoringTable = useScoringTable();
  const currentTier = useHome().data?.standing.tier;
  return (
    <Screen header={<ScreenHeader title="How points work" />}>
      <QueryContent query={scoringTable} skeleton={<RowsSkeleton />}>
        {({ rules, tiers }) => (
          <>
            <SectionHeading>Ways to earn</SectionHeading>
            <ScoringRuleList rules={rules} />
            <NoteExamples rules={rules} />
            <SectionHeading>Tiers</SectionHeading>
            <TierList tiers={tiers} currentTier={currentTier} />
            <AppText variant="caption" color="textTertiary">
              Your lifetime points decide your tier, and they never expire. If a record is deleted or voided, its points
              go with it.
            </AppText>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
