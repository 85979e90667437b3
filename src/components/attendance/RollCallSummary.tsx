import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { OutboxEntryBanner } from '@/components/outbox/OutboxEntryBanner';
import { Card } from '@/components/ui/Card';
import { DateBadge } from '@/components/ui/DateBadge';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/theme';
import { useRollCallProgress } from '@/hooks/useAttendanceMarks';
import { useToday } from '@/hooks/useCurrentMember';
import type { RollCallMeeting, RollCallMember } from '@/types/api';
import { formatMeetingStart, formatOtherYear } from '@/utils/meetings';
import { joinDetails } from '@/utils/text';

import { MarkCounts } from './MarkCounts';

export interface RollCallProps {
  members: RollCallMember[];
  meeting: RollCallMeeting;
}

/** The meeting and how far its roll call has got. It opens the list of other meetings. */
export function RollCallMeetingCard({ members, meeting }: RollCallProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { marks, unmarkedCount, entry } = useRollCallProgress(members, meeting);
  const totalCount = marks.length + unmarkedCount;
  const progress = `${marks.length} of ${totalCount} marked`;

  return (
    <Card style={styles.card}>
      <ListRow
        title={formatMeetingStart(meeting, today)}
        subtitle={joinDetails(progress, entry?.status === 'pending' ? 'Pending' : formatOtherYear(meeting.date, today))}
        leading={<DateBadge date={meeting.date} />}
        trailing={<Icon name="chevron-down" size={18} />}
        onPress={() => navigation.navigate('MeetingPicker')}
      />
      <ProgressBar fraction={marks.length / Math.max(1, totalCount)} label="Members marked" />
    </Card>
  );
}

/** The running counts, below the server's reason if it refused the marks. */
export function RollCallCounts({ members, meeting }: RollCallProps): ReactNode {
  const { marks, entry } = useRollCallProgress(members, meeting);
  return (
    <>
      {entry?.status === 'failed' && <OutboxEntryBanner entry={entry} />}
      <MarkCounts marks={marks} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0, paddingBottom: SPACING.md },
});
