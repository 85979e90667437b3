const { execFileSync } = require('node:child_process');
const path = require('node:path');

const { startFixtureServer } = require('../../test/support/serverProcess');

const DEV_DIRECTORY = path.join(__dirname, '../../dev');

function exportPreview() {
  // The fixture server serves the preview too, so the API's address is relative.
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: '.' };
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '--no-minify', '--platform', 'web'], {
    cwd: DEV_DIRECTORY,
    env,
  });
}

/** Exports the browser preview, and serves it with the real API and the demo data. */
module.exports = () => {
  exportPreview();
  return startFixtureServer(['--demo', '--static', path.join(DEV_DIRECTORY, 'dist')]);
};
