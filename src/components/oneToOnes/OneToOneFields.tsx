import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { ChoiceButtons } from '@/components/ui/ChoiceButtons';
import { DateField } from '@/components/ui/DateTimeFields';
import { Field } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { ONE_TO_ONE_MODES } from '@/constants/oneToOnes';
import { useToday } from '@/hooks/useCurrentMember';
import { MAX_TOPICS_LENGTH, type OneToOneValues } from '@/schemas/oneToOne';
import { toOptions } from '@/utils/options';

const MODE_OPTIONS = toOptions(ONE_TO_ONE_MODES);

/** The fields of a 1-to-1 that its author can still edit after saving. */
export function OneToOneFields({ control }: { control: Control<OneToOneValues> }): ReactNode {
  const today = useToday();
  const { field: modeField } = useController({ control, name: 'mode' });
  return (
    <>
      <DateField control={control} name="date" label="Date" maximumDate={today} />
      <Field label="How you met">
        <ChoiceButtons options={MODE_OPTIONS} value={modeField.value} onChange={modeField.onChange} />
      </Field>
      <TextField
        control={control}
        name="topics"
        label="Topics"
        placeholder="What you discussed, and what happens next"
        hint="Only the two of you can read this."
        multiline
        characterLimit={MAX_TOPICS_LENGTH}
      />
    </>
  );
}
