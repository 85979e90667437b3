import type { ReactElement, ReactNode } from 'react';

import { AdminHeader } from '@/components/admin/AdminHeader';
import { MeetingRow } from '@/components/meetings/MeetingRow';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { QueryList } from '@/components/ui/QueryList';
import { Screen, ScreenFooter } from '@/components/ui/Screen';
import { useAdminChapter } from '@/hooks/useAdminChapter';
import { useRunIfActive, useToday } from '@/hooks/useCurrentMember';
import { useMeetingMenu } from '@/hooks/useMeetingMenu';
import { usePastMeetings } from '@/hooks/useMeetings';
import type { ChapterMeeting } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { formatDate } from '@/utils/dates';
import { describeMeetingChange, formatOtherYear } from '@/utils/meetings';
import { joinDetails } from '@/utils/text';

export function MeetingPickerScreen({ navigation }: ScreenProps<'MeetingPicker'>): ReactNode {
  const today = useToday();
  const query = usePastMeetings(useAdminChapter().id);
  const openMenu = useMeetingMenu();
  const runIfActive = useRunIfActive('admin');

  function renderMeeting(meeting: ChapterMeeting): ReactElement {
    const year = formatOtherYear(meeting.date, today);
    if (meeting.kind === 'cancelled') {
      const subtitle = joinDetails(year, describeMeetingChange(meeting));
      return <MeetingRow meeting={meeting} subtitle={subtitle} onPress={() => openMenu(meeting)} />;
    }
    const menuLabel = `Change the meeting of ${formatDate(meeting.date)}`;
    return (
      <MeetingRow
        meeting={meeting}
        subtitle={joinDetails(year, meeting.hasAttendance ? 'Roll call taken' : 'No roll call')}
        trailing={meeting.hasAttendance ? null : <Icon name="alert-circle" color="warning" />}
        control={<IconButton icon="ellipsis-horizontal" label={menuLabel} onPress={() => openMenu(meeting)} />}
        onPress={() => navigation.popTo('RollCall', { meetingId: meeting.id })}
      />
    );
  }

  return (
    <Screen header={<AdminHeader title="Choose a meeting" />}>
      <QueryList
        isGrouped
        query={query}
        getKey={({ id }) => id}
        renderItem={renderMeeting}
        empty={{ icon: 'calendar', title: 'No meetings yet', message: 'Add one that was held to mark its attendance.' }}
      />
      <ScreenFooter>
        <Button
          label="Add a past meeting"
          icon="add"
          variant="secondary"
          onPress={() => runIfActive(() => navigation.navigate('AddPastMeeting'))}
        />
      </ScreenFooter>
    </Screen>
  );
}
