import type { ActivityRecord, AdminOverview, Page, QueryOf } from '@/types/api';

import { sendRequest } from './client';

export function getAdminOverview(chapterId: string): Promise<AdminOverview> {
  return sendRequest({ url: '/admin/overview', params: { chapterId } });
}

export function listActivityRecords(params: QueryOf<'listActivityRecords'>): Promise<Page<ActivityRecord>> {
  return sendRequest({ url: '/activity-records', params });
}

export function voidActivityRecord(id: string, reason: string): Promise<ActivityRecord> {
  return sendRequest({ method: 'post', url: `/activity-records/${id}/void`, data: { reason } });
}
