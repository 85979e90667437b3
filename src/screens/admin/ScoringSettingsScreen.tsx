import type { ReactNode } from 'react';

import { ScoringRuleList, TierList } from '@/components/score/ScoringTableLists';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { QueryContent } from '@/components/ui/ScrollContent';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { TextButton } from '@/components/ui/TextButton';
import { useScoringTable } from '@/hooks/useScoring';
import type { ScreenProps } from '@/types/navigation';

export function ScoringSettingsScreen({ navigation }: ScreenProps<'ScoringSettings'>): ReactNode {
  const scoringTable = useScoringTable();
  return (
    <Screen header={<ScreenHeader title="Points and tiers" />}>
      <QueryContent query={scoringTable} skeleton={<RowsSkeleton />}>
        {({ rules, tiers }) => (
          <>
            <Banner icon="globe-outline" message="Changes here apply to every chapter." />
            <SectionHeading>Points</SectionHeading>
            <ScoringRuleList rules={rules} onEdit={(rule) => navigation.navigate('EditScoringRule', { rule })} />
            <SectionHeading
              trailing={
                <TextButton label="Edit tiers" isInline onPress={() => navigation.navigate('EditTiers', { tiers })} />
              }
            >
              Tiers
            </SectionHeading>
            <TierList tiers={tiers} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
