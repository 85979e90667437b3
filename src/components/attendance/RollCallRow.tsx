import { randomUUID } from 'expo-crypto';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { ATTENDANCE_MARKS, MARK_VALUES } from '@/constants/meetings';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useMarkAttendance, useMemberMark, type MemberMarkOptions } from '@/hooks/useAttendanceMarks';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { showWarning } from '@/services/feedback';
import type { AttendanceMark } from '@/types/api';
import { isExpectedOn } from '@/utils/rollCall';

const CLEAR_HINT = 'To clear a mark, hold it down';
/** A name that would break inside a word, or run past three lines, beside the four buttons. */
const LONG_NAME_PATTERN = /\S{11}|.{28}/;

/** Reads and writes its own mark, so that a tap re-renders neither the list nor another row. */
export const RollCallRow = memo(function RollCallRow(props: MemberMarkOptions): ReactNode {
  const { member, meetingId, meetingDate } = props;
  const { colors } = useTheme();
  const nameVariant = useIsNarrowScreen() ? 'captionStrong' : 'bodyStrong';
  const hasLongName = LONG_NAME_PATTERN.test(member.fullName);
  const currentMark = useMemberMark(props);
  const markAttendance = useMarkAttendance(meetingId, meetingDate);
  const setMark = (mark: AttendanceMark | null) =>
    markAttendance({ marks: [{ id: randomUUID(), memberId: member.id, mark }] });

  return (
    <Row style={[styles.row, hasLongName && styles.stackedRow]}>
      <Column fill={!hasLongName}>
        <AppText variant={nameVariant} numberOfLines={3}>
          {member.fullName}
        </AppText>
        {!isExpectedOn(member, meetingDate) && (
          <AppText variant="caption" color="textTertiary">
            {member.joinedOn > meetingDate ? 'Joined later' : 'Expired'}
          </AppText>
        )}
      </Column>
      <Row gap="xs" justify="flex-end" role="radiogroup">
        {MARK_VALUES.map((mark) => {
          const { label, tone } = ATTENDANCE_MARKS[mark];
          const isSelected = mark === currentMark;
          return (
            <Touchable
              key={mark}
              role="radio"
              aria-label={`${member.fullName}: ${label}`}
              aria-checked={isSelected}
              accessibilityHint={isSelected ? CLEAR_HINT : undefined}
              onPress={() => (isSelected ? showWarning(CLEAR_HINT) : setMark(mark))}
              onLongPress={isSelected ? () => setMark(null) : undefined}
              style={[styles.button, { backgroundColor: colors[isSelected ? tone : 'surfaceMuted'] }]}
            >
              <AppText variant="button" color={isSelected ? 'onPrimary' : 'textTertiary'} isFixedSize>
                {label[0]}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch' },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
  },
});
