import { useMutation } from '@tanstack/react-query';

import { exportRoster, importRoster } from '@/services/api/roster';
import type { RosterImport } from '@/types/api';
import type { LocalFile } from '@/types/dependencies';

import { useAdminChapter } from './useAdminChapter';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import type { AsyncAction } from './useAsyncAction';
import { useCsvExport } from './useCsvExport';
import { useToday } from './useCurrentMember';

/** Has the server read a file and say what importing it would do. It saves nothing. */
export function useRosterPreview(): ApiMutation<RosterImport, LocalFile> {
  const { id: chapterId } = useAdminChapter();
  return useMutation({ mutationFn: (file: LocalFile) => importRoster(file, { chapterId, dryRun: true }) });
}

export function useRosterImport(): ApiMutation<RosterImport, { file: LocalFile; sendInvitations: boolean }> {
  const { id: chapterId } = useAdminChapter();
  return useApiMutation({
    mutationFn: ({ file, sendInvitations }) => importRoster(file, { chapterId, dryRun: false, sendInvitations }),
    successMessage: 'Roster imported',
  });
}

/** Shares the roster of the chapter that Admin shows, as a CSV file. */
export function useRosterExport(): AsyncAction<[]> {
  const chapter = useAdminChapter();
  return useCsvExport(`${chapter.name} roster ${useToday()}`, () => exportRoster(chapter.id));
}
