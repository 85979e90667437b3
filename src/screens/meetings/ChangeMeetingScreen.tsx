import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { DateField, TimeField } from '@/components/ui/DateTimeFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { Column, Row } from '@/components/ui/Layout';
import { TextField } from '@/components/ui/TextField';
import { useToday } from '@/hooks/useCurrentMember';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useUpdateMeeting } from '@/hooks/useMeetings';
import { MAX_REASON_LENGTH, meetingChangeSchema, type MeetingChangeValues } from '@/schemas/meeting';
import type { ChapterMeetingKind } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { formatDate } from '@/utils/dates';
import { describeRecipients } from '@/utils/meetings';
import { joinDetails } from '@/utils/text';

const SHEET_TEXTS: Record<ChapterMeetingKind, { title: string; verb: string }> = {
  regular: { title: 'Restore meeting', verb: 'Restore' },
  override: { title: 'Move meeting', verb: 'Move' },
  emergency: { title: 'Emergency reschedule', verb: 'Reschedule' },
  cancelled: { title: 'Cancel this meeting?', verb: 'Cancel' },
};

export function ChangeMeetingScreen({ route }: ScreenProps<'ChangeMeeting'>): ReactNode {
  const { meeting, kind, recipientCount } = route.params;
  const today = useToday();
  const datePattern = useIsNarrowScreen() ? 'd MMM' : 'EEE d MMM';
  const { mutateAsync: updateMeeting } = useUpdateMeeting(meeting);
  const form = useForm<MeetingChangeValues>({
    resolver: yupResolver(meetingChangeSchema),
    defaultValues: {
      kind,
      date: meeting.date,
      time: meeting.time,
      reason: (kind === meeting.kind && meeting.reason) || '',
    },
  });
  const formSubmit = useFormSubmit(form, { save: (values) => updateMeeting(values) });
  const { title, verb } = SHEET_TEXTS[kind];
  const isPast = meeting.date < today;

  return (
    <FormSheet
      {...formSubmit}
      title={title}
      subtitle={joinDetails(formatDate(meeting.date, 'EEEE d MMM'), describeRecipients(recipientCount))}
      submitLabel={isPast ? `${verb} meeting` : `${verb} and notify`}
      isDestructive={kind === 'cancelled'}
    >
      {kind === 'cancelled' && meeting.hasAttendance && (
        <Banner
          tone="danger"
          icon="alert-circle"
          message="Its attendance will stop counting, and members lose the points they earned there."
        />
      )}
      {(kind === 'override' || kind === 'emergency') && (
        <Row align="flex-start">
          <Column fill>
            <DateField
              control={form.control}
              name="date"
              label="New date"
              pattern={datePattern}
              minimumDate={isPast ? undefined : today}
            />
          </Column>
          <Column fill>
            <TimeField control={form.control} name="time" label="Time" />
          </Column>
        </Row>
      )}
      {kind === 'regular' ? (
        <AppText color="textSecondary">The meeting goes back to its usual day and time.</AppText>
      ) : (
        <TextField
          multiline
          control={form.control}
          name="reason"
          label={kind === 'emergency' ? 'Reason' : 'Reason (optional)'}
          placeholder="Members will see this"
          characterLimit={MAX_REASON_LENGTH}
        />
      )}
    </FormSheet>
  );
}
