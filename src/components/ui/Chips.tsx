import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { ScrollView, useWindowDimensions, View, type ViewProps } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useAccessibilitySetting } from '@/hooks/useAccessibilitySetting';
import type { Action, ChoiceProps } from '@/types/ui';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function Chip({
  label,
  onPress,
  isSelected,
  onLayout,
}: Action & Pick<ViewProps, 'onLayout'> & { isSelected?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'tab'}
      aria-selected={isSelected}
      onPress={onPress}
      onLayout={onLayout}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText variant="captionStrong" color={isSelected ? 'onPrimary' : 'textSecondary'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls out to the screen's edges. Its parent has the screen margin as padding. */
export function ChipScroller({ ref, children }: PropsWithChildren<{ ref?: Ref<ScrollView> }>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

/** Chips of which one is selected, and scrolled towards the middle of the screen. */
export function ChipTabs<Value extends string>({ options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const scrollerRef = useRef<ScrollView>(null);
  const { width: screenWidth } = useWindowDimensions();
  const isMotionReduced = useAccessibilitySetting('reduceMotion');
  const [chipCenters, setChipCenters] = useState<Record<string, number>>({});
  const scrollOffset = Math.max(0, (chipCenters[value ?? ''] ?? 0) - screenWidth / 2);

  useEffect(() => {
    scrollerRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

  return (
    <ChipScroller ref={scrollerRef}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipCenters((previous) => ({ ...previous, [option.value]: layout.x + layout.width / 2 }))
          }
        />
      ))}
    </ChipScroller>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN, marginVertical: -SPACING.xs },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
