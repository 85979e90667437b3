import type { ReactNode } from 'react';

import { ReportSkeleton } from '@/components/reports/ReportSkeleton';
import { AppText } from '@/components/ui/AppText';
import { DateBadge } from '@/components/ui/DateBadge';
import { HeroCard } from '@/components/ui/HeroCard';
import { HeroFigure } from '@/components/ui/HeroFigure';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { QueryList } from '@/components/ui/QueryList';
import { ATTENDANCE_MARKS } from '@/constants/meetings';
import { useOwnAttendance } from '@/hooks/useAttendance';
import { useToday } from '@/hooks/useCurrentMember';
import { formatDate } from '@/utils/dates';
import { formatOtherYear } from '@/utils/meetings';
import { formatPercentage } from '@/utils/reports';
import { formatCount } from '@/utils/text';

import { MarkCounts } from './MarkCounts';

export function OwnAttendanceSection({ onShowSchedule }: { onShowSchedule(): void }): ReactNode {
  const today = useToday();
  const query = useOwnAttendance();
  const attendance = query.data;

  const header = attendance && attendance.heldMeetingCount > 0 && (
    <>
      <HeroCard>
        <AppText variant="label" color="onHeroSecondary">
          Last 12 months
        </AppText>
        <HeroFigure>{formatPercentage(attendance.percentage)}</HeroFigure>
        <AppText color="onHeroSecondary">
          Present at {attendance.presentCount} of {formatCount(attendance.heldMeetingCount, 'meeting')}
        </AppText>
      </HeroCard>
      <MarkCounts marks={attendance.meetings.map(({ mark }) => mark)} />
    </>
  );

  return (
    <QueryList
      isGrouped
      query={{ ...query, data: attendance?.meetings }}
      getKey={({ id }) => id}
      header={header}
      renderItem={({ date, mark }) => (
        <ListRow
          title={formatDate(date, 'EEEE')}
          subtitle={formatOtherYear(date, today)}
          leading={<DateBadge date={date} />}
          trailing={mark ? <Pill {...ATTENDANCE_MARKS[mark]} /> : <Pill label="Not marked" />}
        />
      )}
      skeleton={<ReportSkeleton />}
      empty={{
        icon: 'checkbox',
        title: 'No attendance yet',
        message: 'It shows here once a leader takes the roll call.',
        action: { label: 'See coming meetings', onPress: onShowSchedule },
      }}
    />
  );
}
