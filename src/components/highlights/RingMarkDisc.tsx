import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RingMark } from '@/components/ui/RingMark';
import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

const MARK_TO_DISC_RATIO = 0.62;

/** The brand's mark on a dark disc, which keeps its gold dot visible on a gold background. */
export function RingMarkDisc({ size }: { size: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <RingMark size={Math.round(size * MARK_TO_DISC_RATIO)} color="onHero" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill, backgroundColor: colors.heroEnd },
}));
