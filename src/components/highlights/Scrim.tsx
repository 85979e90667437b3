import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';

import { useTheme } from '@/context/ThemeContext';

const FADE_HEIGHT = 72;

/** Darkens its parent and fades out above it, so that white text of any height stays readable on a white photo. */
export function Scrim(): ReactNode {
  const { scrimStart, scrimMiddle, scrimEnd } = useTheme().colors;
  const getFadeColor = (fraction: number) => interpolateColor(fraction, [0, 1], [scrimStart, scrimMiddle]);
  return (
    <>
      <LinearGradient
        // Eased, because a linear fade shows a line where it starts.
        colors={[
          scrimStart,
          getFadeColor(0.07),
          getFadeColor(0.26),
          getFadeColor(0.53),
          getFadeColor(0.8),
          scrimMiddle,
        ]}
        style={styles.fade}
      />
      <LinearGradient colors={[scrimMiddle, scrimEnd]} style={StyleSheet.absoluteFill} />
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: -FADE_HEIGHT, left: 0, right: 0, height: FADE_HEIGHT },
});
