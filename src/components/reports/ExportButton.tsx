import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useReportExport, type ReportName } from '@/hooks/useReports';
import type { DateRange } from '@/types/reports';

export function ExportButton({ reportName, range }: { reportName: ReportName; range: DateRange }): ReactNode {
  const { run, isRunning } = useReportExport(reportName, range);
  const isNarrow = useIsNarrowScreen();
  return (
    <Button
      fill
      label={isNarrow ? 'Export' : 'Export CSV'}
      accessibilityLabel="Export CSV"
      icon="download-outline"
      variant="secondary"
      isLoading={isRunning}
      onPress={run}
    />
  );
}
