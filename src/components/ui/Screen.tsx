import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useToastClearance } from '@/hooks/useToastClearance';

import { ConnectionBanner } from './ConnectionBanner';

interface ScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** Chips, segments or a search field that stay below the header while the body scrolls. */
  controls?: ReactNode;
  /** False for a screen that explains being offline in its own words. */
  hasConnectionBanner?: boolean;
}

/** The frame of a signed-in screen. Its children are a scrolling body and, optionally, a `ScreenFooter`. */
export function Screen({ header, controls, hasConnectionBanner = true, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <View style={styles.top}>
        {header}
        {hasConnectionBanner && <ConnectionBanner />}
        {controls}
      </View>
      {children}
    </View>
  );
}

/** The bar of main buttons at the bottom of a screen above the tabs. Toasts show above it. */
export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const handleLayout = useToastClearance();
  return (
    <View onLayout={handleLayout} style={[styles.footer, { paddingBottom: bottom + SPACING.md }]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  top: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.md },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
