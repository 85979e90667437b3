import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING, type ColorName } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { Action, IconName } from '@/types/ui';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primaryContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;
const DISABLED_COLORS = { foreground: 'textTertiary', background: 'surfaceMuted' } as const;

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares a row equally with its siblings. */
  fill?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading,
  isDisabled,
  fill,
  accessibilityLabel,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = isDisabled ? DISABLED_COLORS : VARIANTS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      style={[styles.button, isSmall && styles.small, fill && styles.fill, { backgroundColor: colors[background] }]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} size={isSmall ? 16 : 19} color={foreground} />
      )}
      <AppText variant={isSmall ? 'captionStrong' : 'button'} color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
  },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg, borderRadius: RADII.input },
  fill: { flex: 1, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
});
