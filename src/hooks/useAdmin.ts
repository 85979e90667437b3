import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { PERSISTED } from '@/config/queryPersister';
import { RECORD_KIND_LABELS } from '@/constants/activityReview';
import { getAdminOverview, listActivityRecords, voidActivityRecord } from '@/services/api/admin';
import type { ActivityRecord, AdminOverview, RecordKind } from '@/types/api';
import type { ListQuery } from '@/types/query';
import { formatCount, joinDetails } from '@/utils/text';

import { useAdminChapter } from './useAdminChapter';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useFilteredOutboxEntries } from './useOutbox';
import { usePagedQuery } from './usePagedQuery';

const adminKeys = {
  overview: (chapterId: string) => ['admin', 'overview', chapterId] as const,
  records: (chapterId: string, kind?: RecordKind) => ['admin', 'records', { chapterId, kind }] as const,
};

/** Leaves out `unmarkedMeeting` while marks for it are pending, because the server has not counted them. */
export function useAdminOverview(): UseQueryResult<AdminOverview> {
  const chapterId = useAdminChapter().id;
  const pendingEntries = useFilteredOutboxEntries(({ status }) => status === 'pending');
  return useQuery({
    queryKey: adminKeys.overview(chapterId),
    queryFn: () => getAdminOverview(chapterId),
    select: (overview) =>
      pendingEntries.some(({ id }) => id === overview.unmarkedMeeting?.id)
        ? { ...overview, unmarkedMeeting: null }
        : overview,
    meta: PERSISTED,
  });
}

export function useActivityRecords(kind?: RecordKind): ListQuery<ActivityRecord> {
  const chapterId = useAdminChapter().id;
  return usePagedQuery({
    queryKey: adminKeys.records(chapterId, kind),
    fetchPage: (cursor) => listActivityRecords({ chapterId, kind, cursor }),
    meta: kind ? undefined : PERSISTED,
  });
}

export function useVoidRecord({ id, kind, points }: ActivityRecord): ApiMutation<ActivityRecord, string> {
  return useApiMutation({
    mutationFn: (reason) => voidActivityRecord(id, reason),
    successMessage: joinDetails(
      `${RECORD_KIND_LABELS[kind]} voided`,
      points > 0 && `${formatCount(points, 'point')} reversed`,
    ),
  });
}
