/** Expo replaces these variables with their values when it bundles the app. */
declare const process: { env: { EXPO_PUBLIC_API_URL?: string; EXPO_PUBLIC_SENTRY_DSN?: string } };
