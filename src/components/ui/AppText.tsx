import { Children, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { TYPOGRAPHY, type ColorName, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { insertNoBreakSpaces } from '@/utils/lineBreaks';

/** Devanagari to Sinhala. Their vowel signs reach beyond Inter's line box, and a phone clips text to that box. */
const INDIC_CHARACTER = /[\u0900-\u0DFF]/;
const INDIC_LINE_HEIGHT_RATIO = 1.5;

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
  children,
  ...props
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const indicStyle = hasIndicText(children) && {
    lineHeight: Math.ceil(TYPOGRAPHY[variant].fontSize * INDIC_LINE_HEIGHT_RATIO),
    // Letter spacing breaks the line that joins the letters of a word.
    letterSpacing: 0,
  };
  return (
    <Text
      allowFontScaling={!isFixedSize}
      testID={isFixedSize ? 'fixed-size-text' : undefined}
      {...props}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        indicStyle,
        style,
      ]}
    >
      {Array.isArray(children) ? Children.map(children, formatChild) : formatChild(children)}
    </Text>
  );
}

function formatChild(child: ReactNode): ReactNode {
  return typeof child === 'string' ? insertNoBreakSpaces(child) : child;
}

function hasIndicText(children: ReactNode): boolean {
  return Children.toArray(children).some((child) => typeof child === 'string' && INDIC_CHARACTER.test(child));
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
