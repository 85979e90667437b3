import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { useInputBoxStyle } from '@/components/ui/Field';
import { Row } from '@/components/ui/Layout';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange(code: string): void;
}

/** Six boxes under one invisible input, so that paste and the phone's autofill deliver the whole code. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps): ReactNode {
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <DigitBox key={index} digit={code[index]} hasError={hasError} isFocused={index === code.length} />
        ))}
      </Row>
      <AppTextInput
        aria-label="Six-digit code"
        value={code}
        // No maxLength: it would cut a pasted "123 456" before the space is removed.
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

function DigitBox({
  digit,
  ...state
}: {
  digit: string | undefined;
  hasError: boolean;
  isFocused: boolean;
}): ReactNode {
  return (
    <View style={[useInputBoxStyle(state), styles.box]}>
      <AppText variant="title">{digit}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS sends no touches to a view whose opacity is below 0.01, and caretHidden would remove the Paste menu.
  // With the smallest font, a tap on any box puts the caret after the last digit.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
  box: { flex: 1, minHeight: 56, justifyContent: 'center', paddingHorizontal: 0 },
});
