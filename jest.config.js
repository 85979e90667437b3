const { availableParallelism } = require('node:os');

const expoPreset = require('jest-expo/jest-preset');

// Keeps Node's fetch, which Expo otherwise replaces with a native module that Jest does not have.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.TZ = 'Asia/Kolkata';
// A young generation larger than the default 16 MB makes the workers collect garbage less often.
// The heap limit keeps them small: Jest warns if one takes 500 ms to exit, as releasing 1.5 GB can.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 --max-old-space-size=1024 ${process.env.NODE_OPTIONS ?? ''}`;

const createProject = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch,
  // A library's CommonJS build is already compiled.
  transformIgnorePatterns: [...expoPreset.transformIgnorePatterns, '/node_modules/.+/lib/commonjs/.+\\.js$'],
  // Global lookups are slow in Jest's sandbox, and React makes these for each element.
  sandboxInjectedGlobals: ['Array', 'Error', 'Object'],
  resolver: '<rootDir>/test/support/resolver.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: ['<rootDir>/test/support/fileSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
});

module.exports = {
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    // Only screens and device adapters depend on the platform.
    createProject('android', ['**/*.test.tsx', '**/services/device/*.test.ts']),
  ],
  // The default leaves one core free, which on two cores is a single worker.
  maxWorkers: Math.min(4, availableParallelism()),
  globalSetup: '<rootDir>/test/support/startServer.js',
  globalTeardown: '<rootDir>/test/support/stopServer.js',
  testTimeout: 90_000,
  workerIdleMemoryLimit: '800MB',
};
