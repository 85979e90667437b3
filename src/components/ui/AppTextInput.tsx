import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FONTS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A bare input in the app's font and colours. The box around it shows the focus. */
export function AppTextInput({ style, ...props }: AppTextInputProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      keyboardAppearance={scheme}
      {...props}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: on iOS it moves the text of a single-line input off centre.
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
