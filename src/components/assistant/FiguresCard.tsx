import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import type { AssistantFiguresCard } from '@/types/api';

/** Two tiles a row. A tile whose figure needs more room takes a row of its own. */
export function FiguresCard({ card }: { card: AssistantFiguresCard }): ReactNode {
  const styles = useStyles();
  return (
    <Row wrap align="stretch">
      {card.figures.map(({ label, value }) => (
        <Column key={label} accessible aria-label={`${label}: ${value}`} style={styles.tile}>
          <AppText variant="heading" color="primary" isTabular>
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minWidth: '47%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
    backgroundColor: colors.primaryContainer,
  },
}));
