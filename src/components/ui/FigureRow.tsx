import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type ColorName } from '@/constants/theme';
import { formatNumber } from '@/utils/text';

import { AppText } from './AppText';
import { Row } from './Layout';

interface FigureRowProps {
  figures: { label: string; value: string | number; color?: ColorName }[];
  isOnHero?: boolean;
}

/** Figures side by side, each above its label. They wrap when large text leaves too little room. */
export function FigureRow({ figures, isOnHero }: FigureRowProps): ReactNode {
  return (
    <Row
      wrap
      gap={isOnHero ? 'xs' : 'sm'}
      align="flex-start"
      justify="space-between"
      style={isOnHero && styles.heroRow}
    >
      {figures.map(({ label, value, color = isOnHero ? 'onHero' : 'text' }) => {
        const text = typeof value === 'number' ? formatNumber(value) : value;
        return (
          <View key={label} accessible aria-label={`${label}: ${text}`} style={isOnHero && styles.heroFigure}>
            <AppText variant={isOnHero ? 'heading' : 'bodyStrong'} color={color} isTabular>
              {text}
            </AppText>
            <AppText variant={isOnHero ? 'caption' : 'footnote'} color={isOnHero ? 'onHeroSecondary' : 'textTertiary'}>
              {label}
            </AppText>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ heroRow: { marginTop: SPACING.md }, heroFigure: { flex: 1 } });
