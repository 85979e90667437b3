const { availableParallelism } = require('node:os');

// Keeps Node's fetch, which Expo otherwise replaces with a native module that Jest does not have.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.TZ = 'Asia/Kolkata';

const createProject = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch,
  resolver: 'react-native-worklets/jest/resolver.js',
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
  workerIdleMemoryLimit: '1500MB',
};
