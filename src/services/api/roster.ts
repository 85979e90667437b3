import { sendRequest } from './client';

export function exportRoster(chapterId: string): Promise<string> {
  return sendRequest({ url: '/members/export', params: { chapterId } });
}
