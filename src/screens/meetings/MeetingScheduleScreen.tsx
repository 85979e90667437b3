import type { ReactNode } from 'react';

import { OwnAttendanceSection } from '@/components/attendance/OwnAttendanceSection';
import { ComingMeetingsSection } from '@/components/meetings/ComingMeetingsSection';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ScreenProps } from '@/types/navigation';
import { toOptions } from '@/utils/options';

const SECTION_OPTIONS = toOptions({ schedule: 'Schedule', attendance: 'Your attendance' });

export function MeetingScheduleScreen({ navigation, route }: ScreenProps<'MeetingSchedule'>): ReactNode {
  const section = route.params?.section ?? 'schedule';
  const showSection = (value: typeof section) => navigation.setParams({ section: value });
  return (
    <Screen
      header={<ScreenHeader title="Chapter meetings" />}
      controls={<SegmentedControl options={SECTION_OPTIONS} value={section} onChange={showSection} />}
    >
      {section === 'schedule' ? (
        <ComingMeetingsSection />
      ) : (
        <OwnAttendanceSection onShowSchedule={() => showSection('schedule')} />
      )}
    </Screen>
  );
}
