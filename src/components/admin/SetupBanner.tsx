import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { AdminOverview } from '@/types/api';

/** A Super Admin's next step for a new chapter. */
export function SetupBanner({ overview }: { overview: AdminOverview }): ReactNode {
  const navigation = useNavigation();
  const { active, invited, expired } = overview.memberCounts;
  if (active > 0) return null;

  const message =
    invited + expired === 0
      ? 'Start by importing or inviting its members'
      : 'No one is active yet. Check that it has a President and that invitations are sent.';
  return (
    <Banner tone="info" icon="people-outline" message={message} onPress={() => navigation.navigate('AdminMembers')} />
  );
}
