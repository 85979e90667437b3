import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { TextInput } from 'react-native';

import { FieldError } from '@/components/ui/Field';
import { useFigureFontSize } from '@/components/ui/HeroFigure';
import { Column } from '@/components/ui/Layout';
import { FONTS, RADII, SPACING } from '@/constants/theme';
import { useFieldViewRef } from '@/context/InvalidFieldsContext';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
import { getAmountError, type ThankYouNoteValues } from '@/schemas/thankYouNote';
import { formatAmountInput, parseAmountInput } from '@/utils/amountInput';
import { formatAmountInWords } from '@/utils/money';

import { AmountCard } from './AmountCard';

/** Leaves room to paste "Rs. 10,00,00,000.00/-", and keeps a pasted paragraph from shrinking the font to nothing. */
const MAX_TEXT_LENGTH = 28;

interface AmountFieldProps {
  control: Control<ThankYouNoteValues>;
  autoFocus?: boolean;
}

/** Groups the amount as it is typed, and reads it back in lakh and crore so that an extra zero is noticed. */
export function AmountField({ control, autoFocus }: AmountFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'amountInr' });
  const viewRef = useFieldViewRef(error !== undefined);
  const text = formatAmountInput(value);
  const fontSize = useFigureFontSize(text);
  const amountInWords = getAmountError(value) ? undefined : formatAmountInWords(value);

  return (
    <Column ref={viewRef} gap="sm">
      <AmountCard label="Business closed" caption={amountInWords ?? 'What was the business worth?'}>
        <TextInput
          ref={ref}
          aria-label="Amount in rupees"
          value={text}
          onChangeText={(newText) => onChange(parseAmountInput(newText, value))}
          onBlur={onBlur}
          autoFocus={autoFocus}
          keyboardType="decimal-pad"
          keyboardAppearance={scheme}
          maxLength={MAX_TEXT_LENGTH}
          allowFontScaling={false}
          testID="fixed-size-text"
          selectionColor={colors.accent}
          style={[styles.input, value === '' && styles.emptyInput, { fontSize }]}
        />
      </AmountCard>
      <FieldError message={error?.message} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    zIndex: 1,
    alignSelf: 'stretch',
    height: 56,
    padding: 0,
    textAlign: 'center',
    fontFamily: FONTS.bold,
    color: colors.onHero,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // A rupee sign alone does not look like a field.
  emptyInput: { marginHorizontal: SPACING.xxl, borderRadius: RADII.input, backgroundColor: colors.heroTrack },
}));
