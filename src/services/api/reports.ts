import type { AttendanceReport, ChapterReport, QueryOf } from '@/types/api';

import { sendRequest } from './client';

export function getAttendanceReport(params: QueryOf<'getAttendanceReport'>): Promise<AttendanceReport> {
  return sendRequest({ url: '/attendance/report', params });
}

export function exportAttendanceReport(params: QueryOf<'exportAttendanceReport'>): Promise<string> {
  return sendRequest({ url: '/attendance/report/export', params });
}

export function getChapterReport(params: QueryOf<'getChapterReport'>): Promise<ChapterReport> {
  return sendRequest({ url: '/reports/chapter', params });
}

export function exportChapterReport(params: QueryOf<'exportChapterReport'>): Promise<string> {
  return sendRequest({ url: '/reports/chapter/export', params });
}
