import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { ESSENTIAL, PERSISTED } from '@/config/queryPersister';
import { getOwnAttendance, getRollCall } from '@/services/api/attendance';
import type { OwnAttendance, RollCall, RollCallMeeting, RollCallMember } from '@/types/api';
import type { QueryDefinition, QueryState } from '@/types/query';
import { resolveDateRange } from '@/utils/reports';
import { findCurrentMeeting } from '@/utils/rollCall';

import { useAdminChapter } from './useAdminChapter';
import { useToday } from './useCurrentMember';

export const attendanceKeys = {
  own: ['attendance', 'own'] as const,
  rollCalls: ['attendance', 'rollCall'] as const,
  rollCall: (chapterId: string, meetingId = 'current') => ['attendance', 'rollCall', chapterId, meetingId] as const,
};

/** The member's attendance over the last 12 months. */
export function useOwnAttendance(): UseQueryResult<OwnAttendance> {
  const today = useToday();
  return useQuery({
    queryKey: attendanceKeys.own,
    queryFn: () => getOwnAttendance(resolveDateRange('12m', today)),
    meta: PERSISTED,
  });
}

/** Without `meetingId` it holds the last meeting and all coming ones, so a copy that is weeks old still has today's. */
export function getRollCallQuery(chapterId: string, meetingId?: string): QueryDefinition<RollCall> {
  return {
    queryKey: attendanceKeys.rollCall(chapterId, meetingId),
    queryFn: () => getRollCall({ chapterId, meetingId }),
    meta: meetingId ? PERSISTED : ESSENTIAL,
  };
}

/** The roll call of `meetingId`, or without one of today's or the latest meeting. */
export function useRollCall(
  meetingId: string | undefined,
): QueryState<{ members: RollCallMember[]; meeting: RollCallMeeting | undefined }> {
  const today = useToday();
  const findMeeting = ({ meetings }: RollCall) =>
    meetingId ? meetings.find(({ id }) => id === meetingId) : findCurrentMeeting(meetings, today);

  const { id: chapterId } = useAdminChapter();
  const currentQuery = useQuery(getRollCallQuery(chapterId));
  const isOlderMeeting = meetingId !== undefined && !(currentQuery.data && findMeeting(currentQuery.data));
  const olderQuery = useQuery({ ...getRollCallQuery(chapterId, meetingId), enabled: isOlderMeeting });
  const { data, error, isPaused, refetch } = isOlderMeeting ? olderQuery : currentQuery;
  return { data: data && { members: data.members, meeting: findMeeting(data) }, error, isPaused, refetch };
}
