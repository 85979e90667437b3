import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { ESSENTIAL, PERSISTED } from '@/config/queryPersister';
import { getOwnAttendance, getRollCall } from '@/services/api/attendance';
import { hasStatus } from '@/services/api/errors';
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

/** The roll call of `requestedMeetingId`, or without one of today's or the latest meeting. */
export function useRollCall(
  requestedMeetingId: string | undefined,
): QueryState<{ members: RollCallMember[]; meeting: RollCallMeeting | undefined }> {
  const { id: chapterId } = useAdminChapter();
  const currentQuery = useQuery(getRollCallQuery(chapterId));
  const [currentMeetingId, resetCurrentMeeting] = useCurrentMeetingId(currentQuery.data?.meetings ?? []);
  const meetingId = requestedMeetingId ?? currentMeetingId;
  const findMeeting = ({ meetings }: RollCall) => meetings.find(({ id }) => id === meetingId);

  const isOlderMeeting = meetingId !== undefined && !(currentQuery.data && findMeeting(currentQuery.data));
  const olderQuery = useQuery({ ...getRollCallQuery(chapterId, meetingId), enabled: isOlderMeeting });
  // A change of weekday deletes that week's meeting, which a cached roll call may still have had.
  if (!requestedMeetingId && isOlderMeeting && hasStatus(olderQuery.error, 404)) resetCurrentMeeting();
  const { data, error, isPaused, refetch } = isOlderMeeting ? olderQuery : currentQuery;
  return { data: data && { members: data.members, meeting: findMeeting(data) }, error, isPaused, refetch };
}

/**
 * The id of today's or the latest meeting. It never changes to an earlier one, so that taps do not go to last week's
 * roll call after another leader cancels or postpones the meeting on screen.
 */
function useCurrentMeetingId(meetings: RollCallMeeting[]): [id: string | undefined, reset: () => void] {
  const meeting = findCurrentMeeting(meetings, useToday());
  const [latestMeeting, setLatestMeeting] = useState(meeting);
  if (meeting && (!latestMeeting || meeting.scheduledFor > latestMeeting.scheduledFor)) setLatestMeeting(meeting);
  return [latestMeeting?.id, () => setLatestMeeting(meeting)];
}
