import 'react-native-gesture-handler/jestSetup';
// Loaded first, so that it keeps the real fetch, which fakeNetwork replaces.
import './fixtures';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));

// A slow machine must not turn a save into Pending, and no test should wait out a debounce.
jest.mock('@/constants/timings', () => ({
  ...jest.requireActual('@/constants/timings'),
  SUBMIT_TIMEOUT_MS: 20_000,
  ATTENDANCE_SEND_DELAY_MS: 300,
  PREFETCH_DELAY_MS: 300,
  CACHE_WRITE_INTERVAL_MS: 100,
}));

// The garbage-collection timer of a search outlives its test, and must not keep the worker running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

// The preset's `jest.fn(Date.now)` records every call, and React calls it several times for each component.
performance.now = Date.now;

// React's development build captures a stack trace for each element, which is slow at Jest's limit of 100 frames.
// While modules load, jest-expo searches the trace for the package that requires a native module.
Error.stackTraceLimit = 10;
beforeAll(() => {
  // Enough to reach the test's own line from a query that fails in `actions.ts`.
  Error.stackTraceLimit = 5;
});

beforeEach(() => AsyncStorage.clear());
