import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,test}/**/*.test.ts'],
    globalSetup: 'test/globalSetup.ts',
    setupFiles: 'test/fileSetup.ts',
    // Importing the app again for each file would take longer than the tests do.
    isolate: false,
    // The default is a single worker on two cores. More than three could exceed PostgreSQL's 100 connections.
    maxWorkers: Math.min(3, availableParallelism()),
    env: { TZ: 'UTC' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
