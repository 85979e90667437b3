import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { AdminOverview } from '@/types/api';

function findNextStep({ memberCounts: { active, invited, expired }, hasPresident }: AdminOverview): string | undefined {
  if (active + invited + expired === 0) return 'Start by importing or inviting its members';
  if (!hasPresident) return 'This chapter has no President. Choose a member to appoint.';
  return active === 0 ? 'No one is active yet. Check that invitations are sent.' : undefined;
}

/** A Super Admin's next step for a chapter that cannot run by itself yet. */
export function SetupBanner({ overview }: { overview: AdminOverview }): ReactNode {
  const navigation = useNavigation();
  const message = findNextStep(overview);
  if (!message) return null;

  return (
    <Banner tone="info" icon="people-outline" message={message} onPress={() => navigation.navigate('AdminMembers')} />
  );
}
