import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { TYPOGRAPHY } from '@/constants/theme';
import type { IconName } from '@/types/ui';
import { groupAmountInput, parseAmountInput } from '@/utils/amountInput';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { CharacterCounter } from './CharacterCounter';
import { Field, useInputBoxStyle, type FieldProps } from './Field';
import { Icon } from './Icon';

interface TextFieldProps<Values extends FieldValues, Output>
  extends Omit<FieldProps, 'error'>, Omit<AppTextInputProps, 'maxLength'> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  icon?: IconName;
  /** Shows a counter near this length. Longer text is kept, and refused by the form's schema. */
  characterLimit?: number;
  /** Gives a multiline input more initial height, for a form whose main content is this text. */
  isTall?: boolean;
  /** Shows a number with Indian grouping as it is typed. The form's value has no commas. */
  hasDigitGrouping?: boolean;
}

/** A labelled text input bound to a react-hook-form field. Typing re-renders only this component. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  labelTrailing,
  hint,
  icon,
  characterLimit,
  isTall,
  hasDigitGrouping,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ hasError: error !== undefined, isFocused });
  const text: string = value ?? '';

  return (
    <Field label={label} labelTrailing={labelTrailing} hint={hint} error={error?.message}>
      <View style={boxStyle}>
        {icon && <Icon name={icon} size={18} color="textSecondary" />}
        <AppTextInput
          // With a next field, the keyboard stays open while the focus moves.
          submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
          {...inputProps}
          ref={ref}
          aria-label={label}
          value={hasDigitGrouping ? groupAmountInput(text) : text}
          onChangeText={(newText) => onChange(hasDigitGrouping ? parseAmountInput(newText, text) : newText)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          style={[inputProps.multiline && styles.multiline, isTall && styles.tall]}
        />
      </View>
      {characterLimit !== undefined && <CharacterCounter length={text.length} limit={characterLimit} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 92, maxHeight: 220, lineHeight: TYPOGRAPHY.body.lineHeight, textAlignVertical: 'top' },
  tall: { minHeight: 168 },
});
