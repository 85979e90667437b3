import { useCacheSentMarks } from '@/hooks/useAttendanceMarks';
import { useOfflinePrefetch } from '@/hooks/useOfflinePrefetch';

/** Keeps current, whichever screen is open, the data that a member needs in a hall with no signal. */
export function OfflineCacheUpdater(): null {
  useOfflinePrefetch();
  useCacheSentMarks();
  return null;
}
