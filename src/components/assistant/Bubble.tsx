import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

const TAIL_RADIUS = 6;

interface BubbleProps extends PropsWithChildren {
  sender: 'member' | 'assistant';
  /** Takes its full width however short the text is, so that cards line up. */
  isWide?: boolean;
}

export function Bubble({ sender, isWide, children }: BubbleProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.bubble, styles[sender], isWide && styles.wide]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  bubble: { maxWidth: '88%', gap: SPACING.sm, paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADII.hero },
  wide: { width: '94%', paddingBottom: 14 },
  member: { alignSelf: 'flex-end', borderBottomRightRadius: TAIL_RADIUS, backgroundColor: colors.primary },
  assistant: {
    maxWidth: '94%',
    alignSelf: 'flex-start',
    borderBottomLeftRadius: TAIL_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
