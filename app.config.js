const sentryOptions = {
  organization: process.env.SENTRY_ORG,
  project: process.env.SENTRY_PROJECT,
  url: process.env.SENTRY_URL,
};
// This plugin uploads source maps in every release build, which fails without a Sentry account.
const sentryPlugins = sentryOptions.organization ? [['@sentry/react-native/expo', sentryOptions]] : [];

/** Adds to app.json the settings that belong to one organisation's accounts. docs/phone-app.md lists them. */
module.exports = ({ config }) => ({
  ...config,
  android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_JSON },
  plugins: [...config.plugins, ...sentryPlugins],
});
