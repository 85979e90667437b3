import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { useOptionSheet } from '@/hooks/usePickers';
import type { Option } from '@/types/ui';

import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

interface OptionFieldProps<Values extends FieldValues, Output> extends Omit<FieldProps, 'error'> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  options: readonly Option[];
}

/** A form field whose value is chosen in an option sheet. A value that is not among `options` shows as it is. */
export function OptionField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...fieldProps
}: OptionFieldProps<Values, Output>): ReactNode {
  const openOptionSheet = useOptionSheet();
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      {...fieldProps}
      title={options.find(({ value }) => value === field.value)?.label ?? field.value}
      error={fieldState.error?.message}
      onPress={() => openOptionSheet({ title: fieldProps.label, options, selectedValue: field.value }, field.onChange)}
    />
  );
}
