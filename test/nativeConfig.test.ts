import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import packageLock from '../package-lock.json';

let config;

beforeAll(() => {
  // Introspection runs the config plugins of `expo prebuild` in memory.
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', GOOGLE_SERVICES_JSON: './firebase.json' };
  config = JSON.parse(execFileSync(process.execPath, command, { env, encoding: 'utf8' }));
});

/** The permissions that Gradle merges into the app from the manifests of npm packages. */
function listLibraryPermissions() {
  return Object.keys(packageLock.packages)
    .map((directory) => `./${directory}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g)])
    .map(([, permission]) => permission);
}

it('declares only the Android permissions in use', () => {
  const entries = config._internal.modResults.android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const permissions = new Set(listLibraryPermissions());
  for (const { 'android:name': name, 'tools:node': mergeRule } of entries) {
    if (mergeRule === 'remove') permissions.delete(name);
    else permissions.add(name);
  }

  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.READ_CONTACTS',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

it('declares only the iOS permissions in use, each with its own purpose text', () => {
  const descriptions = Object.entries(config.ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  const purposeText = expect.stringMatching(/^Mandali /);

  expect(Object.fromEntries(descriptions)).toEqual({
    NSCalendarsUsageDescription: purposeText,
    NSCameraUsageDescription: purposeText,
    NSContactsUsageDescription: purposeText,
    NSPhotoLibraryAddUsageDescription: purposeText,
    NSPhotoLibraryUsageDescription: purposeText,
  });
});

it('takes the path of the Firebase file from GOOGLE_SERVICES_JSON', () => {
  expect(config.android.googleServicesFile).toBe('./firebase.json');
});
