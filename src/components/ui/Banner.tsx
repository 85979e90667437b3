import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getContainerColor, MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { IconName, Tone } from '@/types/ui';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  icon: IconName;
  tone?: Tone;
  onPress?(): void;
}

export function Banner({ message, icon, tone = 'primary', onPress }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const style = [styles.banner, { backgroundColor: getContainerColor(colors, tone) }];
  const content = (
    <>
      <Icon name={icon} size={18} color={tone} />
      <AppText variant="captionStrong" color={tone} style={styles.message}>
        {message}
      </AppText>
      {onPress && <Icon name="chevron-forward" size={16} color={tone} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
  },
  message: { flex: 1 },
});
