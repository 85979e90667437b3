import type { ReactNode } from 'react';

import { AdminHeader } from '@/components/admin/AdminHeader';
import { AttendanceForm } from '@/components/attendance/AttendanceForm';
import { ReportSkeleton } from '@/components/reports/ReportSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { QueryContent } from '@/components/ui/ScrollContent';
import { useRollCall } from '@/hooks/useAttendance';
import { useRunIfActive, useToday } from '@/hooks/useCurrentMember';
import type { ScreenProps } from '@/types/navigation';

export function RollCallScreen({ navigation, route }: ScreenProps<'RollCall'>): ReactNode {
  const today = useToday();
  const runIfActive = useRunIfActive('admin');
  const query = useRollCall(route.params?.meetingId);
  const { members = [], meeting } = query.data ?? {};
  const header = (
    <AdminHeader
      title="Attendance"
      trailing={
        <IconButton
          icon="stats-chart-outline"
          label="Attendance report"
          onPress={() => navigation.navigate('AttendanceReport')}
        />
      }
    />
  );

  if (meeting && meeting.kind !== 'cancelled' && meeting.date <= today) {
    return (
      <AttendanceForm key={meeting.id} header={header} members={members} meeting={meeting} refetch={query.refetch} />
    );
  }

  const emptyState = meeting
    ? {
        title: meeting.kind === 'cancelled' ? 'This meeting was cancelled' : 'This meeting is still to come',
        message: 'Attendance can be marked only for a meeting that was held.',
        action: { label: 'See all meetings', onPress: () => navigation.navigate('MeetingPicker') },
      }
    : {
        title: 'No meeting to mark yet',
        message: 'The roll call opens on the day of your first meeting.',
        action: {
          label: 'Add a past meeting',
          onPress: () => runIfActive(() => navigation.navigate('AddPastMeeting')),
        },
      };
  return (
    <Screen header={header}>
      <QueryContent query={query} skeleton={<ReportSkeleton />}>
        {() => <EmptyState icon="checkbox" {...emptyState} />}
      </QueryContent>
    </Screen>
  );
}
