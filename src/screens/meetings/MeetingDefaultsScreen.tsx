import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { TimeField } from '@/components/ui/DateTimeFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { OptionField } from '@/components/ui/OptionField';
import { TextField } from '@/components/ui/TextField';
import { WEEKDAY_OPTIONS } from '@/constants/meetings';
import { useAdminChapter } from '@/hooks/useAdminChapter';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useUpdateMeetingDefaults } from '@/hooks/useMeetings';
import { MAX_VENUE_LENGTH, meetingDefaultsSchema, type MeetingDefaultsValues } from '@/schemas/meeting';
import type { ScreenProps } from '@/types/navigation';
import { describeRecipients } from '@/utils/meetings';

export function MeetingDefaultsScreen({ route }: ScreenProps<'MeetingDefaults'>): ReactNode {
  const { defaults, recipientCount } = route.params;
  const { mutateAsync: updateDefaults } = useUpdateMeetingDefaults(useAdminChapter().id);
  const form = useForm<MeetingDefaultsValues>({
    resolver: yupResolver(meetingDefaultsSchema),
    defaultValues: { ...defaults, defaultWeekday: String(defaults.defaultWeekday) },
  });
  const formSubmit = useFormSubmit(form, {
    save: (values) => updateDefaults({ ...values, defaultWeekday: Number(values.defaultWeekday) }),
  });

  return (
    <FormSheet
      {...formSubmit}
      title="Default schedule"
      subtitle={describeRecipients(recipientCount)}
      submitLabel="Save and notify"
    >
      <OptionField
        control={form.control}
        name="defaultWeekday"
        label="Meeting day"
        hint="Today’s meeting, and moved or cancelled ones, stay as they are."
        options={WEEKDAY_OPTIONS}
      />
      <TimeField control={form.control} name="defaultTime" label="Meeting time" />
      <TextField
        control={form.control}
        name="venue"
        label="Venue"
        icon="location-outline"
        placeholder="Hall and street"
        autoCapitalize="words"
        returnKeyType="done"
        characterLimit={MAX_VENUE_LENGTH}
      />
    </FormSheet>
  );
}
