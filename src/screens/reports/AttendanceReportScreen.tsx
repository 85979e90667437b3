import { useState, type ReactNode } from 'react';

import { AdminHeader } from '@/components/admin/AdminHeader';
import { AttendanceOverview } from '@/components/reports/AttendanceOverview';
import { ExportButton } from '@/components/reports/ExportButton';
import { RangeChips } from '@/components/reports/RangeChips';
import { ReportList } from '@/components/reports/ReportList';
import { ReportRow } from '@/components/reports/ReportRow';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Screen, ScreenFooter } from '@/components/ui/Screen';
import { ATTENDANCE_SORT_ORDERS, FIXED_RANGE_LABELS } from '@/constants/reports';
import { useAttendanceReport } from '@/hooks/useReports';
import type { AttendanceReportRow } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import type { DateRange, FixedRangePreset } from '@/types/reports';
import { formatPercentage } from '@/utils/reports';
import { formatCount } from '@/utils/text';

export function AttendanceReportScreen({ navigation }: ScreenProps<'AttendanceReport'>): ReactNode {
  const [selection, setSelection] = useState<FixedRangePreset | DateRange>('6m');
  const query = useAttendanceReport(selection);
  const report = query.data;
  const hasMeetings = report && report.heldMeetings.length + report.unmarkedMeetings.length > 0;

  return (
    <Screen
      header={<AdminHeader title="Attendance report" />}
      controls={
        <RangeChips
          presetLabels={FIXED_RANGE_LABELS}
          selection={selection}
          shownRange={report}
          onChange={setSelection}
        />
      }
    >
      <ReportList
        query={{ ...query, data: report && { rows: hasMeetings ? report.rows : [] } }}
        sortOrders={ATTENDANCE_SORT_ORDERS}
        summary={report && <AttendanceOverview report={report} />}
        renderRow={(row) => <MemberAttendance row={row} />}
        empty={{
          icon: 'stats-chart',
          title: 'No meetings in this period',
          message: 'Choose other dates, or add a meeting that was held.',
          action: { label: 'See all meetings', onPress: () => navigation.navigate('MeetingPicker') },
        }}
      />
      {hasMeetings && (
        <ScreenFooter>
          <Row>
            <ExportButton reportName="attendance" range={report} />
          </Row>
        </ScreenFooter>
      )}
    </Screen>
  );
}

function MemberAttendance({ row }: { row: AttendanceReportRow }): ReactNode {
  const { hasFrequentAbsences, presentCount, heldMeetingCount } = row;
  const detail = hasFrequentAbsences ? (
    <Pill tone="danger" icon="flag" label={formatCount(row.absentCount, 'absence')} />
  ) : (
    <AppText variant="caption" color="textTertiary">
      {heldMeetingCount > 0 ? `${presentCount} of ${formatCount(heldMeetingCount, 'meeting')}` : 'No meetings to count'}
    </AppText>
  );
  return (
    <ReportRow
      member={row}
      detail={detail}
      mainFigure={formatPercentage(row.percentage)}
      figures={[
        { label: 'Present', value: presentCount },
        { label: 'Absent', value: row.absentCount, color: hasFrequentAbsences ? 'danger' : undefined },
        { label: 'Sub', value: row.substituteCount },
        { label: 'Excused', value: row.excusedCount },
        { label: 'Unmarked', value: row.unmarkedCount },
      ]}
    />
  );
}
