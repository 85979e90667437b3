import type { RosterImport } from '@/types/api';
import type { LocalFile } from '@/types/dependencies';

import { sendRequest } from './client';

/** Long enough for a 5 MB file on a slow connection. */
const IMPORT_TIMEOUT_MS = 120_000;

interface ImportParams {
  chapterId: string;
  dryRun: boolean;
  sendInvitations?: boolean;
}

export function importRoster(file: LocalFile, params: ImportParams): Promise<RosterImport> {
  const data = new FormData();
  data.append('file', file.formPart);
  const headers = { 'Content-Type': 'multipart/form-data' };
  return sendRequest({ method: 'post', url: '/members/import', params, data, headers, timeout: IMPORT_TIMEOUT_MS });
}

export function exportRoster(chapterId: string): Promise<string> {
  return sendRequest({ url: '/members/export', params: { chapterId } });
}
