import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, type ColorName } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  fraction,
  label,
  color = 'primary',
  trackColor = 'surfaceMuted',
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percentage = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADII.pill } });
