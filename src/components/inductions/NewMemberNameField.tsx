import type { ReactNode } from 'react';
import type { Control, Path } from 'react-hook-form';

import { TextField } from '@/components/ui/TextField';

interface NewMemberNameFieldProps<Values extends { fullName: string }> {
  control: Control<Values>;
  /** Moves the focus on, in a form that has another text field. */
  onNext?(): void;
}

export function NewMemberNameField<Values extends { fullName: string }>({
  control,
  onNext,
}: NewMemberNameFieldProps<Values>): ReactNode {
  return (
    <TextField
      control={control}
      name={'fullName' as Path<Values>}
      label="New member’s name"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType={onNext ? 'next' : 'done'}
      onSubmitEditing={onNext}
    />
  );
}
