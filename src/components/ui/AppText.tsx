import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { TYPOGRAPHY, type ColorName, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

interface AppTextProps extends Omit<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'> {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives every digit the same width, for figures in a column. */
  isTabular?: boolean;
  /** Ignores the phone's text size. Only for text that is already very large, or sits in a shape that cannot grow. */
  isFixedSize?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  isFixedSize,
  style,
  ...props
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      allowFontScaling={!isFixedSize}
      testID={isFixedSize ? 'fixed-size-text' : undefined}
      {...props}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, isTabular && styles.tabular, style]}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
