const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default configuration, plus the debug id by which Sentry matches a bundle to its source map.
module.exports = getSentryExpoConfig(__dirname);
