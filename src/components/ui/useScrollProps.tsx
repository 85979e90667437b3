import { useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';

import { SCREEN_MARGIN } from '@/constants/theme';
import { useScrollEndPadding } from '@/context/BottomInsetContext';
import { useTheme } from '@/context/ThemeContext';
import { useIsOnline } from '@/hooks/useConnection';

/** The props that every vertical scrolling area shares: margins, keyboard handling and pull to refresh. */
export function useScrollProps(gap: number, refetch?: () => Promise<unknown>): ScrollViewProps {
  const { colors } = useTheme();
  const paddingBottom = useScrollEndPadding();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    await refetch?.();
    setIsRefreshing(false);
  }

  return {
    contentContainerStyle: { gap, paddingHorizontal: SCREEN_MARGIN, paddingBottom },
    keyboardShouldPersistTaps: 'handled',
    refreshControl: refetch && (
      <RefreshControl
        // Offline, a refetch pauses instead of settling.
        refreshing={isRefreshing && isOnline}
        onRefresh={refreshContent}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}
