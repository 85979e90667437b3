import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { TextField } from '@/components/ui/TextField';
import { MAX_NOTE_LENGTH, type ThankYouNoteValues } from '@/schemas/thankYouNote';

export function NoteTextField({ control }: { control: Control<ThankYouNoteValues> }): ReactNode {
  return (
    <TextField
      control={control}
      name="note"
      label="Note (optional)"
      placeholder="What closed, and a word of thanks"
      multiline
      characterLimit={MAX_NOTE_LENGTH}
    />
  );
}
