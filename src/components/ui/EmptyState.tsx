import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { Action, IconName, Tone } from '@/types/ui';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconDisc } from './IconDisc';
import { Column } from './Layout';
import { RingMark } from './RingMark';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactNode {
  // On a small phone, the full-size illustration pushes the action behind the tab bar.
  const isCompact = useIsNarrowScreen();
  return (
    <Column align="center" gap="lg" style={[styles.container, isCompact && styles.compact]}>
      <View>
        <RingMark size={isCompact ? 88 : 132} color="chartMuted" dotRadius={4.5} />
        <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
          <IconDisc icon={icon} tone={tone} size={isCompact ? 46 : 68} />
        </Column>
      </View>
      <Column gap="xs" align="center">
        <AppText variant="heading" align="center" role="heading">
          {title}
        </AppText>
        <AppText color="textTertiary" align="center" style={styles.message}>
          {message}
        </AppText>
      </Column>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xxl },
  compact: { paddingVertical: SPACING.md },
  message: { maxWidth: 290 },
  action: { minWidth: 160 },
});
