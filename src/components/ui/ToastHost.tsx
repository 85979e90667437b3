import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { RADII, SCREEN_MARGIN, SHADOWS, SPACING, TAB_BAR_HEIGHT } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import type { ToastType } from '@/services/feedback';
import { useFooterHeightStore } from '@/stores/footerHeightStore';
import type { IconName, Tone } from '@/types/ui';

import { AppText } from './AppText';
import { IconDisc } from './IconDisc';
import { Touchable } from './Touchable';

/** Clears the tab bar, or the button of a sheet. */
const MIN_BOTTOM_CLEARANCE = TAB_BAR_HEIGHT + SPACING.xs;
/** Fits the longest message at large text. On iOS, VoiceOver may not explore by touch what lies under the container. */
const CONTAINER_HEIGHT = 240;

const TOAST_CONFIG: Record<ToastType, ToastConfig[string]> = {
  success: ({ text1 }) => <ToastCard icon="checkmark" tone="success" message={text1} />,
  pending: ({ text1 }) => <ToastCard icon="time" tone="warning" message={text1} />,
  warning: ({ text1 }) => <ToastCard icon="alert" tone="warning" message={text1} />,
  error: ({ text1 }) => <ToastCard icon="alert" tone="danger" message={text1} />,
};

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  // The library's own avoidKeyboard works only on iOS.
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const footerHeight = useFooterHeightStore((state) => state.footerHeight);
  const coveredHeight = Math.max(bottom, keyboardHeight) + Math.max(footerHeight, MIN_BOTTOM_CLEARANCE);
  // The library reads bottomOffset only when a toast opens. The container moves an open toast too.
  const toast = (
    <View style={[styles.container, { bottom: coveredHeight - SPACING.sm }]}>
      <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={SPACING.xl} avoidKeyboard={false} />
    </View>
  );
  // On iOS a sheet is a native modal, which covers everything but a window overlay.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{toast}</FullWindowOverlay>
  ) : (
    toast
  );
}

function ToastCard({ icon, tone, message }: { icon: IconName; tone: Tone; message: string | undefined }): ReactNode {
  const styles = useStyles();
  if (!message) return null;
  return (
    <Touchable role="alert" onPress={() => Toast.hide()} style={styles.toast}>
      <IconDisc icon={icon} tone={tone} size={28} />
      <AppText variant="captionStrong" color="background" style={styles.message}>
        {message}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // A closed toast is transparent and rests below the container, where it would take touches unless clipped.
  container: {
    position: 'absolute',
    height: CONTAINER_HEIGHT,
    left: 0,
    right: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SCREEN_MARGIN,
    padding: SPACING.md,
    paddingRight: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.text,
    boxShadow: SHADOWS.floating,
  },
  message: { flexShrink: 1 },
}));
