import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeroCard } from '@/components/ui/HeroCard';
import { SPACING } from '@/constants/theme';

interface AmountCardProps extends PropsWithChildren {
  label: string;
  caption: string | undefined;
}

/** The hero card around a note's amount, which is `children`. */
export function AmountCard({ label, caption, children }: AmountCardProps): ReactNode {
  return (
    <HeroCard style={styles.card}>
      <AppText variant="label" color="onHeroSecondary">
        {label}
      </AppText>
      {children}
      {caption !== undefined && (
        <AppText variant="caption" color="onHeroSecondary" align="center">
          {caption}
        </AppText>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xl } });
