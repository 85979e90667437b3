import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { ATTENDANCE_MARKS, MARK_VALUES } from '@/constants/meetings';
import { getContainerColor, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { AttendanceMark } from '@/types/api';

/** How often each mark occurs, in one row. On a narrow screen or with large text, each count is above its label. */
export function MarkCounts({ marks }: { marks: (AttendanceMark | null)[] }): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isStacked = useIsNarrowScreen() || fontScale > 1;
  return (
    <Row wrap gap="xs">
      {MARK_VALUES.map((value) => {
        const { label, tone } = ATTENDANCE_MARKS[value];
        const backgroundColor = getContainerColor(colors, tone);
        return (
          <Column key={value} accessible style={[styles.count, !isStacked && styles.inlineCount, { backgroundColor }]}>
            <AppText variant={isStacked ? 'captionStrong' : 'badge'} color={tone} isTabular>
              {marks.filter((mark) => mark === value).length}
            </AppText>
            <AppText variant={isStacked ? 'tab' : 'badge'} color={tone}>
              {label}
            </AppText>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  count: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.input,
  },
  inlineCount: { flexDirection: 'row', gap: SPACING.xs },
});
