import { exportRoster } from '@/services/api/roster';

import { useAdminChapter } from './useAdminChapter';
import type { AsyncAction } from './useAsyncAction';
import { useCsvExport } from './useCsvExport';
import { useToday } from './useCurrentMember';

/** Shares the roster of the chapter that Admin shows, as a CSV file. */
export function useRosterExport(): AsyncAction<[]> {
  const chapter = useAdminChapter();
  return useCsvExport(`${chapter.name} roster ${useToday()}`, () => exportRoster(chapter.id));
}
