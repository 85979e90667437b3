import { useState, type ReactNode } from 'react';

import { AdminHeader } from '@/components/admin/AdminHeader';
import { ChapterTotals } from '@/components/reports/ChapterTotals';
import { ExportButton } from '@/components/reports/ExportButton';
import { RangeChips } from '@/components/reports/RangeChips';
import { ReportList } from '@/components/reports/ReportList';
import { ReportRow } from '@/components/reports/ReportRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Screen, ScreenFooter } from '@/components/ui/Screen';
import { CHAPTER_SORT_ORDERS, RANGE_LABELS } from '@/constants/reports';
import { useDependencies } from '@/context/DependenciesContext';
import { useAdminChapter } from '@/hooks/useAdminChapter';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useChapterReport } from '@/hooks/useReports';
import type { ChapterReportRow } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import type { DateRange, RangePreset } from '@/types/reports';
import { formatRupees } from '@/utils/money';
import { formatChapterSummary, formatPercentage } from '@/utils/reports';
import { formatCount, joinDetails } from '@/utils/text';

export function ChapterReportScreen({ navigation }: ScreenProps<'ChapterReport'>): ReactNode {
  const { sharing } = useDependencies();
  const { name: chapterName } = useAdminChapter();
  const [selection, setSelection] = useState<RangePreset | DateRange>('sinceLastMeeting');
  const query = useChapterReport(selection);
  const report = query.data;
  const share = useAsyncAction((text: string) => sharing.shareText(text));

  return (
    <Screen
      header={<AdminHeader title="Chapter report" />}
      controls={
        <RangeChips presetLabels={RANGE_LABELS} selection={selection} shownRange={report} onChange={setSelection} />
      }
    >
      <ReportList
        query={query}
        sortOrders={CHAPTER_SORT_ORDERS}
        summary={report && <ChapterTotals report={report} />}
        renderRow={(row) => <MemberActivity row={row} />}
        empty={{
          icon: 'people',
          title: 'No members in this period',
          message: 'Activity shows here once the chapter has members.',
          action: { label: 'Open Members', onPress: () => navigation.navigate('AdminMembers') },
        }}
      />
      {report && report.rows.length > 0 && (
        <ScreenFooter>
          <Row align="stretch">
            <ExportButton reportName="chapter" range={report} />
            <Button
              fill
              label="Share"
              accessibilityLabel="Share summary"
              icon="share-social-outline"
              onPress={() => share.run(formatChapterSummary(chapterName, report))}
            />
          </Row>
        </ScreenFooter>
      )}
    </Screen>
  );
}

function MemberActivity({ row }: { row: ChapterReportRow }): ReactNode {
  return (
    <ReportRow
      member={row}
      detail={
        <AppText variant="caption" color="textTertiary">
          {joinDetails(
            `${formatRupees(row.businessGeneratedInr)} generated`,
            row.inductionCount > 0 && formatCount(row.inductionCount, 'induction'),
          )}
        </AppText>
      }
      mainFigure={formatCount(row.points, 'pt')}
      figures={[
        { label: 'Given', value: row.referralsGivenCount },
        { label: 'Received', value: row.referralsReceivedCount },
        { label: '1-to-1s', value: row.oneToOneCount },
        { label: 'Present', value: formatPercentage(row.attendancePercentage) },
      ]}
    />
  );
}
