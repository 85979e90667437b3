import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getContainerColor, RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { IconName, Tone } from '@/types/ui';

import { Icon } from './Icon';

export function Disc({ tone, size, children }: PropsWithChildren<{ tone: Tone; size: number }>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: getContainerColor(colors, tone) }]}
    >
      {children}
    </View>
  );
}

export function IconDisc({
  icon,
  tone = 'primary',
  size = 40,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}): ReactNode {
  return (
    <Disc tone={tone} size={size}>
      <Icon name={icon} size={size / 2} color={tone} />
    </Disc>
  );
}

const styles = StyleSheet.create({
  disc: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
