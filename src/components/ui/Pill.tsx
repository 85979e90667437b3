import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getContainerColor, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { IconName, Tone } from '@/types/ui';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: getContainerColor(colors, tone) }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="badge" color={tone} numberOfLines={1}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADII.pill },
});
