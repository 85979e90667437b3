import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { BarChart } from '@/components/ui/BarChart';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/FigureRow';
import { HeroCard } from '@/components/ui/HeroCard';
import { HeroFigure } from '@/components/ui/HeroFigure';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TextButton } from '@/components/ui/TextButton';
import type { AttendanceReport } from '@/types/api';
import { formatDate } from '@/utils/dates';
import { formatDateRange, formatPercentage, getAttendanceTrend } from '@/utils/reports';

const COLLAPSED_MEETING_COUNT = 3;

export function AttendanceOverview({ report }: { report: AttendanceReport }): ReactNode {
  const { averagePercentage, heldMeetings, unmarkedMeetings, rows } = report;
  const bars = getAttendanceTrend(heldMeetings).map(({ period, label, year, percentage }) => ({
    key: period,
    label,
    labelQualifier: year,
    value: percentage,
    valueLabel: formatPercentage(percentage),
    accessibilityLabel: `${period}: ${formatPercentage(percentage)}`,
  }));

  return (
    <>
      <HeroCard>
        <AppText variant="label" color="onHeroSecondary">
          {formatDateRange(report)}
        </AppText>
        <HeroFigure>{formatPercentage(averagePercentage)}</HeroFigure>
        <AppText variant="caption" color="onHeroSecondary">
          chapter average
        </AppText>
        <FigureRow
          isOnHero
          figures={[
            { label: heldMeetings.length === 1 ? 'meeting held' : 'meetings held', value: heldMeetings.length },
            {
              label: 'never missed',
              value: rows.filter((row) => row.presentCount > 0 && row.presentCount === row.heldMeetingCount).length,
            },
            { label: 'often absent', value: rows.filter((row) => row.hasFrequentAbsences).length },
          ]}
        />
      </HeroCard>
      {bars.length > 1 && (
        <Card>
          <SectionLabel>Trend</SectionLabel>
          <BarChart bars={bars} maxValue={100} />
        </Card>
      )}
      {unmarkedMeetings.length > 0 && <UnmarkedMeetings meetings={unmarkedMeetings} />}
    </>
  );
}

function UnmarkedMeetings({ meetings }: { meetings: AttendanceReport['unmarkedMeetings'] }): ReactNode {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownMeetings = meetings.slice(isExpanded ? 0 : -COLLAPSED_MEETING_COUNT).reverse();
  const expandButton = shownMeetings.length < meetings.length && (
    <TextButton label={`Show all ${meetings.length}`} isInline onPress={() => setIsExpanded(true)} />
  );
  return (
    <>
      <SectionHeading trailing={expandButton}>Attendance not taken</SectionHeading>
      <RowGroup>
        {shownMeetings.map(({ id, date }) => (
          <ListRow
            key={id}
            title={formatDate(date, 'EEE d MMM yyyy')}
            subtitle="Not counted until it’s marked"
            leading={<IconDisc icon="alert" tone="warning" />}
            onPress={() => navigation.navigate('RollCall', { meetingId: id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
