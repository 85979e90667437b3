import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';

const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 3;
const LABEL_CHARACTER_WIDTH = 8;
const LABEL_PROPS = { variant: 'footnote', color: 'textTertiary' } as const;
const LAST_LABEL_PROPS = { variant: 'tab', color: 'text' } as const;
/** Takes the height of a line of text, which keeps all bars on one baseline. */
const BLANK_LINE = '\u00A0';

export interface Bar {
  key: string;
  value: number;
  /** Shown above the bar. */
  valueLabel: string;
  /** Shown below the bar. */
  label: string;
  /** Shown below `label` when another bar has the same one, such as the year of a month. */
  labelQualifier: string;
  accessibilityLabel: string;
}

interface BarChartProps {
  /** Oldest first. The last bar is emphasised. */
  bars: Bar[];
  /** The value of a full-height bar. The default is the largest value. */
  maxValue?: number;
}

/** Bars that share the available width. When their labels need more, the chart scrolls and opens at its end. */
export function BarChart({ bars, maxValue }: BarChartProps): ReactNode {
  const styles = useStyles();
  const scrollerRef = useRef<ScrollView>(null);
  const fullHeightValue = maxValue ?? Math.max(1, ...bars.map(({ value }) => value));
  // Every column starts from the width of the longest label, which keeps the bars equally wide.
  const labelLength = Math.max(...bars.flatMap(({ label, valueLabel }) => [label.length, valueLabel.length]));
  const labelStyle = { minWidth: labelLength * LABEL_CHARACTER_WIDTH, paddingHorizontal: 2 };
  const isLabelRepeated = ({ label }: Bar) => bars.filter((bar) => bar.label === label).length > 1;
  const hasQualifierRow = bars.some(isLabelRepeated);

  return (
    <ScrollView
      ref={scrollerRef}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      onContentSizeChange={() => scrollerRef.current?.scrollToEnd({ animated: false })}
    >
      {bars.map((bar, index) => {
        const { key, value, valueLabel, label, accessibilityLabel } = bar;
        const isLast = index === bars.length - 1;
        const labelProps = isLast ? LAST_LABEL_PROPS : LABEL_PROPS;
        const height = Math.max(MIN_BAR_HEIGHT, (value / fullHeightValue) * MAX_BAR_HEIGHT);
        return (
          <View key={key} accessible aria-label={accessibilityLabel} style={styles.column}>
            <AppText variant="tab" color="textSecondary" align="center">
              {valueLabel}
            </AppText>
            <View style={[styles.bar, isLast && styles.lastBar, { height }]} />
            <AppText {...labelProps} align="center" style={labelStyle}>
              {label}
            </AppText>
            {hasQualifierRow && (
              <AppText {...labelProps} align="center">
                {isLabelRepeated(bar) ? bar.labelQualifier : BLANK_LINE}
              </AppText>
            )}
          </View>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, alignItems: 'flex-end', justifyContent: 'space-around' },
  column: { flexGrow: 1, maxWidth: 72, gap: SPACING.xs },
  bar: { marginHorizontal: 3, borderRadius: 6, backgroundColor: colors.chartMuted },
  lastBar: { backgroundColor: colors.primary },
}));
