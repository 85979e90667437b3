import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,test}/**/*.test.ts'],
    globalSetup: 'test/globalSetup.ts',
    setupFiles: 'test/fileSetup.ts',
    // Importing the app again for each file would take longer than the tests do.
    isolate: false,
    env: { TZ: 'UTC' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
