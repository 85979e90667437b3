import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { useDependencies } from '@/context/DependenciesContext';
import { useTheme } from '@/context/ThemeContext';
import type { DateTimeDialogProps } from '@/types/dependencies';
import { formatDate, formatTime, parseTime, toDateString, toTimeString } from '@/utils/dates';

import type { FieldProps } from './Field';
import { Icon } from './Icon';
import { SelectField } from './SelectField';

interface BoundFieldProps<Values extends FieldValues, Output> extends Omit<FieldProps, 'error'> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

interface DateLimits {
  minimumDate?: string;
  maximumDate?: string;
  /** A date-fns pattern, for a field too narrow for the default. */
  pattern?: string;
}

/** A field whose form value is `YYYY-MM-DD`. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  minimumDate,
  maximumDate,
  pattern = 'EEE d MMM yyyy',
  ...fieldProps
}: BoundFieldProps<Values, Output> & DateLimits): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <DialogField
      {...fieldProps}
      mode="date"
      title={formatDate(field.value, pattern)}
      error={fieldState.error?.message}
      value={parseISO(field.value)}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      maximumDate={maximumDate ? parseISO(maximumDate) : undefined}
      onConfirm={(date) => field.onChange(toDateString(date))}
    />
  );
}

/** A field whose form value is `HH:mm`. */
export function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: BoundFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <DialogField
      {...fieldProps}
      mode="time"
      title={formatTime(field.value)}
      error={fieldState.error?.message}
      value={parseTime(field.value)}
      onConfirm={(date) => field.onChange(toTimeString(date))}
    />
  );
}

type DialogFieldProps = FieldProps & Omit<DateTimeDialogProps, 'appearance' | 'onDismiss'> & { title: string };

function DialogField({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  ...selectProps
}: DialogFieldProps): ReactNode {
  const { DateTimeDialog } = useDependencies();
  const { scheme, colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        {...selectProps}
        leading={<Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} size={18} color="textSecondary" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeDialog
          mode={mode}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          appearance={{
            scheme,
            accentColor: colors.primary,
            surfaceColor: colors.surface,
            backdropColor: colors.backdrop,
          }}
          onDismiss={() => setIsOpen(false)}
          onConfirm={(date) => {
            setIsOpen(false);
            onConfirm(date);
          }}
        />
      )}
    </>
  );
}
