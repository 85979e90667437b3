// Exports the release bundles for Android and iOS, and fails if one is too large, has an extra font or holds a
// file from dev/.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';

const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_BYTES = 6_000_000;
/** The entries of FONT_ASSETS in src/config/fonts.ts. */
const EXPECTED_FONT_COUNT = 5;
const NON_RELEASE_SOURCE = /^\/?(dev|test|e2e|server|node_modules\/(react-dom|react-native-web))\//;

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

// The Hermes compiler has no build for Linux on Arm.
const bytecodeOptions = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const exportOptions = [
  '--source-maps',
  ...bytecodeOptions,
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
];
execFileSync(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), 'export', ...exportOptions], {
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: 'https://api.example.org' },
  stdio: ['ignore', 'ignore', 'inherit'],
});

for (const platform of PLATFORMS) {
  const { bundle, assets } = readJson('dist/metadata.json').fileMetadata[platform];
  const { size } = statSync(`dist/${bundle}`);
  const sources = readJson(`dist/${bundle}.map`).sources.map((source) => source.replace(process.cwd(), ''));
  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules, ${fontCount} fonts`);

  const problems = sources.filter((source) => NON_RELEASE_SOURCE.test(source)).map((source) => `holds ${source}`);
  if (!sources.includes('/src/App.tsx')) problems.push('has a source map whose paths this check does not recognise');
  if (size > MAX_BUNDLE_BYTES) problems.push(`is larger than ${MAX_BUNDLE_BYTES} bytes`);
  if (fontCount !== EXPECTED_FONT_COUNT) problems.push(`has ${fontCount} fonts instead of ${EXPECTED_FONT_COUNT}`);
  for (const problem of problems) console.error(`The ${platform} bundle ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}
