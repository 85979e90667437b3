import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useHome } from '@/hooks/useHome';
import { recordTier } from '@/services/highestTier';

/** Opens the celebration when the member reaches a new tier. It waits until no screen covers the tabs. */
export function TierWatcher(): null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const standing = useHome().data?.standing;

  useEffect(() => {
    if (!standing || !isFocused) return;
    const { memberId, tier, tierIndex } = standing;
    void recordTier(memberId, { tier, tierIndex }).then((isPromotion) => {
      if (isPromotion) navigation.navigate('TierCelebration', { standing });
    });
  }, [standing, isFocused, navigation]);
  return null;
}
