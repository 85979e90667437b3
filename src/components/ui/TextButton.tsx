import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING, type ColorName } from '@/constants/theme';
import type { Action, IconName } from '@/types/ui';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface TextButtonProps extends Action {
  icon?: IconName;
  color?: ColorName;
  /** Keeps the full touch target without making its row taller than a line of text. */
  isInline?: boolean;
}

export function TextButton({ label, onPress, icon, color = 'primary', isInline }: TextButtonProps): ReactNode {
  return (
    <Touchable onPress={onPress} aria-label={label} style={[styles.button, isInline && styles.inline]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
  inline: { marginVertical: -14 },
});
