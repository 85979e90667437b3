import * as Sentry from '@sentry/react-native';

import { ApiError } from '@/services/api/errors';
import type { CrashReporter } from '@/types/dependencies';

/** A URL, an email address or a phone number. Native modules quote their arguments in error messages. */
const PERSONAL_TEXT = /\b(?:\w+:\/\/|tel:|mailto:)\S+|\S+@\S+\.\S+|\+?\d[\d -]{6,}\d/g;

/** Without a DSN, Sentry is never started and its calls do nothing. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      enableAutoSessionTracking: false,
      // Breadcrumbs carry URLs and touch labels, which can hold names and search text.
      maxBreadcrumbs: 0,
      beforeSend: (event, hint) => removePersonalData(event, hint.originalException),
    });
  }
  return {
    setMemberId: (memberId) => Sentry.setUser(memberId ? { id: memberId } : null),
    reportError: (error) => void Sentry.captureException(error),
  };
}

function removePersonalData(event: Sentry.ErrorEvent, error: unknown): Sentry.ErrorEvent {
  event.user = event.user && { id: event.user.id };
  delete event.breadcrumbs;
  delete event.request;
  // `extra` holds the properties of a thrown value that is not an Error.
  delete event.extra;
  delete event.contexts?.device?.name;
  for (const exception of event.exception?.values ?? []) {
    // The API's messages name members.
    exception.value =
      error instanceof ApiError
        ? `The API answered ${error.status} ${error.code}`
        : exception.value?.replace(PERSONAL_TEXT, '[removed]');
  }
  return event;
}
