import { useNavigation } from '@react-navigation/native';

import type { ChapterMeeting, ChapterMeetingKind } from '@/types/api';
import type { Option } from '@/types/ui';
import { formatDate, formatTime } from '@/utils/dates';
import { describeMeetingChange } from '@/utils/meetings';
import { joinDetails } from '@/utils/text';

import { useRunIfActive, useToday } from './useCurrentMember';
import { useOptionSheet } from './usePickers';

const OPTIONS: Option<ChapterMeetingKind>[] = [
  { value: 'regular', label: 'Restore', description: 'Back to its usual day and time', icon: 'arrow-undo' },
  { value: 'override', label: 'Move', description: 'To another date or time', icon: 'swap-horizontal', tone: 'info' },
  {
    value: 'emergency',
    label: 'Emergency reschedule',
    description: 'At short notice, with a reason',
    icon: 'warning',
    tone: 'warning',
  },
  {
    value: 'cancelled',
    label: 'Cancel meeting',
    description: 'You can restore it later',
    icon: 'close',
    tone: 'danger',
  },
];

/** Returns a function that opens the menu of changes that a leader can make to a meeting. */
export function useMeetingMenu(): (meeting: ChapterMeeting, recipientCount?: number) => void {
  const navigation = useNavigation();
  const today = useToday();
  const openOptionSheet = useOptionSheet();
  const runIfActive = useRunIfActive('admin');

  return (meeting, recipientCount) => {
    const isOffered: Record<ChapterMeetingKind, boolean> = {
      regular: meeting.kind !== 'regular',
      override: true,
      emergency: meeting.kind !== 'cancelled' && meeting.date >= today,
      cancelled: meeting.kind !== 'cancelled',
    };
    const menu = {
      title: formatDate(meeting.date, 'EEEE d MMM'),
      subtitle: joinDetails(formatTime(meeting.time), describeMeetingChange(meeting)),
      options: OPTIONS.filter(({ value }) => isOffered[value]),
    };
    runIfActive(() =>
      openOptionSheet(menu, (kind) => navigation.navigate('ChangeMeeting', { meeting, kind, recipientCount })),
    );
  };
}
