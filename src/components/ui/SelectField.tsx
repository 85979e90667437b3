import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Field, useInputBoxStyle, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  /** The chosen value as text, or undefined to show `placeholder`. */
  title: string | undefined;
  subtitle?: string;
  placeholder?: string;
  leading?: ReactNode;
  /** Shows the value with a lock in place of the chevron. */
  isLocked?: boolean;
  onPress(): void;
  onClear?(): void;
}

/** A field whose value is chosen in a picker, a sheet or a dialog. */
export function SelectField({
  title,
  subtitle,
  placeholder = 'Choose',
  leading,
  isLocked,
  onPress,
  onClear,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  const boxStyle = useInputBoxStyle({ hasError: Boolean(fieldProps.error), isLocked });
  const isClearable = onClear && title !== undefined && !isLocked;

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <View style={boxStyle}>
        <Touchable
          aria-label={`${fieldProps.label}: ${title ?? placeholder}`}
          disabled={isLocked}
          onPress={openPicker}
          style={styles.value}
        >
          {leading}
          <Column fill>
            <AppText
              variant={subtitle === undefined ? 'body' : 'bodyStrong'}
              color={title ? 'text' : 'textTertiary'}
              numberOfLines={2}
            >
              {title ?? placeholder}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" color="textTertiary" numberOfLines={1}>
                {subtitle}
              </AppText>
            ) : null}
          </Column>
          {!isClearable && (
            <Icon name={isLocked ? 'lock-closed-outline' : 'chevron-down'} size={17} color="textSecondary" />
          )}
        </Touchable>
        {isClearable && (
          <Touchable aria-label={`Clear ${fieldProps.label}`} onPress={onClear} style={styles.clearButton}>
            <Icon name="close" />
          </Touchable>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, minHeight: 46, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 6 },
  clearButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginRight: -SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
