import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

const DOT_ANGLES = [0, 1, 2, 3, 4, 5].map((index) => (index * Math.PI) / 3);

interface RingMarkProps {
  size: number;
  color: ColorName;
  /** In hundredths of `size`. */
  dotRadius?: number;
}

/** Mandali's mark: six dots on a ring, one of them gold. */
export function RingMark({ size, color, dotRadius = 11 }: RingMarkProps): ReactNode {
  const { colors } = useTheme();
  const accentDotRadius = dotRadius * 1.3;
  const ringRadius = 50 - accentDotRadius;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Circle
        cx={50}
        cy={50}
        r={ringRadius}
        fill="none"
        stroke={colors[color]}
        strokeOpacity={0.4}
        strokeWidth={dotRadius / 2.5}
      />
      {DOT_ANGLES.map((angle) => (
        <Circle
          key={angle}
          cx={50 + ringRadius * Math.sin(angle)}
          cy={50 - ringRadius * Math.cos(angle)}
          r={angle === 0 ? accentDotRadius : dotRadius}
          fill={angle === 0 ? colors.accent : colors[color]}
        />
      ))}
    </Svg>
  );
}
