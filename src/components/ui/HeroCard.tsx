import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';

import { HeroBackground } from './HeroBackground';

/** Text on it takes the `onHero` and `onHeroSecondary` colours. */
export function HeroCard({ style, children }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactNode {
  return (
    <View style={[styles.card, style]}>
      <HeroBackground />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ card: { overflow: 'hidden', padding: SPACING.lg, borderRadius: RADII.hero } });
