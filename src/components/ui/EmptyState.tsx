import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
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
  return (
    <Column align="center" gap="lg" style={styles.container}>
      <View>
        <RingMark size={132} color="chartMuted" dotRadius={4.5} />
        <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
          <IconDisc icon={icon} tone={tone} size={68} />
        </Column>
      </View>
      <Column gap="xs">
        <AppText variant="heading" align="center" role="heading">
          {title}
        </AppText>
        <AppText color="textTertiary" align="center">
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

const styles = StyleSheet.create({ container: { padding: SPACING.xl }, action: { minWidth: 160 } });
