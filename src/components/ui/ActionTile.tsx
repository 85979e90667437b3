import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { Action, IconName, Tone } from '@/types/ui';

import { AppText } from './AppText';
import { Card } from './Card';
import { IconDisc } from './IconDisc';

/** One of up to four square buttons in a `Row`. */
export function ActionTile({ label, onPress, icon, tone }: Action & { icon: IconName; tone: Tone }): ReactNode {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <IconDisc icon={icon} tone={tone} />
      <AppText variant="badge" numberOfLines={1} isFixedSize>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: 6, paddingHorizontal: 0, paddingVertical: SPACING.md },
});
