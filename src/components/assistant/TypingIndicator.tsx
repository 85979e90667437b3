import { useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withRepeat, withTiming } from 'react-native-reanimated';

import { Row } from '@/components/ui/Layout';
import { RADII, TYPOGRAPHY } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

import { Bubble } from './Bubble';

const FADE_DURATION_MS = 450;
const DOT_DELAYS_MS = [0, 150, 300];

/** Reanimated skips the animation under Reduce Motion. */
function Dot({ delayMs }: { delayMs: number }): ReactNode {
  const opacity = useSharedValue(0.35);
  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(1, { duration: FADE_DURATION_MS }), -1, true)));
  }, [opacity, delayMs]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[useStyles().dot, fadeStyle]} />;
}

export function TypingIndicator(): ReactNode {
  const styles = useStyles();
  return (
    <Bubble sender="assistant">
      <Row accessible aria-label="The assistant is typing" aria-busy gap="xs" style={styles.dots}>
        {DOT_DELAYS_MS.map((delayMs) => (
          <Dot key={delayMs} delayMs={delayMs} />
        ))}
      </Row>
    </Bubble>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dots: { height: TYPOGRAPHY.body.lineHeight },
  dot: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: colors.textTertiary },
}));
