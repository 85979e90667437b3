import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '@/types/dependencies';

/** Without a DSN, Sentry is never started and its calls do nothing. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs carry URLs and touch labels, which can hold names and search text.
      maxBreadcrumbs: 0,
      beforeBreadcrumb: () => null,
    });
  }
  return {
    setMemberId: (memberId) => Sentry.setUser(memberId ? { id: memberId } : null),
    reportError: (error) => void Sentry.captureException(error),
  };
}
