import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Layout';
import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

const MAX_DOT_COUNT = 7;

/** At most seven dots around the current page. A smaller dot at either end stands for further pages. */
export function PageDots({ pageCount, currentIndex }: { pageCount: number; currentIndex: number }): ReactNode {
  const styles = useStyles();
  const dotCount = Math.min(pageCount, MAX_DOT_COUNT);
  const firstIndex = Math.max(0, Math.min(currentIndex - Math.floor(dotCount / 2), pageCount - dotCount));
  const lastIndex = firstIndex + dotCount - 1;
  const isOverflowDot = (index: number) =>
    (index === firstIndex && index > 0) || (index === lastIndex && index < pageCount - 1);

  return (
    <Row aria-hidden justify="center" style={styles.row}>
      {Array.from({ length: dotCount }, (_, offset) => firstIndex + offset).map((index) => (
        <View
          key={index}
          testID="page-dot"
          style={[styles.dot, isOverflowDot(index) && styles.overflowDot, index === currentIndex && styles.currentDot]}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: 5 },
  dot: { width: 6, height: 6, borderRadius: RADII.pill, backgroundColor: colors.chartMuted },
  overflowDot: { width: 4, height: 4 },
  currentDot: { width: 18, backgroundColor: colors.primary },
}));
