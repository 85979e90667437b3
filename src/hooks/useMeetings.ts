import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { PERSISTED } from '@/config/queryPersister';
import {
  createMeeting,
  getMeetingSchedule,
  listMeetings,
  updateMeeting,
  updateMeetingDefaults,
} from '@/services/api/meetings';
import type {
  ChapterMeeting,
  CreateChapterMeeting,
  MeetingDefaults,
  MeetingSchedule,
  Page,
  UpdateChapterMeeting,
} from '@/types/api';
import type { QueryDefinition } from '@/types/query';
import { formatDate, formatTime } from '@/utils/dates';

import { useApiMutation, useCreateMutation, type ApiMutation } from './useApiMutation';
import { useToday } from './useCurrentMember';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

const meetingKeys = {
  schedule: (chapterId: string) => ['meetings', 'schedule', chapterId] as const,
  past: (chapterId: string) => ['meetings', 'past', chapterId] as const,
};

export function getMeetingScheduleQuery(chapterId: string): QueryDefinition<MeetingSchedule> {
  return { queryKey: meetingKeys.schedule(chapterId), queryFn: () => getMeetingSchedule(chapterId), meta: PERSISTED };
}

export function useMeetingSchedule(chapterId: string): UseQueryResult<MeetingSchedule> {
  const today = useToday();
  return useQuery({
    ...getMeetingScheduleQuery(chapterId),
    // A cached schedule can start with meetings that have since passed.
    select: (schedule) => ({ ...schedule, meetings: schedule.meetings.filter(({ date }) => date >= today) }),
  });
}

/** Newest first, from today back. */
export function usePastMeetings(chapterId: string): PagedQuery<Page<ChapterMeeting>> {
  const today = useToday();
  return usePagedQuery({
    queryKey: meetingKeys.past(chapterId),
    fetchPage: (cursor) => listMeetings({ chapterId, to: today, order: 'desc', cursor }),
    meta: PERSISTED,
  });
}

export function useCreateMeeting(): ApiMutation<ChapterMeeting, CreateChapterMeeting> {
  return useCreateMutation({
    create: createMeeting,
    update: async ({ id, date, time }, meeting) =>
      meeting.date === date && meeting.time === time ? meeting : updateMeeting(id, { kind: 'override', date, time }),
    successMessage: 'Meeting added',
  });
}

export function useUpdateMeeting({ id, chapterId }: ChapterMeeting): ApiMutation<ChapterMeeting, UpdateChapterMeeting> {
  const updateSchedule = useScheduleCache(chapterId);
  return useApiMutation({
    mutationFn: (changes: UpdateChapterMeeting) => updateMeeting(id, changes),
    successMessage: describeUpdate,
    updateCache: (updated) =>
      updateSchedule(({ meetings }) => ({ meetings: meetings.map((other) => (other.id === id ? updated : other)) })),
  });
}

export function useUpdateMeetingDefaults(chapterId: string): ApiMutation<void, MeetingDefaults> {
  const updateSchedule = useScheduleCache(chapterId);
  return useApiMutation({
    mutationFn: (defaults: MeetingDefaults) => updateMeetingDefaults(chapterId, defaults),
    successMessage: 'Default schedule saved',
    updateCache: (_result, defaults) => updateSchedule(() => defaults),
  });
}

function useScheduleCache(chapterId: string) {
  const queryClient = useQueryClient();
  return (getChanges: (schedule: MeetingSchedule) => Partial<MeetingSchedule>) =>
    queryClient.setQueryData<MeetingSchedule>(
      meetingKeys.schedule(chapterId),
      (schedule) => schedule && { ...schedule, ...getChanges(schedule) },
    );
}

function describeUpdate({ kind, date, time }: ChapterMeeting): string {
  if (kind === 'cancelled') return 'Meeting cancelled';
  return `Meeting ${kind === 'regular' ? 'restored' : 'moved'} to ${formatDate(date, 'EEE d MMM')}, ${formatTime(time)}`;
}
