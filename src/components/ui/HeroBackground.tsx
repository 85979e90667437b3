import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';

/** Fills its parent with the brand's gradient and faint rings. */
export function HeroBackground(): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, styles.gradient]}
    >
      <View style={[styles.ring, styles.outerRing]} />
      <View style={[styles.ring, styles.innerRing]} />
    </LinearGradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  gradient: { overflow: 'hidden' },
  ring: { position: 'absolute', borderRadius: RADII.pill, borderWidth: 24, borderColor: colors.heroRing },
  outerRing: { top: -62, right: -58, width: 216, height: 216 },
  innerRing: { top: -12, right: -8, width: 116, height: 116 },
}));
