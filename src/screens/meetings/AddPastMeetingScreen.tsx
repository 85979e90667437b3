import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { DateField, TimeField } from '@/components/ui/DateTimeFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { useAdminChapter } from '@/hooks/useAdminChapter';
import { useToday } from '@/hooks/useCurrentMember';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useCreateMeeting, useMeetingSchedule } from '@/hooks/useMeetings';
import { useRecordId } from '@/hooks/useRecordId';
import { meetingStartSchema, type MeetingStartValues } from '@/schemas/meeting';
import type { ScreenProps } from '@/types/navigation';

/** Shown until the chapter's own default time has loaded. */
const FALLBACK_TIME = '07:30';

export function AddPastMeetingScreen({ navigation }: ScreenProps<'AddPastMeeting'>): ReactNode {
  const id = useRecordId();
  const today = useToday();
  const { id: chapterId } = useAdminChapter();
  const { data: schedule } = useMeetingSchedule(chapterId);
  const { mutateAsync: createMeeting } = useCreateMeeting();
  const form = useForm<MeetingStartValues>({
    resolver: yupResolver(meetingStartSchema),
    values: { date: today, time: schedule?.defaultTime ?? FALLBACK_TIME },
    resetOptions: { keepDirtyValues: true },
  });
  const formSubmit = useFormSubmit(form, {
    save: (start) => createMeeting({ id, chapterId, ...start }),
    onSaved: () => navigation.popTo('RollCall', { meetingId: id }),
  });

  return (
    <FormSheet
      {...formSubmit}
      title="Add a past meeting"
      subtitle="Members are not notified"
      submitLabel="Add and mark attendance"
    >
      <DateField control={form.control} name="date" label="Date" maximumDate={today} />
      <TimeField control={form.control} name="time" label="Time" />
    </FormSheet>
  );
}
