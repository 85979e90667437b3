import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import type { ChoiceProps } from '@/types/ui';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends string>({ options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText variant="captionStrong" color={isSelected ? 'primary' : 'textTertiary'} align="center">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADII.input, backgroundColor: colors.surfaceMuted },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: SPACING.xs },
  thumb: { flexGrow: 1, justifyContent: 'center', borderRadius: RADII.input - 3 },
  selectedThumb: { backgroundColor: colors.segmentThumb, boxShadow: SHADOWS.raised },
}));
