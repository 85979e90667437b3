import type {
  ChapterMeeting,
  CreateChapterMeeting,
  MeetingDefaults,
  MeetingSchedule,
  Page,
  QueryOf,
  UpdateChapterMeeting,
} from '@/types/api';

import { sendRequest } from './client';

export function listMeetings(params: QueryOf<'listMeetings'>): Promise<Page<ChapterMeeting>> {
  return sendRequest({ url: '/meetings', params });
}

export function getMeetingSchedule(chapterId: string): Promise<MeetingSchedule> {
  return sendRequest({ url: '/meetings/schedule', params: { chapterId } });
}

export function updateMeetingDefaults(chapterId: string, defaults: MeetingDefaults): Promise<void> {
  return sendRequest({ method: 'put', url: `/chapters/${chapterId}/meeting-defaults`, data: defaults });
}

export function createMeeting(meeting: CreateChapterMeeting): Promise<ChapterMeeting> {
  return sendRequest({ method: 'post', url: '/meetings', data: meeting });
}

export function updateMeeting(id: string, changes: UpdateChapterMeeting): Promise<ChapterMeeting> {
  return sendRequest({ method: 'patch', url: `/meetings/${id}`, data: changes });
}
