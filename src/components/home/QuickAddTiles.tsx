import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActionTile } from '@/components/ui/ActionTile';
import { Row } from '@/components/ui/Layout';
import { ACTIVITY_ICONS } from '@/constants/activity';
import { useRunIfActive } from '@/hooks/useCurrentMember';

const TILES = [
  { ...ACTIVITY_ICONS.oneToOne, label: 'Meeting', routeName: 'OneToOneForm' },
  { ...ACTIVITY_ICONS.referral, label: 'Referral', routeName: 'ReferralForm' },
  { ...ACTIVITY_ICONS.thankYouNote, label: 'Thank-you', routeName: 'ThankYouNoteForm' },
  { ...ACTIVITY_ICONS.induction, label: 'Induction', routeName: 'InductionForm' },
] as const;

export function QuickAddTiles(): ReactNode {
  const navigation = useNavigation();
  const runIfActive = useRunIfActive();
  return (
    <Row>
      {TILES.map(({ routeName, ...tile }) => (
        <ActionTile key={routeName} {...tile} onPress={() => runIfActive(() => navigation.navigate(routeName))} />
      ))}
    </Row>
  );
}
