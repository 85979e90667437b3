import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { RADII, SCREEN_MARGIN, SHADOWS, SPACING, TAB_BAR_HEIGHT } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import type { ToastType } from '@/services/feedback';
import type { IconName, Tone } from '@/types/ui';

import { AppText } from './AppText';
import { IconDisc } from './IconDisc';
import { Touchable } from './Touchable';

/** Clears the tab bar, or a footer with one row of buttons. */
const BOTTOM_CLEARANCE = TAB_BAR_HEIGHT + SPACING.xl;

const TOAST_CONFIG: Record<ToastType, ToastConfig[string]> = {
  success: ({ text1 }) => <ToastCard icon="checkmark" tone="success" message={text1} />,
  pending: ({ text1 }) => <ToastCard icon="time" tone="warning" message={text1} />,
  warning: ({ text1 }) => <ToastCard icon="alert" tone="warning" message={text1} />,
  error: ({ text1 }) => <ToastCard icon="alert" tone="danger" message={text1} />,
};

export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  // The library's own avoidKeyboard works only on iOS.
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const bottomOffset = Math.max(bottom, keyboardHeight) + BOTTOM_CLEARANCE;
  const toast = <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={bottomOffset} avoidKeyboard={false} />;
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
