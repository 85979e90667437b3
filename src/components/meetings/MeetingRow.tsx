import type { ReactNode } from 'react';

import { DateBadge } from '@/components/ui/DateBadge';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useToday } from '@/hooks/useCurrentMember';
import type { ChapterMeeting } from '@/types/api';
import { formatDate } from '@/utils/dates';
import { formatMeetingStart } from '@/utils/meetings';

const KIND_PILLS = {
  override: { label: 'Moved', tone: 'warning' },
  emergency: { label: 'Emergency', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
} as const;

type MeetingRowProps = Pick<ListRowProps, 'subtitle' | 'trailing' | 'control' | 'onPress'> & {
  meeting: ChapterMeeting;
};

/** A changed meeting has a pill, unless `trailing` replaces it. */
export function MeetingRow({ meeting, ...rowProps }: MeetingRowProps): ReactNode {
  const today = useToday();
  const { kind, date } = meeting;
  return (
    <ListRow
      title={kind === 'cancelled' ? formatDate(date, 'EEEE') : formatMeetingStart(meeting, today)}
      leading={<DateBadge date={date} />}
      trailing={kind === 'regular' ? undefined : <Pill {...KIND_PILLS[kind]} />}
      {...rowProps}
    />
  );
}
