import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { PERSISTED } from '@/config/queryPersister';
import {
  exportAttendanceReport,
  exportChapterReport,
  getAttendanceReport,
  getChapterReport,
} from '@/services/api/reports';
import type { AttendanceReport, ChapterReport } from '@/types/api';
import type { DateRange, FixedRangePreset, RangePreset } from '@/types/reports';
import { resolveDateRange } from '@/utils/reports';

import { useAdminChapter } from './useAdminChapter';
import type { AsyncAction } from './useAsyncAction';
import { useCsvExport } from './useCsvExport';
import { useToday } from './useCurrentMember';

const EXPORTERS = { attendance: exportAttendanceReport, chapter: exportChapterReport };

export type ReportName = keyof typeof EXPORTERS;

/** A preset is keyed by its name, so that yesterday's copy shows offline. A report carries its own dates. */
function getCacheOptions(reportName: ReportName, chapterId: string, selection: RangePreset | DateRange) {
  return {
    queryKey: ['reports', reportName, chapterId, selection],
    meta: typeof selection === 'string' ? PERSISTED : undefined,
  };
}

export function useAttendanceReport(selection: FixedRangePreset | DateRange): UseQueryResult<AttendanceReport> {
  const { id: chapterId } = useAdminChapter();
  const range = resolveDateRange(selection, useToday());
  return useQuery({
    ...getCacheOptions('attendance', chapterId, selection),
    queryFn: () => getAttendanceReport({ chapterId, ...range }),
  });
}

export function useChapterReport(selection: RangePreset | DateRange): UseQueryResult<ChapterReport> {
  const { id: chapterId } = useAdminChapter();
  const today = useToday();
  const range = selection === 'sinceLastMeeting' ? undefined : resolveDateRange(selection, today);
  return useQuery({
    ...getCacheOptions('chapter', chapterId, selection),
    queryFn: () => getChapterReport({ chapterId, ...range }),
  });
}

export function useReportExport(reportName: ReportName, { from, to }: DateRange): AsyncAction<[]> {
  const { id: chapterId, name } = useAdminChapter();
  const fileTitle = `${name} ${reportName} report ${from} to ${to}`;
  return useCsvExport(fileTitle, () => EXPORTERS[reportName]({ chapterId, from, to }));
}
