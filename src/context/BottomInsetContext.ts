import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';

/** The height that covers the end of a scrolling area. It defaults to the home indicator's. */
export const BottomInsetContext = createContext<number | undefined>(undefined);

/** The padding with which scrolling content ends clear of the tab bar or the home indicator. */
export function useScrollEndPadding(): number {
  const { bottom } = useSafeAreaInsets();
  return (use(BottomInsetContext) ?? bottom) + SPACING.lg;
}
