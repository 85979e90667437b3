import type { Chapter, CreateChapter, Page, QueryOf, UpdateChapter } from '@/types/api';

import { sendRequest } from './client';

export function listChapters(params: QueryOf<'listChapters'>): Promise<Page<Chapter>> {
  return sendRequest({ url: '/chapters', params });
}

export function createChapter(chapter: CreateChapter): Promise<Chapter> {
  return sendRequest({ method: 'post', url: '/chapters', data: chapter });
}

export function updateChapter(id: string, changes: UpdateChapter): Promise<Chapter> {
  return sendRequest({ method: 'patch', url: `/chapters/${id}`, data: changes });
}
