import type { ReactNode } from 'react';

import { AdminExpiryBanner } from '@/components/admin/AdminExpiryBanner';
import { AdminHeader } from '@/components/admin/AdminHeader';
import { MeetingRow } from '@/components/meetings/MeetingRow';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { QueryList } from '@/components/ui/QueryList';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TextButton } from '@/components/ui/TextButton';
import { WEEKDAY_NAMES } from '@/constants/meetings';
import { useAdminChapter } from '@/hooks/useAdminChapter';
import { useRunIfActive } from '@/hooks/useCurrentMember';
import { useMeetingMenu } from '@/hooks/useMeetingMenu';
import { useMeetingSchedule } from '@/hooks/useMeetings';
import type { MeetingSchedule } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { formatTime } from '@/utils/dates';
import { describeMeetingChange } from '@/utils/meetings';

export function MeetingSettingsScreen({ navigation }: ScreenProps<'MeetingSettings'>): ReactNode {
  const query = useMeetingSchedule(useAdminChapter().id);
  const openMenu = useMeetingMenu();
  const runIfActive = useRunIfActive('admin');
  const schedule = query.data;

  function openDefaults({ meetings, recipientCount, ...defaults }: MeetingSchedule): void {
    runIfActive(() => navigation.navigate('MeetingDefaults', { defaults, recipientCount }));
  }

  const header = schedule && (
    <>
      <AdminExpiryBanner />
      <RowGroup>
        <ListRow
          title={`Every ${WEEKDAY_NAMES[schedule.defaultWeekday]}, ${formatTime(schedule.defaultTime)}`}
          subtitle={schedule.venue || 'No venue yet'}
          leading={<IconDisc icon="repeat" />}
          control={<TextButton label="Change" onPress={() => openDefaults(schedule)} />}
        />
      </RowGroup>
      {schedule.meetings.length > 0 && <SectionHeading>Coming up</SectionHeading>}
    </>
  );

  return (
    <Screen header={<AdminHeader title="Meeting settings" />}>
      <QueryList
        isGrouped
        query={{ ...query, data: schedule?.meetings }}
        getKey={({ id }) => id}
        header={header}
        renderItem={(meeting) => (
          <MeetingRow
            meeting={meeting}
            subtitle={describeMeetingChange(meeting) || 'Regular'}
            onPress={() => openMenu(meeting, schedule?.recipientCount)}
          />
        )}
        empty={{
          icon: 'calendar',
          title: 'No meetings scheduled',
          message: 'Save the default schedule to plan the next 26 weeks.',
          action: schedule && { label: 'Set the schedule', onPress: () => openDefaults(schedule) },
        }}
      />
    </Screen>
  );
}
