import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { SCREEN_MARGIN, SPACING, TYPOGRAPHY } from '@/constants/theme';

import { AppText } from './AppText';

/** The mean width of a bold Inter digit or comma, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;

/** The largest font size, up to the figure style's, at which `text` fits one line of a full-width hero card. */
export function useFigureFontSize(text: string): number {
  const availableWidth = useWindowDimensions().width - 2 * (SCREEN_MARGIN + SPACING.lg);
  return Math.min(TYPOGRAPHY.figure.fontSize, Math.floor(availableWidth / (text.length * CHARACTER_WIDTH_RATIO)));
}

/** The main figure of a hero card. */
export function HeroFigure({ children }: { children: string }): ReactNode {
  const fontSize = useFigureFontSize(children);
  return (
    <AppText variant="figure" color="onHero" isFixedSize style={{ fontSize }}>
      {children}
    </AppText>
  );
}
