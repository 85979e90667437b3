import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

/** Fills its parent with the brand's gold and a faint ring, for a highlight without an image. */
export function AccentBackground(): ReactNode {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.background]}>
      <View style={styles.ring} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: { overflow: 'hidden', backgroundColor: colors.accent },
  ring: {
    position: 'absolute',
    top: -70,
    right: -50,
    width: 220,
    height: 220,
    borderRadius: RADII.pill,
    borderWidth: 44,
    borderColor: colors.heroTrack,
  },
}));
