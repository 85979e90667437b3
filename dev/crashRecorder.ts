import type { CrashReporter } from '@/types/dependencies';

export interface CrashRecorder extends CrashReporter {
  reports: { error: unknown; memberId: string | null }[];
}

/** Keeps crash reports in memory instead of sending them. */
export function createCrashRecorder(): CrashRecorder {
  const reports: CrashRecorder['reports'] = [];
  let memberId: string | null = null;
  return {
    reports,
    setMemberId(id) {
      memberId = id;
    },
    reportError(error) {
      reports.push({ error, memberId });
    },
  };
}
