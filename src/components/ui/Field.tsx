import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useFieldViewRef } from '@/context/InvalidFieldsContext';
import { useTheme } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { SectionLabel } from './SectionLabel';

export interface FieldProps {
  label: string;
  /** An inline text button beside the label. */
  labelTrailing?: ReactNode;
  hint?: string;
  error?: string;
}

/** A control with its label above it, and its error or hint below. */
export function Field({ label, labelTrailing, hint, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  const viewRef = useFieldViewRef(Boolean(error));
  return (
    <Column ref={viewRef} style={styles.field}>
      <SectionLabel trailing={labelTrailing}>{label}</SectionLabel>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" color="textTertiary">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Row align="flex-start" role="alert" aria-live="polite" style={styles.field}>
      <Icon name="alert-circle" size={17} color="danger" />
      <AppText variant="caption" color="danger" style={styles.errorText}>
        {message}
      </AppText>
    </Row>
  );
}

/** The bordered box of an input. The thicker border of a focused or invalid one does not move its content. */
export function useInputBoxStyle({
  hasError,
  isFocused,
  isLocked,
}: {
  hasError?: boolean;
  isFocused?: boolean;
  isLocked?: boolean;
}): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  if (isLocked) return [styles.box, { borderColor: colors.border, backgroundColor: colors.surfaceMuted }];
  const restingColor = isFocused ? colors.primary : colors.inputBorder;
  return [
    styles.box,
    (hasError || isFocused) && styles.emphasizedBox,
    { borderColor: hasError ? colors.danger : restingColor, backgroundColor: colors.surface },
  ];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  errorText: { flex: 1 },
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
  emphasizedBox: { paddingHorizontal: 13, paddingVertical: 0, borderWidth: 2 },
});
