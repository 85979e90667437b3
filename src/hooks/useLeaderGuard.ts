import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useCurrentMember } from './useCurrentMember';
import { useOpenTab } from './useOpenTab';

/** Returns to Home once the signed-in member is no longer a leader, as after handing over their office. */
export function useLeaderGuard(): void {
  const openTab = useOpenTab();
  const isFocused = useIsFocused();
  const isLeader = useCurrentMember().role !== 'member';
  const openHome = useEffectEvent(() => openTab({ screen: 'Home' }));
  useEffect(() => {
    if (isFocused && !isLeader) openHome();
  }, [isFocused, isLeader]);
}
